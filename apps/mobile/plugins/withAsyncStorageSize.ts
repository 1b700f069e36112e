import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/** Sets the size limit of AsyncStorage on Android. A large closet exceeds the default of 6 MB. */
export function withAsyncStorageSize(config: ExpoConfig, sizeMb: number): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(sizeMb),
    );
    return gradleConfig;
  });
}
