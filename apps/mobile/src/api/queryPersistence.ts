import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import type { KeyValueStorage } from "@/services/types";

/**
 * A query is persisted if its key starts with this value. The cache outlives a sign-out, so such a
 * query must reveal nothing about the user, including what they searched for or opened.
 */
export const PERSISTED_KEY_PREFIX = "catalog";

/** Increment it when the shape of a persisted query changes; the stored cache is then discarded. */
const CACHE_VERSION = "1";

/** In characters. Android cannot read back a value of more than about 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;

/** Serializes the queries that fit in `MAX_CACHE_LENGTH`, without the error of a failed refetch. */
function serializeClient(client: PersistedClient): string {
  const queries: PersistedClient["clientState"]["queries"] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of client.clientState.queries) {
    const queryLength = JSON.stringify(query).length;
    if (queryLength > remainingLength) continue;
    remainingLength -= queryLength;
    queries.push({
      ...query,
      state: { ...query.state, status: "success", error: null, fetchFailureReason: null },
    });
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Writes only new data. The provider requests a write on every cache event, such as a search. */
function createPersister(storage: KeyValueStorage): Persister {
  const persister = createAsyncStoragePersister({
    storage,
    key: "queryCache",
    serialize: serializeClient,
  });
  let savedTimestamps = "";
  return {
    ...persister,
    persistClient(client) {
      const timestamps = client.clientState.queries.map(({ state }) => state.dataUpdatedAt).join();
      if (timestamps === savedTimestamps) return;
      savedTimestamps = timestamps;
      return persister.persistClient(client);
    },
  };
}

export function createPersistOptions(
  storage: KeyValueStorage,
): PersistQueryClientProviderProps["persistOptions"] {
  return {
    persister: createPersister(storage),
    buster: CACHE_VERSION,
    maxAge: Number.POSITIVE_INFINITY,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      // The default requires the status "success", and so drops the data after a failed refetch.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        queryKey[0] === PERSISTED_KEY_PREFIX && state.data !== undefined,
    },
  };
}
