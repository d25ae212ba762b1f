import type { ReactNode } from "react";
import { View } from "react-native";

import { Divider } from "./Divider";

type CardSliceProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One row's share of a card, for a long list that renders its rows one by one. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const top = isFirst ? "rounded-t-card border-t" : "";
  const bottom = isLast ? "rounded-b-card border-b" : "";

  return (
    <View
      className={`overflow-hidden border-x border-line bg-surface ${top} ${bottom}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
