import type { Colors } from "@lednacek/brand/colors";
import type { Mark } from "@lednacek/domain/consistency";
import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import { memo } from "react";
import { View } from "react-native";

import { type Glyph, Icon } from "../../components/Icon";

const looks: Record<Mark, { fill: string; icon?: Glyph; tone?: keyof Colors }> =
  {
    checkIn: { fill: "bg-brand", icon: Check, tone: "onBrand" },
    administrator: { fill: "bg-brand-soft", icon: Pencil, tone: "brand" },
    missed: { fill: "border border-field-line/50 bg-sunken" },
    cancelled: { fill: "", icon: Minus, tone: "muted" },
    uncounted: { fill: "" },
  };

type MarkTileProps = { mark: Mark; small?: boolean };

// Memoised because the grid shows hundreds, and renders again as it scrolls sideways.
export const MarkTile = memo(function MarkTile({ mark, small }: MarkTileProps) {
  const { fill, icon, tone } = looks[mark];
  const box = small ? "h-5 w-5 rounded-md" : "h-7 w-7 rounded-lg";

  return (
    <View className={`items-center justify-center ${box} ${fill}`}>
      {icon && <Icon icon={icon} tone={tone} size={small ? 12 : 16} />}
    </View>
  );
});
