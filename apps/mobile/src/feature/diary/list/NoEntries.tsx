import type { EntryType } from "@lednacek/domain/vocabulary";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { useIsNarrow } from "../../../theme/useIsNarrow";
import { entryTypeIcons } from "../entryTypes";

export function NoEntries({ type }: { type: EntryType | null }) {
  const { t } = useTranslation("diary");
  const isNarrow = useIsNarrow();

  return type ? (
    <EmptyState
      compact={isNarrow}
      icon={entryTypeIcons[type]}
      title={t("list.emptyTypeTitle")}
      text={t("list.emptyTypeText")}
    />
  ) : (
    <EmptyState
      compact={isNarrow}
      icon={NotebookPen}
      title={t("list.emptyTitle")}
      text={t("list.emptyText")}
    />
  );
}
