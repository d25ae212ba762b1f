import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn, FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

export type SheetPanelProps = {
  title: string;
  onClose: () => void;
  children: ReactNode;
};

const ENTER_MS = 180;

export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      className="flex-1 justify-end"
      style={{ paddingTop: top + 24 }}
    >
      <Animated.View
        entering={FadeIn.duration(ENTER_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          className="flex-1 bg-scrim opacity-50"
        />
      </Animated.View>
      <Animated.View
        entering={FadeInDown.duration(ENTER_MS)}
        style={{ flexShrink: 1 }}
      >
        <View
          className="shrink rounded-t-hero bg-surface"
          style={{ paddingBottom: bottom + 8 }}
        >
          <View className="flex-row items-center gap-2 py-2 pl-4 pr-1">
            <Text
              role="heading"
              variant="heading"
              numberOfLines={2}
              className="my-2 flex-1"
            >
              {title}
            </Text>
            <IconButton
              icon={X}
              tone="muted"
              label={t("close")}
              onPress={onClose}
            />
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
