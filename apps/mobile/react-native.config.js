const { existsSync } = require("node:fs");
const { join } = require("node:path");

const lacks = (file) => !existsSync(join(__dirname, file));

// Firebase's native build steps need the publisher's file, so it is not linked without one.
const platforms = {
  ...(lacks("google-services.json") && { android: null }),
  ...(lacks("GoogleService-Info.plist") && { ios: null }),
};

module.exports = {
  dependencies: {
    "@react-native-firebase/app": { platforms },
    "@react-native-firebase/crashlytics": { platforms },
  },
};
