import { createFakeBilling } from "../dev/fakeBilling";
import { createMemoryStorage, createMemoryTokenStorage } from "./memoryStorage";

function createFakeNetworkMonitor() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange(isConnected) {
      for (const listener of listeners) listener(isConnected);
    },
  };
}

export function createTestServices(overrides = {}) {
  const services = {
    apiUrl: "https://api.test",
    identityProviders: [],
    tokenStorage: createMemoryTokenStorage(),
    keyValueStorage: createMemoryStorage(),
    fileService: { pickFile: jest.fn(), shareCsv: jest.fn(), sharePng: jest.fn() },
    photoLibrary: { saveImage: jest.fn(async () => "saved") },
    networkMonitor: createFakeNetworkMonitor(),
    crashReporter: { reportError: jest.fn() },
    generateId: () => crypto.randomUUID(),
    getTimeMs: () => Date.now(),
    ...overrides,
  };
  return { billing: createFakeBilling(services), ...services };
}
