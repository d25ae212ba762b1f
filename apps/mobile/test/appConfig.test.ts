import { execFileSync } from "node:child_process";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const MOBILE = join(__dirname, "..");

/** Runs with none of the developer's own settings. */
function runNode(nodeArguments, settings = {}) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_DOTENV: "1",
    ...settings,
  };
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, {
      cwd: MOBILE,
      env,
      stdio: "pipe",
    }),
  );
}

function configWith({ settings = {}, files = [] }) {
  const projectRoot = mkdtempSync(join(tmpdir(), "lednacek-"));
  for (const file of files) writeFileSync(join(projectRoot, file), "");
  const script = `JSON.stringify(require("./app.config").default(${JSON.stringify({ projectRoot })}))`;
  try {
    return runNode(["--require", "tsx/cjs", "--print", script], settings);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

describe("the native projects that Expo resolves", () => {
  const config = runNode([
    require.resolve("expo/bin/cli"),
    "config",
    "--type=introspect",
    "--json",
  ]);
  const { infoPlist } = config._internal.modResults.ios;
  const { manifest } = config._internal.modResults.android.manifest;
  // The development client removes its local-network text from a release.
  const iosPermissions = Object.keys(infoPlist).filter(
    (key) => key.endsWith("UsageDescription") && !key.includes("LocalNetwork"),
  );

  it("ask Android for nothing beyond foreground location, the calendar and saving an image", () => {
    const asked = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(asked.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "READ_CALENDAR",
      "VIBRATE",
      "WRITE_CALENDAR",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  it("ask iOS for no camera, microphone, reminders or location in the background", () => {
    expect(iosPermissions.sort()).toEqual([
      "NSCalendarsUsageDescription",
      "NSCalendarsWriteOnlyAccessUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
      "NSPhotoLibraryAddUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  it("run nothing in the background on iOS", () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it.each(iosPermissions)("explain %s in our own Czech", (key) => {
    expect(infoPlist[key]).toContain("Ledňáček");
  });

  it("declare Czech as the only language", () => {
    expect(infoPlist).toMatchObject({
      CFBundleDevelopmentRegion: "cs",
      CFBundleLocalizations: ["cs"],
    });
  });

  it("name the app with its accents in iOS's own questions", () => {
    expect(infoPlist.CFBundleName).toBe("Ledňáček");
  });

  it("open lednacek:// links on iOS", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      "lednacek",
    );
  });

  it("open lednacek:// links on Android", () => {
    const filters = manifest.application[0].activity[0]["intent-filter"];

    expect(filters.flatMap(({ data }) => data)).toContainEqual({
      $: { "android:scheme": "lednacek" },
    });
  });

  it("have a file for each of the four icons and the splash", () => {
    const named = new Set(
      JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g),
    );

    expect(
      [...named].filter((path) => existsSync(join(MOBILE, path))),
    ).toHaveLength(5);
  });
});

describe("optional services", () => {
  it("are all off with no keys and no files", () => {
    expect(configWith({}).extra).toEqual({
      android: { hasMapsKey: false, hasFirebase: false },
      ios: { hasMapsKey: false, hasFirebase: false },
    });
  });

  it("are on only for the platform that has the key or the file", () => {
    const { extra } = configWith({
      settings: {
        GOOGLE_MAPS_IOS_KEY: "key",
        GOOGLE_ANDROID_CLIENT_ID: "client",
      },
      files: ["google-services.json"],
    });

    expect(extra).toEqual({
      android: {
        hasMapsKey: false,
        hasFirebase: true,
        googleClientId: "client",
      },
      ios: { hasMapsKey: true, hasFirebase: false },
    });
  });

  it("leave out Firebase's plugins, which fail without its files", () => {
    expect(JSON.stringify(configWith({}).plugins)).not.toContain("firebase");
  });
});

describe("a release", () => {
  const release = (address) =>
    configWith({
      settings: { NODE_ENV: "production", EXPO_PUBLIC_API_URL: address },
    });

  it.each(["", "http://api.example.com"])(
    "is refused with the API address '%s'",
    (address) => {
      expect(() => release(address)).toThrow("needs EXPO_PUBLIC_API_URL");
    },
  );

  it("carries its https address", () => {
    expect(release("https://api.example.com").extra.apiUrl).toBe(
      "https://api.example.com",
    );
  });
});
