import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenStorage } from "../types";

const SESSION_KEY = "session";

export const tokenStorage: TokenStorage = {
  readValue: () => getItemAsync(SESSION_KEY),
  writeValue: (value) =>
    setItemAsync(SESSION_KEY, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeValue: () => deleteItemAsync(SESSION_KEY),
};
