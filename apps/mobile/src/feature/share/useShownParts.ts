import { useState } from "react";

import type { ShareContent } from "./shareContent";

// The place tells strangers where to find somebody, so it starts off.
const FIRST_SHOWN = { figures: true, chart: true, placeName: false };

type Part = keyof typeof FIRST_SHOWN;

export function useShownParts(content: ShareContent) {
  const [isOn, setIsOn] = useState(FIRST_SHOWN);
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
