import type { UseQueryResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { RetryNote } from "../../components/RetryNote";

/** Data from days ago may lack the session that is open now. Offline, the banner explains it. */
export function OutdatedNote({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation("home");
  const isOnline = useOnline();
  if (!query.isRefetchError || !isOnline) return null;

  return <RetryNote text={t("outdated")} query={query} />;
}
