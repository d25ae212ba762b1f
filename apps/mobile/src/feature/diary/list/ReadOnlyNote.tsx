import { useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Note } from "../../../components/Note";

export function ReadOnlyNote() {
  const { t } = useTranslation("diary");
  const { navigate } = useNavigation();

  return (
    <Note
      tone="muted"
      icon={LockKeyhole}
      title={t("readOnly.title")}
      text={t("readOnly.text")}
    >
      <Button
        variant="link"
        label={t("locked.discover")}
        onPress={() => navigate("Discover")}
        className="-mb-2"
      />
    </Note>
  );
}
