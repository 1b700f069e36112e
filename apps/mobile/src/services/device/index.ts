import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import type { Services } from "../types";
import { billing } from "./billing";
import { createCrashReporter } from "./crashReporter";
import { fileService } from "./fileService";
import { createIdentityProviders } from "./identity/identityProviders";
import { createNetworkMonitor } from "./networkMonitor";
import { photoLibrary } from "./photoLibrary";
import type { ReleaseSettings } from "./releaseSettings";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices(apiUrl: string): Services {
  const settings: Partial<ReleaseSettings> = Constants.expoConfig?.extra ?? {};
  return {
    apiUrl,
    billing,
    identityProviders: createIdentityProviders(settings),
    tokenStorage,
    keyValueStorage: AsyncStorage,
    fileService,
    photoLibrary,
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: createCrashReporter(settings.sentryDsn),
    generateId: randomUUID,
  };
}
