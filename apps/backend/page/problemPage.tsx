import { t } from "@lednacek/i18n";

import type { Refusal } from "../refusal";
import type { Page } from "./renderPage";

export function problemPage({ status, body }: Refusal): Page {
  // No page needs a sign-in, so a browser that is asked for one has a wrong address.
  const isWrongLink = status === 401;
  return {
    title: t("server:problemTitle"),
    content: <p>{isWrongLink ? t("server:wrongLink") : body.message}</p>,
    status: isWrongLink ? 404 : status,
  };
}
