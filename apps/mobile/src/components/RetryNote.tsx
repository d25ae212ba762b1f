import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Note } from "./Note";

type RetryNoteProps = {
  text: string;
  query: { isFetching: boolean; refetch: () => void };
};

/** A failed load on a screen that still has something to show. */
export function RetryNote({ text, query }: RetryNoteProps) {
  const { t } = useTranslation();

  return (
    <Note
      tone="attention"
      icon={CloudOff}
      text={text}
      action={{
        label: t("retry"),
        loading: query.isFetching,
        onPress: query.refetch,
      }}
    />
  );
}
