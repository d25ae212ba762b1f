import { t } from "@lednacek/i18n";
import { View } from "react-native";

import { Mark } from "../../../components/Mark";
import { CardText } from "./CardText";
import { cardColors } from "./cardColors";
import { points } from "./cardMetrics";

export function CardSignature() {
  return (
    <View
      className="flex-row items-center self-start"
      style={{
        backgroundColor: cardColors.deep,
        borderRadius: points(9),
        paddingLeft: points(3),
        paddingRight: points(10),
        gap: points(2),
      }}
    >
      <Mark size={points(30)} />
      <CardText size={13} weight="semibold">
        {t("appName")}
      </CardText>
    </View>
  );
}
