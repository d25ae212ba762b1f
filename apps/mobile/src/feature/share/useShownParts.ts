import { useState } from "react";

import type { ShareContent } from "./shareContent";

type Part = "figures" | "chart" | "placeName";

export function useShownParts(content: ShareContent, hasPhoto: boolean) {
  const [isOn, setIsOn] = useState({
    figures: true,
    // A chart would take half of the photo's room.
    chart: !hasPhoto,
    // The place tells strangers where to find somebody.
    placeName: false,
  });
  const shown: ShareContent = {
    ...content,
    figures: isOn.figures ? content.figures : null,
    chart: isOn.chart ? content.chart : null,
    placeName: isOn.placeName ? content.placeName : null,
  };

  const toggleOf = (part: Part) => ({
    selected: shown[part] !== null,
    disabled: content[part] === null,
    onPress: () => setIsOn({ ...isOn, [part]: !isOn[part] }),
  });

  return { shown, toggleOf };
}
