import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { OutcomeActions } from "./OutcomeActions";
import { OutcomeEmblem } from "./OutcomeEmblem";
import { OutcomeText } from "./OutcomeText";
import { useCheckIn } from "./useCheckIn";

export function CheckInScreen({ route, navigation }: ScreenProps<"CheckIn">) {
  const { t } = useTranslation();
  const { retry, openSettings, ...checkIn } = useCheckIn(
    route.params.sessionId,
  );

  return (
    <Screen
      deep
      headerless
      footer={
        <OutcomeActions
          {...checkIn}
          onRetry={retry}
          onOpenSettings={openSettings}
        />
      }
    >
      <IconButton
        icon={X}
        tone="onDeep"
        label={t("close")}
        onPress={navigation.goBack}
        className="-mr-2 self-end"
      />
      <View className="grow items-center justify-center gap-6 pb-6">
        <OutcomeEmblem outcome={checkIn.state.outcome} />
        <OutcomeText {...checkIn} />
      </View>
    </Screen>
  );
}
