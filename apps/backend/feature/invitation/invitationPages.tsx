import { toAppLink } from "@lednacek/domain/invitationLink";
import { t } from "@lednacek/i18n";
import { formatKind } from "@lednacek/i18n/formatActivity";

import type { Settings } from "../../dependencies";
import type { Page } from "../../page/renderPage";
import { StoreButtons } from "../../page/StoreButtons";
import type { ActivityRow } from "../activity/accessRepository";

/** Whoever has the link reads this without signing in, so it names neither people nor the place. */
export function invitationPage(
  activity: ActivityRow,
  settings: Settings,
): Page {
  const appLink = toAppLink({
    activityId: activity.id,
    invitation: activity.invitationCode,
  });
  return {
    title: activity.name,
    content: (
      <>
        <p class="muted">{formatKind(activity)}</p>
        <p>
          {t("invitation:page.intro")}{" "}
          {t(`invitation:page.${activity.visibility}`)}
        </p>
        <a class="button" href={appLink}>
          {t("invitation:page.open")}
        </a>
        <section class="card">
          <h2>{t("invitation:page.noApp")}</h2>
          <ol>
            <li>{t("invitation:page.install")}</li>
            <li>{t("invitation:page.comeBack")}</li>
            <li>{t("invitation:page.register")}</li>
          </ol>
          <StoreButtons settings={settings} />
        </section>
      </>
    ),
  };
}

export function deadInvitationPage(): Page {
  return {
    title: t("invitation:page.deadTitle"),
    content: <p class="note">{t("invitation:page.dead")}</p>,
    status: 404,
  };
}
