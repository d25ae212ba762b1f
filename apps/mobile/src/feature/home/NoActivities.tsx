import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";

export function NoActivities() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();

  return (
    <EmptyState icon={Users} title={t("empty.title")} text={t("empty.text")}>
      <Button
        icon={Search}
        label={t("empty.discover")}
        onPress={() => navigation.navigate("Discover")}
      />
      <Button
        variant="secondary"
        icon={Plus}
        label={t("empty.create")}
        onPress={() => navigation.navigate("ActivityEditor")}
      />
    </EmptyState>
  );
}
