import { useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";

import { Note } from "../../../components/Note";

export function ReadOnlyNote() {
  const { t } = useTranslation("diary");
  const navigation = useNavigation();

  return (
    <Note
      tone="muted"
      icon={LockKeyhole}
      title={t("readOnly.title")}
      text={t("readOnly.text")}
      action={{
        label: t("locked.discover"),
        onPress: () => navigation.navigate("Discover", { kind: "coldWater" }),
      }}
    />
  );
}
