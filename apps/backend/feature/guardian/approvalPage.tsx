import { t } from "@lednacek/i18n";

import type { Page } from "../../page/renderPage";
import type { UserRow } from "../account/userRepository";
import { Sections } from "../legal/Sections";
import { ChildCard } from "./ChildCard";

export function approvalPage(child: UserRow): Page {
  return {
    title: t("guardian:approvalPage.title"),
    content: (
      <>
        <ChildCard child={child} />
        <p>{t("guardian:approvalPage.intro")}</p>
        <Sections
          sections={t("guardian:approvalPage.sections", {
            returnObjects: true,
          })}
        />
        <form method="post" class="card">
          <p>{t("guardian:approvalPage.declaration")}</p>
          <button type="submit" name="decision" value="approved">
            {t("guardian:approvalPage.approve")}
          </button>
          <button
            type="submit"
            name="decision"
            value="declined"
            class="secondary"
          >
            {t("guardian:approvalPage.decline")}
          </button>
        </form>
      </>
    ),
  };
}
