import type { ReactNode } from "react";
import { View } from "react-native";

import { CardSlice } from "./CardSlice";
import { SectionTitle } from "./SectionTitle";

export type ListLayout<Item> = {
  /** The title above an item. Neighbours with the same title share it, and one card. */
  sectionOf?: (item: Item) => string;
  /** The items are cards of their own, not rows of a shared one. */
  separate?: boolean;
};

type ListItemProps<Item> = ListLayout<Item> & {
  items: readonly Item[];
  index: number;
  children: ReactNode;
};

export function ListItem<Item>({
  items,
  index,
  sectionOf = () => "",
  separate,
  children,
}: ListItemProps<Item>) {
  const [previous, section, next] = [
    items[index - 1],
    items[index],
    items[index + 1],
  ].map((item) => (item === undefined ? undefined : sectionOf(item)));
  const isFirst = section !== previous;

  return (
    <View>
      {isFirst && section ? (
        <View className={index === 0 ? "pb-3" : "py-3"}>
          <SectionTitle title={section} />
        </View>
      ) : null}
      {separate ? (
        <View className={isFirst ? "" : "pt-3"}>{children}</View>
      ) : (
        <CardSlice isFirst={isFirst} isLast={section !== next}>
          {children}
        </CardSlice>
      )}
    </View>
  );
}
