// The app's Babel preset for Jest. NativeWind's is left out: only Metro gives it styles to apply.
module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // Each test file loads the app afresh, so a module is loaded only once it is used.
      exclude: /\/test\//,
      presets: [["babel-preset-expo", { lazyImports: () => true }]],
    },
  ],
};
