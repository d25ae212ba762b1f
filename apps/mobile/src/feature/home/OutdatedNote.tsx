import type { UseQueryResult } from "@tanstack/react-query";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { useOnline } from "../../api/useOnline";
import { Note } from "../../components/Note";

/** Data from days ago may lack the session that is open now. Offline, the banner explains it. */
export function OutdatedNote({ query }: { query: UseQueryResult }) {
  const { t } = useTranslation(["home", "common"]);
  const isOnline = useOnline();
  if (!query.isRefetchError || !isOnline) return null;

  return (
    <Note
      tone="attention"
      icon={CloudOff}
      text={t("outdated")}
      action={{
        label: t("common:retry"),
        loading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
