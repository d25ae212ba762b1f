const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

const features = join(__dirname, "../feature");

const featureTests = readdirSync(features, { recursive: true })
  .filter((path) => path.endsWith(".test.tsx"))
  .map((path) => join(features, path));

// Features run the same code on both platforms. So of their tests Android repeats only the
// files that hold an acceptance check or use its back button, and all the tests outside them.
module.exports = [
  "<rootDir>/test/*.test.ts",
  "<rootDir>/src/!(feature)/**/*.test.ts?(x)",
  ...featureTests.filter((path) =>
    /acceptance|goBack/.test(readFileSync(path, "utf8")),
  ),
];
