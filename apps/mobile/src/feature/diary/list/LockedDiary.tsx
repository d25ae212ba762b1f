import { useNavigation } from "@react-navigation/native";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";

export function LockedDiary() {
  const { t } = useTranslation("diary");
  const navigation = useNavigation();

  return (
    <EmptyState
      icon={LockKeyhole}
      title={t("locked.title")}
      text={t("locked.text")}
    >
      <Button
        icon={Search}
        label={t("locked.discover")}
        onPress={() => navigation.navigate("Discover", { kind: "coldWater" })}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t("locked.create")}
        onPress={() => navigation.navigate("ActivityEditor")}
      />
    </EmptyState>
  );
}
