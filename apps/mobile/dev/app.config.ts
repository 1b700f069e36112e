import type { ExpoConfig } from "expo/config";
import { expo as appConfig } from "../app.json";

const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  version: appConfig.version,
  scheme: appConfig.scheme,
  backgroundColor: appConfig.backgroundColor,
  orientation: "portrait",
  userInterfaceStyle: "dark",
  platforms: ["ios", "android", "web"],
};

export default config;
