import { randomUUID } from "node:crypto";
import { createMemoryStorage } from "@test/memoryStorage";
import axios, { AxiosError } from "axios";
import { saveRecords } from "@/store/recordActions";
import { openAccount } from "@/sync/account";

const sendRequest = axios.getAdapter("http");

/** Replacements for the transport of `POST /sync`, for `syncRecords`. */
export const PUSH_FAULTS = {
  async lostResponse(request) {
    await sendRequest(request);
    throw new AxiosError("Network Error");
  },
  async serverError(request) {
    const data = { error: { code: "internal_error", message: "Internal server error" } };
    throw new AxiosError("Status 500", undefined, request, undefined, { status: 500, data });
  },
};

/** Returns a push transport that runs `callback` while the response is on its way. */
export function interruptPush(callback) {
  return async (request) => {
    const response = await sendRequest(request);
    callback();
    return response;
  };
}

/** Runs the app's real store, persistence and sync engine, with in-memory storage and no screens. */
export async function startDevice(apiUrl, session, clockErrorMs) {
  const dependencies = {
    apiUrl,
    keyValueStorage: createMemoryStorage(),
    crashReporter: {
      reportError(error) {
        throw error;
      },
    },
    getTimeMs: () => Date.now() + clockErrorMs,
    generateId: randomUUID,
  };
  let account = await openAccount(dependencies, session, () => {});

  const device = {
    getState: () => account.store.getState(),
    dispatch: (action) => account.store.dispatch(action),
    saveRecords: (...drafts) => account.store.dispatch(saveRecords(drafts)),
    syncRecords(sendPush = sendRequest) {
      account.api.defaults.adapter = (request) =>
        request.method === "post" ? sendPush(request) : sendRequest(request);
      return account.syncEngine.syncRecords();
    },
    async restartApp() {
      await account.persistor.stopPersisting();
      account = await openAccount(dependencies, session, () => {});
    },
  };
  await device.syncRecords();
  return device;
}

/** Syncs twice over, so that every device pulls after every other has pushed. */
export async function syncDevices(...devices) {
  for (const device of [...devices, ...devices]) await device.syncRecords();
}
