// With Expo's own fetch, axios resolves without data under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const untranspiledPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify",
  "@backpackapp-io",
  "lucide-react-native",
  "nativewind",
  "victory",
];

const babelFor = (platform) => [
  "babel-jest",
  {
    configFile: require.resolve("./babel.config.js"),
    caller: { name: "metro", bundler: "jest", platform },
  },
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ["**/test/*.test.ts?(x)"],
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    "\\.[jt]sx?$": babelFor(platform),
    "\\.mjs$": babelFor(platform),
    "\\.css$": "<rootDir>/src/test/emptyStylesheet.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackages.join("|")})`,
  ],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/src/test/setUp.ts"],
});

module.exports = {
  projects: [project("ios"), project("android")],
  testTimeout: 120_000,
};
