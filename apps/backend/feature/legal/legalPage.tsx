import { t } from "@lednacek/i18n";

import type { Settings } from "../../dependencies";
import type { Page } from "../../page/renderPage";
import { StoreButtons } from "../../page/StoreButtons";
import { Sections } from "./Sections";

type Document = "front" | "privacy" | "terms" | "contact";

export function legalPage(document: Document, settings: Settings): Page {
  const { operator } = settings;
  return {
    title: t(`legal:${document}.title`),
    content: (
      <>
        <p>{t(`legal:${document}.intro`)}</p>
        {document === "front" && <StoreButtons settings={settings} />}
        <Sections
          sections={t(`legal:${document}.sections`, { returnObjects: true })}
        />
        <p class="card">
          <small>{t("legal:operator")}</small>
          <strong>{operator.name}</strong>
          <br />
          <a href={`mailto:${operator.contact}`}>{operator.contact}</a>
        </p>
      </>
    ),
  };
}
