import { darkColors } from "@lednacek/brand/colors";
import type { Theme } from "@react-navigation/native";
import { useMemo } from "react";

import { fonts } from "../theme/fonts";
import { useColors } from "../theme/useColors";

// The weight is in the family. Asking Android for a bold one would swap the font.
const themeFonts: Theme["fonts"] = {
  regular: { fontFamily: fonts.regular, fontWeight: "normal" },
  medium: { fontFamily: fonts.semibold, fontWeight: "normal" },
  bold: { fontFamily: fonts.semibold, fontWeight: "normal" },
  heavy: { fontFamily: fonts.bold, fontWeight: "normal" },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();

  return useMemo(
    () => ({
      dark: colors === darkColors,
      fonts: themeFonts,
      colors: {
        primary: colors.brand,
        background: colors.background,
        card: colors.background,
        text: colors.ink,
        border: colors.line,
        notification: colors.accent,
      },
    }),
    [colors],
  );
}
