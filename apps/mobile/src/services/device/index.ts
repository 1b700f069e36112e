import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import type { Services } from "../types";
import { billing } from "./billing";
import { fileService } from "./fileService";
import { createNetworkMonitor } from "./networkMonitor";
import { photoLibrary } from "./photoLibrary";
import { tokenStorage } from "./tokenStorage";

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing,
    identityProviders: [],
    tokenStorage,
    keyValueStorage: AsyncStorage,
    fileService,
    photoLibrary,
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: { reportError: console.error },
    generateId: randomUUID,
  };
}
