module.exports = {
  ...require("@lednacek/mobile/tailwind.config"),
  // With "media", NativeWind throws in a development browser. The colours follow the system anyway.
  darkMode: "class",
};
