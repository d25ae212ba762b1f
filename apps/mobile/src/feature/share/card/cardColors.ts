import { darkColors, lightColors } from "@lednacek/brand/colors";

const FAINT = "2e";

/** The image looks the same whether the phone is light or dark. */
export const cardColors = {
  top: lightColors.brand,
  bottom: darkColors.onBrand,
  deep: lightColors.deep,
  ink: lightColors.onDeep,
  muted: lightColors.mutedOnDeep,
  line: lightColors.onDeep + FAINT,
  brand: darkColors.brand,
  accent: lightColors.accent,
};
