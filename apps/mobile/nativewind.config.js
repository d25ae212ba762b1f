module.exports = {
  input: require.resolve("./src/theme/global.css"),
  configPath: require.resolve("./tailwind.config.js"),
  // NativeWind's own 14 would break the steps of 4.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
