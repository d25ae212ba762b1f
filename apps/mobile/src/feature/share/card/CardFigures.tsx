import { View } from "react-native";

import type { ShareFigure } from "../shareContent";
import { CardText } from "./CardText";
import { points } from "./cardMetrics";

const LETTERS_AT_FULL_SIZE = 19;

export function CardFigures({ figures }: { figures: ShareFigure[] }) {
  const letters = figures.map((figure) => figure.value).join("").length;
  const size = letters > LETTERS_AT_FULL_SIZE ? 21 : 25;
  const credit = figures.find((figure) => figure.credit)?.credit;

  return (
    <View style={{ gap: points(4) }}>
      <View className="flex-row" style={{ gap: points(size) }}>
        {figures.map(({ value, caption }) => (
          <View key={caption}>
            <CardText size={size} weight="bold">
              {value}
            </CardText>
            <CardText size={13} tone="muted">
              {caption}
            </CardText>
          </View>
        ))}
      </View>
      {credit !== undefined && (
        <CardText size={9} tone="muted">
          {credit}
        </CardText>
      )}
    </View>
  );
}
