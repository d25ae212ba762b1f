import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";
import { useDiaryStatus } from "../diary/diaryQueries";

export function DiaryExportOffer() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const diary = useDiaryStatus().data;
  if (!diary || diary.access === "locked") return null;

  return (
    <Note
      tone="brand"
      icon={Download}
      text={t("deletion.keepDiary")}
      action={{
        label: t("deletion.exportDiary"),
        onPress: () => navigation.navigate("Export"),
      }}
    />
  );
}
