import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LightStatusBar } from "./LightStatusBar";
import { OfflineBanner } from "./OfflineBanner";

export type FrameProps = {
  /** The main action. It stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The navigator shows no header here, so the screen keeps clear of the status bar itself. */
  headerless?: boolean;
  deep?: boolean;
};

type ScreenFrameProps = FrameProps & {
  onFooterHeight?: (height: number) => void;
  children: ReactNode;
};

/** The room that the home indicator needs. In a tab, the tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

export function ScreenFrame({
  footer,
  headerless,
  deep,
  onFooterHeight,
  children,
}: ScreenFrameProps) {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const belowFooter = use(BottomTabBarHeightContext) ?? bottomInset;
  const ground = deep ? "bg-deep" : "bg-background";

  return (
    <View
      className={`flex-1 ${ground}`}
      style={{
        paddingTop: headerless ? top : 0,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      {deep && <LightStatusBar />}
      <OfflineBanner />
      <View className="flex-1">{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: belowFooter }}
          style={{ marginBottom: bottomInset }}
        >
          <View
            className={`gap-2 px-4 py-3 ${ground}`}
            onLayout={(event) =>
              onFooterHeight?.(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
