// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import "tsx/cjs";
import { PALETTE } from "@tareline/core";
import type { ExpoConfig } from "expo/config";
import { z } from "zod";
import { withAsyncStorageSize } from "./plugins/withAsyncStorageSize";
import type { ReleaseSettings } from "./src/services/device/releaseSettings";

const APPLICATION_ID = "app.tareline";
const BUILD_NUMBER = 1;
const ASYNC_STORAGE_SIZE_MB = 200;

/** Permissions that Expo's template or a library declares, and that the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

const PLUGINS: NonNullable<ExpoConfig["plugins"]> = [
  ["expo-router", { sitemap: false }],
  "expo-apple-authentication",
  [
    "expo-media-library",
    {
      savePhotosPermission: "Tareline saves your pack's summary card to your photos.",
      photosPermission: false,
      granularPermissions: [],
    },
  ],
  // Its backup rules also keep databases out of device transfers, which ignore `allowBackup`.
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-splash-screen",
    { image: "./assets/splash-icon.png", imageWidth: 112, backgroundColor: PALETTE.background },
  ],
];

const environmentSchema = z.object({
  EXPO_PUBLIC_API_URL: z
    .url({ protocol: /^https$/, error: "Expected the https:// URL of the Tareline server" })
    .transform((url) => url.replace(/\/$/, "")),
  EXPO_PUBLIC_APPLE_SIGN_IN: z.stringbool().default(false),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
});

function readReleaseSettings(): ReleaseSettings {
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) {
    throw new Error(
      `Invalid release settings. Set them in apps/mobile/.env (see .env.example):\n${z.prettifyError(error)}`,
    );
  }
  return {
    apiUrl: environment.EXPO_PUBLIC_API_URL,
    hasAppleSignIn: environment.EXPO_PUBLIC_APPLE_SIGN_IN,
    googleIosClientId: environment.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    googleAndroidClientId: environment.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    sentryDsn: environment.EXPO_PUBLIC_SENTRY_DSN,
  };
}

/** The part of the config that needs no settings and no native build. */
export const baseConfig: ExpoConfig = {
  name: "Tareline",
  slug: "tareline",
  version: "1.0.0",
  scheme: "tareline",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PALETTE.background,
};

export default function createReleaseConfig(): ExpoConfig {
  const settings = readReleaseSettings();
  const config: ExpoConfig = {
    ...baseConfig,
    platforms: ["ios", "android"],
    icon: "./assets/icon.png",
    primaryColor: PALETTE.accent,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        backgroundImage: "./assets/adaptive-icon-background.png",
        foregroundImage: "./assets/adaptive-icon-foreground.png",
        // A themed icon uses only the alpha channel.
        monochromeImage: "./assets/adaptive-icon-foreground.png",
      },
      // A backup of the local copy would outlive a sign-out or a deleted account.
      allowBackup: false,
      blockedPermissions: BLOCKED_PERMISSIONS,
      // Google's OAuth redirect uses the application id as its scheme.
      intentFilters: [
        { action: "VIEW", category: ["BROWSABLE", "DEFAULT"], data: { scheme: APPLICATION_ID } },
      ],
    },
    // Sentry's plugin adds a source map upload, which fails a build that has no Sentry project.
    plugins: settings.sentryDsn ? [...PLUGINS, "@sentry/react-native/expo"] : PLUGINS,
    extra: settings,
  };
  return withAsyncStorageSize(config, ASYNC_STORAGE_SIZE_MB);
}
