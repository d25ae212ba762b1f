import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../../components/HeaderButtons";
import { IconButton } from "../../../components/IconButton";

export function DiaryHeaderButtons({
  onStatistics,
}: {
  onStatistics: () => void;
}) {
  const { t } = useTranslation("diary");
  const { navigate } = useNavigation();

  return (
    <HeaderButtons>
      <IconButton
        icon={ChartLine}
        label={t("list.statistics")}
        onPress={onStatistics}
      />
      <IconButton
        icon={Download}
        label={t("list.export")}
        onPress={() => navigate("Export")}
      />
    </HeaderButtons>
  );
}
