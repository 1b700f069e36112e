import "./preview.css";
import { getDocumentAsync } from "expo-document-picker";
import { del, delMany, entries, get, keys, set, setMany } from "idb-keyval";
import { v4 as generateUuid } from "uuid";
import type {
  FileService,
  KeyValueStorage,
  NetworkMonitor,
  Services,
  TokenStorage,
} from "@/services/types";
import { addPressTimestamps } from "./pressTimestamps";

/** IndexedDB, because AsyncStorage's browser version is limited to the 5 MB of `localStorage`. */
const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(),
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  async multiGet(requestedKeys) {
    // One bulk read, as on a phone. IndexedDB would otherwise make a request for each key.
    const values = new Map(await entries<string, string>());
    return requestedKeys.map((key) => [key, values.get(key) ?? null]);
  },
  multiSet: (writtenEntries) => setMany(writtenEntries),
  multiRemove: (removedKeys) => delMany(removedKeys),
};

const tokenStorage: TokenStorage = {
  readValue: async () => localStorage.getItem("session"),
  writeValue: async (value) => localStorage.setItem("session", value),
  removeValue: async () => localStorage.removeItem("session"),
};

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: controller.signal });
    window.addEventListener("offline", () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

function downloadFile(fileName: string, uri: string): void {
  const link = document.createElement("a");
  link.download = fileName;
  link.href = uri;
  link.click();
}

const fileService: FileService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  shareCsv: async (fileName, text) =>
    downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: "text/csv" }))),
  sharePng: async (fileName, uri) => downloadFile(fileName, uri),
};

/** Browser versions of the device services, for the preview and the browser tests. */
export function createBrowserServices(apiUrl: string): Omit<Services, "billing"> {
  addPressTimestamps();
  return {
    apiUrl,
    identityProviders: [],
    tokenStorage,
    keyValueStorage,
    fileService,
    photoLibrary: {
      async saveImage(uri) {
        downloadFile("tareline.png", uri);
        return "saved";
      },
    },
    networkMonitor,
    crashReporter: { reportError: console.error },
    generateId: () => generateUuid(),
  };
}
