import { t } from "@lednacek/i18n";

import type { Settings } from "../../dependencies";
import type { Page } from "../../page/renderPage";
import { Sections } from "./Sections";

type Document = "front" | "privacy" | "terms" | "contact";

export function legalPage(document: Document, { operator }: Settings): Page {
  return {
    title: t(`legal:${document}.title`),
    content: (
      <>
        <p>{t(`legal:${document}.intro`)}</p>
        <Sections
          sections={t(`legal:${document}.sections`, { returnObjects: true })}
        />
        <p class="card">
          <span class="muted">{t("legal:operator")}</span>
          <br />
          <strong>{operator.name}</strong>
          <br />
          <a href={`mailto:${operator.contact}`}>{operator.contact}</a>
        </p>
      </>
    ),
  };
}
