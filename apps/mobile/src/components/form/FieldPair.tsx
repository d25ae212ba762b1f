import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const NARROWEST_SIDE_BY_SIDE = 310;

type FieldPairProps = {
  widerFirst?: boolean;
  children: [ReactNode, ReactNode];
};

/** Two fields side by side, or one under the other where large type would hide their digits. */
export function FieldPair({
  widerFirst,
  children: [first, second],
}: FieldPairProps) {
  const { width, fontScale } = useWindowDimensions();
  const basis =
    width / fontScale < NARROWEST_SIDE_BY_SIDE ? "basis-full" : "basis-0";

  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={`${basis} ${widerFirst ? "grow-[1.5]" : "grow"}`}>
        {first}
      </View>
      <View className={`${basis} grow`}>{second}</View>
    </View>
  );
}
