// Lets this file import TypeScript.
import "tsx/cjs";

import { existsSync } from "node:fs";
import { join } from "node:path";

import { lightColors } from "@lednacek/brand/colors";
import type { ConfigContext, ExpoConfig } from "expo/config";

import {
  BLOCKED_ANDROID_PERMISSIONS,
  permissionPlugins,
} from "./app.permissions";
import type { Services } from "./src/device/Services";

const NAME = "Ledňáček";

const { env } = process;
const appId = env.APP_ID || "cz.lednacek.app";
const buildNumber = env.BUILD_NUMBER || "1";

function requireHttpsInRelease(): void {
  // Expo sets this while it bundles a release, also when Xcode or Gradle asks for the bundle.
  const isRelease = env.NODE_ENV === "production";
  if (isRelease && !env.EXPO_PUBLIC_API_URL?.match(/^https:\/\/\S+$/)) {
    throw new Error(
      "A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address.",
    );
  }
}

export default function makeConfig({ projectRoot }: ConfigContext): ExpoConfig {
  requireHttpsInRelease();

  const ifPresent = (file: string) =>
    existsSync(join(projectRoot, file)) ? file : undefined;
  const androidFirebase = ifPresent("./google-services.json");
  const iosFirebase = ifPresent("./GoogleService-Info.plist");

  const services: Record<"android" | "ios", Services> = {
    android: {
      hasMapsKey: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
      hasFirebase: Boolean(androidFirebase),
      googleClientId: env.GOOGLE_ANDROID_CLIENT_ID,
    },
    ios: {
      hasMapsKey: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      hasFirebase: Boolean(iosFirebase),
      googleClientId: env.GOOGLE_IOS_CLIENT_ID,
    },
  };
  const firebasePlugins: ExpoConfig["plugins"] = [
    // Google Maps needs static frameworks, which Firebase allows only through CocoaPods.
    ["@react-native-firebase/app", { ios: { disableSPM: true } }],
    "@react-native-firebase/crashlytics",
  ];
  const firebaseFrameworks = {
    useFrameworks: "static",
    forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"],
  };

  return {
    name: NAME,
    slug: "lednacek",
    version: "1.0.0",
    platforms: ["ios", "android"],
    // Google's sign-in page returns to the app by its id.
    scheme: ["lednacek", appId],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    primaryColor: lightColors.brand,
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      googleServicesFile: iosFirebase,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // The system's question before Google sign-in would use the Xcode project's name, "Ledek".
        CFBundleName: NAME,
        CFBundleDevelopmentRegion: "cs",
        CFBundleLocalizations: ["cs"],
      },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      googleServicesFile: androidFirebase,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/monochrome-icon.png",
        backgroundColor: lightColors.deep,
      },
    },
    plugins: [
      ...permissionPlugins,
      ...(androidFirebase || iosFirebase ? firebasePlugins : []),
      [
        "expo-build-properties",
        {
          ios: {
            enableSceneSupport: true,
            ...(iosFirebase && firebaseFrameworks),
          },
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./assets/splash.png",
          imageWidth: 180,
          backgroundColor: lightColors.deep,
        },
      ],
      [
        "expo-notifications",
        {
          icon: "./assets/notification-icon.png",
          color: lightColors.brand,
          defaultChannel: "default",
        },
      ],
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
    extra: { apiUrl: env.EXPO_PUBLIC_API_URL, ...services },
  };
}
