const path = require("node:path");

const { darkColors, lightColors } = require("@lednacek/brand/colors");
const { fonts } = require("./src/theme/fonts");

const kebabCase = (name) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

const channels = (hex) =>
  hex
    .match(/\w\w/g)
    .map((pair) => Number.parseInt(pair, 16))
    .join(" ");

const variables = (palette) =>
  Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--${kebabCase(name)}`,
      channels(hex),
    ]),
  );

// Each colour is a variable that follows the system, so `bg-brand-soft` needs no `dark:` twin.
const colors = Object.fromEntries(
  Object.keys(lightColors)
    .map(kebabCase)
    .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  // A weight is a font family of its own, so `font-bold` picks the family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: "transparent" },
    fontFamily: fonts,
    fontSize: {
      small: ["12px", "16px"],
      caption: ["14px", "20px"],
      body: ["16px", "22px"],
      lead: ["18px", "26px"],
      heading: ["20px", "26px"],
      figure: ["24px", "30px"],
      title: ["30px", "38px"],
      display: ["44px", "54px"],
    },
    extend: {
      borderRadius: { control: "12px", card: "16px", hero: "24px" },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ":root": variables(lightColors),
        "@media (prefers-color-scheme: dark)": {
          ":root": variables(darkColors),
        },
      }),
  ],
};
