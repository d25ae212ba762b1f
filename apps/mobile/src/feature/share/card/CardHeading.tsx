import { View } from "react-native";

import type { ShareContent } from "../shareContent";
import { CardText } from "./CardText";
import { TEXT_WIDTH } from "./cardMetrics";

/** The width of an average bold letter, as a share of its size. */
const LETTER_WIDTH = 0.54;

type CardHeadingProps = { content: ShareContent; maxSize: number };

export function CardHeading({ content, maxSize }: CardHeadingProps) {
  const { overline, headline } = content;
  const fittingSize = TEXT_WIDTH / (headline.length * LETTER_WIDTH);

  return (
    <View>
      <CardText size={14} weight="semibold" tone="muted">
        {overline}
      </CardText>
      <CardText size={Math.min(fittingSize, maxSize)} weight="bold">
        {headline}
      </CardText>
    </View>
  );
}
