const { availableParallelism } = require("node:os");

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
  "victory-[^/]+/es/",
];

const babelFor = (platform) => [
  "babel-jest",
  {
    configFile: require.resolve("./src/test/babel.config.js"),
    caller: { name: "metro", bundler: "jest", engine: "hermes", platform },
  },
];

const project = (platform, testMatch) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch,
  resolver: "react-native-worklets/jest/resolver",
  transform: {
    "\\.[jt]sx?$": babelFor(platform),
    "\\.mjs$": babelFor(platform),
    "\\.css$": "<rootDir>/src/test/emptyStylesheet.js",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackages.join("|")})`,
    // These builds of theirs run as they are.
    "/node_modules/react-native-[^/]+/lib/commonjs/.+\\.js$",
  ],
  // Looking a global up is slow in Jest's sandbox.
  sandboxInjectedGlobals: ["Array", "Math", "Object"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/src/test/setUp.ts"],
});

module.exports = {
  projects: [
    project("ios", ["**/test/*.test.ts?(x)"]),
    project("android", require("./src/test/androidTestFiles")),
  ],
  globalSetup: "<rootDir>/src/test/startServers.ts",
  globalTeardown: "<rootDir>/src/test/stopServers.ts",
  // Each worker's backend holds database connections, and PostgreSQL allows 100 by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  // A large worker exits too slowly for Jest, which then warns.
  workerIdleMemoryLimit: "500MB",
  testTimeout: 180_000,
};
