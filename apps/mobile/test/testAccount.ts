import { openAccount } from "@/sync/account";
import { installMemoryApi, SESSION } from "./memoryApi";
import { createTestServices } from "./testServices";

/** Opens an account, without any screen, that has pulled `records` from the in-memory API. */
export async function openTestAccount(records = [], serviceOverrides = {}) {
  const memoryApi = installMemoryApi(records);
  const services = createTestServices(serviceOverrides);
  const account = await openAccount(services, SESSION, jest.fn());
  await account.syncEngine.syncRecords();
  await account.persistor.flushChanges();

  /** Opens the account again from storage, as after a restart of the app. */
  async function restartAccount() {
    await account.persistor.stopPersisting();
    return openAccount(services, SESSION, jest.fn());
  }

  return { ...account, memoryApi, services, restartAccount };
}

/** Returns the store's version of `record`, even if it is a tombstone. */
export function getLocalRecord(store, record) {
  return store.getState().localCopy.records[record.type].get(record.id);
}
