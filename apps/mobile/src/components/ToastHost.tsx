import { Toasts } from "@backpackapp-io/react-native-toast";

import { fonts } from "../theme/fonts";
import { useColors } from "../theme/useColors";

export function ToastHost() {
  const colors = useColors();

  return (
    <Toasts
      // Below the header, whose buttons stay within reach.
      extraInsets={{ top: 44 }}
      preventScreenReaderFromHiding
      defaultStyle={{
        pressable: { backgroundColor: colors.ink, borderRadius: 12 },
        text: {
          color: colors.background,
          fontFamily: fonts.semibold,
          fontSize: 16,
        },
      }}
    />
  );
}
