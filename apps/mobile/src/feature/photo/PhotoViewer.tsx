import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "../../components/IconButton";
import { LightStatusBar } from "../../components/LightStatusBar";
import { ScreenModal } from "../../components/ScreenModal";
import { Text } from "../../components/Text";
import { Photo } from "./Photo";

type PhotoViewerProps = {
  photoIds: string[];
  firstIndex: number;
  onClose: () => void;
};

/** An entry's photos over the whole screen, a swipe apart. */
export function PhotoViewer({
  photoIds,
  firstIndex,
  onClose,
}: PhotoViewerProps) {
  const { t } = useTranslation(["photo", "common"]);
  const { width } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const [shownIndex, setShownIndex] = useState(firstIndex);
  const [height, setHeight] = useState(0);

  return (
    <ScreenModal transparent animationType="fade" onRequestClose={onClose}>
      <LightStatusBar />
      <View
        aria-modal
        onAccessibilityEscape={onClose}
        className="flex-1 bg-scrim"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-row items-center justify-between py-2 pl-4 pr-1">
          <Text role="heading" variant="strong" tone="onDeep">
            {t("position", { number: shownIndex + 1, all: photoIds.length })}
          </Text>
          <IconButton
            icon={X}
            tone="onDeep"
            label={t("common:close")}
            onPress={onClose}
          />
        </View>
        <FlatList
          horizontal
          pagingEnabled
          bounces={false}
          showsHorizontalScrollIndicator={false}
          data={photoIds}
          keyExtractor={(photoId) => photoId}
          initialScrollIndex={shownIndex}
          getItemLayout={(_, index) => ({
            index,
            length: width,
            offset: index * width,
          })}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          onScroll={({ nativeEvent }) =>
            setShownIndex(Math.round(nativeEvent.contentOffset.x / width))
          }
          renderItem={({ item, index }) => (
            <View style={{ width, height }}>
              <Photo photoId={item} number={index + 1} contentFit="contain" />
            </View>
          )}
        />
      </View>
    </ScreenModal>
  );
}
