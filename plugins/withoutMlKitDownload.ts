import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest } from "expo/config-plugins";

const META_DATA_NAME = "com.google.mlkit.vision.DEPENDENCIES";

/**
 * expo-camera's manifest asks Google Play services to download a barcode scanner, even with
 * `barcodeScannerEnabled: false`. This marks the entry for removal by the manifest merger.
 */
export default function withoutMlKitDownload(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherEntries = (application["meta-data"] ?? []).filter(
      (entry) => entry.$["android:name"] !== META_DATA_NAME,
    );
    const removalEntry = { $: { "android:name": META_DATA_NAME, "tools:node": "remove" } };
    application["meta-data"] = [...otherEntries, removalEntry];
    return { ...modConfig, modResults: manifest };
  });
}
