import type { KeyValueStorage, TokenStorage } from "@/services/types";

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    async setItem(key, value) {
      values.set(key, value);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async multiRemove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
}

export function createMemoryTokenStorage(): TokenStorage {
  const storage = createMemoryStorage();
  return {
    readValue: () => storage.getItem("session"),
    writeValue: (value) => storage.setItem("session", value),
    removeValue: () => storage.removeItem("session"),
  };
}
