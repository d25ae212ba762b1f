import { t } from "@lednacek/i18n";

import type { Refusal } from "../refusal";
import type { Page } from "./renderPage";

export function problemPage({ status, body }: Refusal): Page {
  // No page needs a sign-in, so a browser that is asked for one has a wrong address.
  if (status === 401) {
    return {
      title: t("server:wrongLinkTitle"),
      content: <p>{t("server:wrongLink")}</p>,
      status: 404,
    };
  }
  return {
    title: t("server:problemTitle"),
    content: <p>{body.message}</p>,
    status,
  };
}
