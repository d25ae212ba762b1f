import MapPin from "lucide-react-native/icons/map-pin";
import { View } from "react-native";

import { CardText } from "./CardText";
import { cardColors } from "./cardColors";
import { points } from "./cardMetrics";

export function CardPlace({ name }: { name: string | null }) {
  if (name === null) return null;

  return (
    <View className="flex-row" style={{ gap: points(5) }}>
      <View style={{ paddingTop: points(2) }}>
        <MapPin color={cardColors.muted} size={points(14)} />
      </View>
      <CardText size={14} weight="semibold" lines={2}>
        {name}
      </CardText>
    </View>
  );
}
