import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ScreenModal } from "./ScreenModal";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";

/** A short form or explanation over the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: SheetPanelProps) {
  return (
    <ScreenModal transparent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <SheetPanel title={title} onClose={onClose}>
          <View className="gap-3 px-4 pb-2">{children}</View>
        </SheetPanel>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}
