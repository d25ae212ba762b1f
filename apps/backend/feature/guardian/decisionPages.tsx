import { t } from "@lednacek/i18n";

import type { Page } from "../../page/renderPage";
import type { ClosedLink } from "../account/mailedLinkRepository";
import type { UserRow } from "../account/userRepository";
import { ChildCard } from "./ChildCard";
import type { Decision } from "./decisionUsecase";

export function withdrawalPage(child: UserRow): Page {
  return {
    title: t("guardian:withdrawalPage.title"),
    content: (
      <form method="post">
        <ChildCard child={child} />
        <p>{t("guardian:withdrawalPage.effect")}</p>
        <p>{t("guardian:withdrawalPage.data")}</p>
        <button type="submit" class="danger">
          {t("guardian:withdrawalPage.withdraw")}
        </button>
      </form>
    ),
  };
}

export function decidedPage(child: UserRow, decision: Decision): Page {
  return {
    title: t(`guardian:decided.${decision}.title`),
    content: (
      <>
        <p class={decision === "approved" ? "note success" : "note"}>
          {t(`guardian:decided.${decision}.body`)}
        </p>
        <ChildCard child={child} />
      </>
    ),
  };
}

export function closedLinkPage({ state }: ClosedLink): Page {
  return {
    status: 410,
    title: t(`guardian:closed.${state}.title`),
    content: (
      <>
        <p>{t(`guardian:closed.${state}.body`)}</p>
        <p class="note">{t(`guardian:closed.${state}.next`)}</p>
      </>
    ),
  };
}
