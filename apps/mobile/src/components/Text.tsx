import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

const weights = {
  regular: "font-regular",
  semibold: "font-semibold",
  bold: "font-bold",
};

// Large text grows less with the phone's type setting, so that one word still fits a line.
const variants = {
  display: { size: "text-display", weight: "bold", maxScale: 1.2 },
  title: { size: "text-title", weight: "bold", maxScale: 1.4 },
  figure: { size: "text-figure", weight: "bold", maxScale: 1.5 },
  heading: { size: "text-heading", weight: "bold", maxScale: 1.7 },
  lead: { size: "text-lead", weight: "regular", maxScale: 1.8 },
  body: { size: "text-body", weight: "regular", maxScale: 2 },
  strong: { size: "text-body", weight: "semibold", maxScale: 2 },
  caption: { size: "text-caption", weight: "regular", maxScale: 2 },
  label: { size: "text-caption", weight: "semibold", maxScale: 2 },
  small: { size: "text-small", weight: "regular", maxScale: 2 },
} as const;

const tones = {
  ink: "text-ink",
  muted: "text-muted",
  background: "text-background",
  brand: "text-brand",
  onBrand: "text-on-brand",
  deep: "text-deep",
  onDeep: "text-on-deep",
  mutedOnDeep: "text-muted-on-deep",
  onAccent: "text-on-accent",
  attention: "text-attention",
  success: "text-success",
  danger: "text-danger",
};

type TextProps = NativeTextProps & {
  variant?: keyof typeof variants;
  tone?: keyof typeof tones;
  weight?: keyof typeof weights;
};

export function Text({
  variant = "body",
  tone = "ink",
  weight,
  className = "",
  ...props
}: TextProps) {
  const look = variants[variant];

  return (
    <NativeText
      className={`${look.size} ${weights[weight ?? look.weight]} ${tones[tone]} ${className}`}
      maxFontSizeMultiplier={look.maxScale}
      // React Native translates `aria-live` for a view, but not for text.
      accessibilityLiveRegion={
        props["aria-live"] === "off" ? "none" : props["aria-live"]
      }
      {...props}
    />
  );
}
