import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init as initializeSentry,
  reactNativeErrorHandlersIntegration,
} from "@sentry/react-native";
import { applicationId, nativeApplicationVersion, nativeBuildVersion } from "expo-application";
import { Platform } from "react-native";
import type { CrashReporter } from "../types";
import { scrubEvent } from "./scrubEvent";

/** With a `dsn`, also reports uncaught errors and rejections. Without one, nothing is sent. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: console.error };

  initializeSentry({
    dsn,
    release: `${applicationId}@${nativeApplicationVersion}+${nativeBuildVersion}`,
    dist: nativeBuildVersion ?? undefined,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs store unsent reports on disk, and their own reports bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    sendClientReports: false,
    // The default integrations record requests and console output as breadcrumbs.
    defaultIntegrations: false,
    integrations: [
      reactNativeErrorHandlersIntegration(),
      dedupeIntegration(),
      createReactNativeRewriteFrames(),
    ],
    beforeSend: scrubEvent,
  });
  return { reportError: (error) => captureException(error) };
}
