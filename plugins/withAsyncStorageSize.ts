import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

const DATABASE_SIZE_MEGABYTES = 50;

/** Raises AsyncStorage's 6 MB limit on Android, because every game and quiz result is kept. */
export default function withAsyncStorageSize(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MEGABYTES),
    ),
  }));
}
