import { QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { MS_PER_DAY } from "@tareline/core";
import { createMemoryStorage } from "@test/memoryStorage";
import type { KeyValueStorage } from "@/services/types";
import { createPersistOptions, PERSISTED_KEY_PREFIX } from "./queryPersistence";

/** Garbage collection is off, because its timers would outlive the test. */
function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } });
}

const PRODUCTS_KEY = [PERSISTED_KEY_PREFIX, "products"];
const STATS_KEY = [PERSISTED_KEY_PREFIX, "categoryStats"];

let storage: KeyValueStorage;
let queryClient: QueryClient;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  queryClient = createQueryClient();
  queryClient.setQueryData(PRODUCTS_KEY, ["tent"]);
});

/** Saves `queryClient`, and returns a new client that is restored `elapsedMs` later. */
async function restartClient(elapsedMs = 0) {
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage) });
  jest.setSystemTime(Date.now() + elapsedMs);
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage),
  });
  return restoredClient;
}

it("restores the catalog after a year", async () => {
  const restoredClient = await restartClient(365 * MS_PER_DAY);

  expect(restoredClient.getQueryData(PRODUCTS_KEY)).toEqual(["tent"]);
});

it("restores the data of a query whose refetch failed, without the error", async () => {
  await queryClient.prefetchQuery({
    queryKey: PRODUCTS_KEY,
    queryFn: () => Promise.reject(new Error("Network Error")),
  });

  const restoredClient = await restartClient();

  expect(restoredClient.getQueryState(PRODUCTS_KEY)).toMatchObject({ data: ["tent"], error: null });
});

it("does not store a search", async () => {
  queryClient.setQueryData(["catalogSearch", "bidet"], []);

  await restartClient();

  expect(await storage.getItem("queryCache")).not.toContain("bidet");
});

it("does not store a paused mutation", async () => {
  queryClient
    .getMutationCache()
    .build(queryClient, {}, { isPaused: true, variables: "alex@example.com" });

  await restartClient();

  expect(await storage.getItem("queryCache")).not.toContain("alex@example.com");
});

it("does not write unchanged data again", async () => {
  const options = { queryClient, ...createPersistOptions(storage) };
  await persistQueryClientSave(options);
  jest.advanceTimersByTime(1000);
  const setItem = jest.spyOn(storage, "setItem");

  await persistQueryClientSave(options);

  expect(setItem).not.toHaveBeenCalled();
});

it("omits only the query that exceeds the size limit", async () => {
  queryClient.setQueryData(PRODUCTS_KEY, "x".repeat(1_000_000));
  queryClient.setQueryData(STATS_KEY, ["shelter"]);

  const restoredClient = await restartClient();

  expect(restoredClient.getQueriesData({})).toEqual([[STATS_KEY, ["shelter"]]]);
});
