import { execFileSync } from "node:child_process";
import path from "node:path";

import pickBy from "lodash/pickBy";

import packageJson from "@/package.json";

const CAMERA_USAGE =
  "Buchfink uses the camera to find the page of your book. No picture is saved or sent.";

const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    cwd: path.join(__dirname, "../.."),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

function getPermissionNames({ isRemoved }) {
  return manifest["uses-permission"]
    .filter((entry) => (entry.$["tools:node"] === "remove") === isRemoved)
    .map((entry) => entry.$["android:name"].replace("android.permission.", ""))
    .sort();
}

function getMetaData(name) {
  return application["meta-data"].find((entry) => entry.$["android:name"] === name).$;
}

function getGradleProperty(key) {
  return android.gradleProperties.find((property) => property.key === key).value;
}

describe("Android", () => {
  test("declares CAMERA as its only runtime permission", () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
    ]);
  });

  test("blocks the permissions that the template and libraries add", () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual([
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("disables backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("neither links nor downloads ML Kit", () => {
    expect(getGradleProperty("expo.camera.barcode-scanner-enabled")).toBe("false");
    // The prebuilt expo-camera ignores that property.
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain("expo-camera");
    expect(getMetaData("com.google.mlkit.vision.DEPENDENCIES")["tools:node"]).toBe("remove");
  });

  test("raises the AsyncStorage limit to 50 MB", () => {
    expect(getGradleProperty("AsyncStorage_db_size_in_MB")).toBe("50");
  });

  test("sets no fixed orientation, which would also lock tablets", () => {
    expect(application.activity[0].$["android:screenOrientation"]).toBeUndefined();
  });
});

describe("iOS", () => {
  test("has a usage description for the camera only", () => {
    const descriptions = pickBy(ios.infoPlist, (_value, key) => key.endsWith("UsageDescription"));

    expect(descriptions).toEqual({ NSCameraUsageDescription: CAMERA_USAGE });
  });

  test("localizes the camera usage description in English and German", () => {
    expect(config.locales.en.ios.NSCameraUsageDescription).toBe(CAMERA_USAGE);
    expect(config.locales.de.ios.NSCameraUsageDescription).toContain("Kein Bild wird gespeichert");
  });

  test("declares no background mode", () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test("starts iPhones in portrait and lets iPads rotate", () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual([
      "UIInterfaceOrientationPortrait",
    ]);
    expect(ios.infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
  });
});

test("disables the updates service on both platforms", () => {
  expect(getMetaData("expo.modules.updates.ENABLED")["android:value"]).toBe("false");
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});
