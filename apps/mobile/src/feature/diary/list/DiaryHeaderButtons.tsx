import { useNavigation } from "@react-navigation/native";
import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../../components/HeaderButtons";
import { IconButton } from "../../../components/IconButton";

type DiaryHeaderButtonsProps = { onStatistics: () => void };

export function DiaryHeaderButtons({ onStatistics }: DiaryHeaderButtonsProps) {
  const { t } = useTranslation("diary");
  const navigation = useNavigation();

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
        onPress={() => navigation.navigate("Export")}
      />
    </HeaderButtons>
  );
}
