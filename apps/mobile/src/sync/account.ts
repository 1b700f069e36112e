import { type ApiClient, createApiClient } from "@/api/apiClient";
import type { Session, User } from "@/api/schema.generated";
import type { Services } from "@/services/types";
import { loadLocalCopy } from "@/store/persistence/loadLocalCopy";
import { persistStore, type StorePersistor } from "@/store/persistence/persistStore";
import { type AppStore, createStore, type ThunkDependencies } from "@/store/store";
import { createSyncEngine, type SyncEngine } from "./syncEngine";

/** The objects of one sign-in. None is shared with another, so no data can cross accounts. */
export interface Account {
  user: User;
  api: ApiClient;
  store: AppStore;
  persistor: StorePersistor;
  syncEngine: SyncEngine;
}

export type AccountDependencies = ThunkDependencies &
  Pick<Services, "apiUrl" | "keyValueStorage" | "crashReporter">;

/** Loads the local copy of the session's user. It needs no connection. */
export async function openAccount(
  dependencies: AccountDependencies,
  { token, user }: Session,
  onUnauthorized: () => void,
): Promise<Account> {
  const { apiUrl, keyValueStorage, crashReporter, getTimeMs, generateId } = dependencies;
  const store = createStore(await loadLocalCopy(keyValueStorage, user.id), {
    getTimeMs,
    generateId,
  });
  const api = createApiClient(apiUrl, { token, onUnauthorized });
  const persistor = persistStore(store, keyValueStorage, user.id);
  const syncEngine = createSyncEngine({ store, api, persistor, crashReporter, getTimeMs });
  return { user, api, store, persistor, syncEngine };
}
