import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import type { Loadable } from "./QueryState";
import { type FrameProps, ScreenFrame, useBottomInset } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

/** Enough for the rest of the focused field and its error. */
const ROOM_BELOW_CARET = 56;

type ScreenProps = FrameProps & {
  /** The query that a pull reloads. */
  refreshes?: Loadable<unknown>;
  roomBelowCaret?: number;
  children?: ReactNode;
};

export function Screen({
  refreshes,
  roomBelowCaret = ROOM_BELOW_CARET,
  children,
  ...frame
}: ScreenProps) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(refreshes);
  const bottomInset = useBottomInset();

  return (
    <ScreenFrame {...frame} onFooterHeight={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + roomBelowCaret}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{
          flexGrow: 1,
          paddingBottom: frame.footer ? 0 : bottomInset,
        }}
      >
        <View className="grow gap-3 px-4 pb-4 pt-2">{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}
