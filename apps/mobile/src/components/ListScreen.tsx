import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ListItem, type ListLayout } from "./ListItem";
import { loadNextPage, NextPageState, type Pageable } from "./NextPageState";
import { QueryState, showableData } from "./QueryState";
import { type FrameProps, ScreenFrame, useBottomInset } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

type ListScreenProps<Item> = FrameProps &
  ListLayout<Item> & {
    query: Pageable;
    items: readonly Item[] | undefined;
    keyOf: (item: Item) => string;
    renderItem: (item: Item, index: number) => ReactNode;
    empty: ReactNode;
    /** Scrolls with the list, and stays while the list loads or fails. */
    header?: ReactNode;
    floating?: ReactNode;
  };

export function ListScreen<Item>({
  query,
  items = [],
  keyOf,
  renderItem,
  sectionOf,
  separate,
  empty,
  header,
  floating,
  ...frame
}: ListScreenProps<Item>) {
  const refreshControl = useRefreshControl(query);
  const bottomInset = useBottomInset();
  const bottom = frame.footer ? 0 : bottomInset;
  const shown = showableData(query) === undefined ? [] : items;
  // It floats over rows, but would hide the words of an empty or failed list.
  const floatingPlace =
    shown.length > 0 ? "absolute bottom-0 right-0" : "self-end";

  return (
    <ScreenFrame {...frame}>
      <FlashList
        data={shown}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => (
          <ListItem
            items={shown}
            index={index}
            sectionOf={sectionOf}
            separate={separate}
          >
            {renderItem(item, index)}
          </ListItem>
        )}
        ListHeaderComponent={
          header ? <View className="gap-3 pb-3">{header}</View> : null
        }
        ListEmptyComponent={
          <QueryState query={query}>{() => empty}</QueryState>
        }
        ListFooterComponent={
          <View className={floating && shown.length > 0 ? "pb-24" : "pb-4"}>
            <NextPageState query={query} />
          </View>
        }
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        // Otherwise a new first row would arrive above the top edge, unseen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: 16,
          paddingTop: 8,
          paddingBottom: bottom,
        }}
      />
      {floating && (
        <View
          className={`mr-4 mt-2 ${floatingPlace}`}
          style={{ marginBottom: bottom + 16 }}
        >
          {floating}
        </View>
      )}
    </ScreenFrame>
  );
}
