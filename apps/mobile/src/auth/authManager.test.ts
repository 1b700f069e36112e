import { buildGearItem } from "@tareline/core/test";
import { installMemoryApi, SESSION, throwErrorResponse } from "@test/memoryApi";
import { createTestServices } from "@test/testServices";
import { selectGearItems } from "@/gear/gearSelectors";
import { loadLocalCopy } from "@/store/persistence/loadLocalCopy";
import { saveRecords } from "@/store/recordActions";
import { createAuthManager } from "./authManager";

const OTHER_SESSION = {
  token: "other-token",
  user: { id: "other-user", email: "sam@example.com" },
};

const syncedItem = buildGearItem({ product: "Synced" });
const unsyncedItem = buildGearItem({ product: "Unsynced" });

/** Signs in to an account that has one synced and one unsynced item. */
async function setUpAccount() {
  const memoryApi = installMemoryApi([syncedItem]);
  const services = createTestServices();
  const authManager = createAuthManager(services);
  const account = await signIn(authManager, SESSION);
  await account.syncEngine.syncRecords();
  account.store.dispatch(saveRecords([unsyncedItem]));
  await account.persistor.flushChanges();
  return { memoryApi, services, authManager, account };
}

async function signIn(authManager, session) {
  await authManager.signIn(session);
  return authManager.getState().account;
}

async function expireSession({ memoryApi, account }) {
  memoryApi.routes["POST /sync"] = () => throwErrorResponse("unauthorized");
  await account.syncEngine.syncRecords();
}

/** Adds an item while storage writes fail. Returns the spy that makes them fail. */
function addUnstoredItem({ services, account }) {
  const multiSet = jest.spyOn(services.keyValueStorage, "multiSet");
  multiSet.mockRejectedValue(new Error("Disk full"));
  account.store.dispatch(saveRecords([buildGearItem({ product: "Unstored" })]));
  return multiSet;
}

function listProducts(account) {
  return selectGearItems(account.store.getState()).map((item) => item.product);
}

describe("restoreSession", () => {
  it("opens the local copy without a connection", async () => {
    const { memoryApi, services } = await setUpAccount();
    memoryApi.isReachable = false;
    const restartedManager = createAuthManager(services);

    await restartedManager.restoreSession();

    expect(listProducts(restartedManager.getState().account)).toEqual(["Synced", "Unsynced"]);
  });

  it("treats an unreadable session as signed out", async () => {
    const services = createTestServices();
    await services.tokenStorage.writeValue("{");
    const authManager = createAuthManager(services);

    await authManager.restoreSession();

    expect(authManager.getState().status).toBe("signedOut");
  });
});

describe("after a refused token", () => {
  it("the same user's sign-in sends the whole local copy again", async () => {
    const context = await setUpAccount();
    await expireSession(context);
    const restoredApi = installMemoryApi();

    const account = await signIn(context.authManager, SESSION);
    await account.syncEngine.syncRecords();

    expect(restoredApi.listRecords("gearItem")).toMatchObject([
      { product: "Synced" },
      { product: "Unsynced" },
    ]);
  });

  it("the same user's sign-in recovers an edit whose storage write failed", async () => {
    const context = await setUpAccount();
    const multiSet = addUnstoredItem(context);
    await expireSession(context);
    await context.account.persistor.flushChanges();
    multiSet.mockRestore();

    const account = await signIn(context.authManager, SESSION);

    expect(listProducts(account)).toContain("Unstored");
  });

  it("another user sees none of the first user's records", async () => {
    const context = await setUpAccount();
    await expireSession(context);

    const account = await signIn(context.authManager, OTHER_SESSION);

    expect(listProducts(account)).toEqual([]);
  });

  it("another user uploads none of the first user's records", async () => {
    const context = await setUpAccount();
    await expireSession(context);
    const otherUserApi = installMemoryApi();

    const account = await signIn(context.authManager, OTHER_SESSION);
    await account.syncEngine.syncRecords();

    expect(otherUserApi.listRecords("gearItem")).toEqual([]);
  });

  it("another user's sign-in leaves only the first user's unsynced records", async () => {
    const context = await setUpAccount();
    await expireSession(context);

    await context.authManager.signOut(await signIn(context.authManager, OTHER_SESSION));

    expect(listProducts(await signIn(context.authManager, SESSION))).toEqual(["Unsynced"]);
  });

  it("a late refusal of that token leaves the next session open", async () => {
    const context = await setUpAccount();
    await expireSession(context);
    const account = await signIn(context.authManager, SESSION);

    await expireSession(context);

    expect(context.authManager.getState().account).toBe(account);
  });
});

describe("signOut", () => {
  it("revokes the token", async () => {
    const { memoryApi, authManager, account } = await setUpAccount();
    memoryApi.routes["DELETE /auth/session"] = jest.fn();

    await authManager.signOut(account);

    expect(memoryApi.routes["DELETE /auth/session"]).toHaveBeenCalledTimes(1);
  });

  it("keeps only the unsynced records", async () => {
    const { authManager, account } = await setUpAccount();

    await authManager.signOut(account);

    expect(listProducts(await signIn(authManager, SESSION))).toEqual(["Unsynced"]);
  });

  it("keeps an edit whose storage write failed", async () => {
    const context = await setUpAccount();
    const multiSet = addUnstoredItem(context);

    await context.authManager.signOut(context.account);
    multiSet.mockRestore();

    expect(listProducts(await signIn(context.authManager, SESSION))).toContain("Unstored");
  });

  it("revokes a token that cannot be removed from the device", async () => {
    const { memoryApi, services, authManager, account } = await setUpAccount();
    memoryApi.routes["DELETE /auth/session"] = jest.fn();
    jest.spyOn(services.tokenStorage, "removeValue").mockRejectedValue(new Error("Locked"));

    await authManager.signOut(account);

    expect(memoryApi.routes["DELETE /auth/session"]).toHaveBeenCalledTimes(1);
  });

  it("of an earlier session leaves the records of the current one stored", async () => {
    const context = await setUpAccount();
    await expireSession(context);
    installMemoryApi();
    const account = await signIn(context.authManager, SESSION);
    await account.syncEngine.syncRecords();
    await account.persistor.flushChanges();

    await context.authManager.signOut(context.account);

    const { records } = await loadLocalCopy(context.services.keyValueStorage, SESSION.user.id);
    expect(records.gearItem.size).toBe(2);
  });
});

describe("deleteAccount", () => {
  it("reports no expired session when a concurrent sync is refused first", async () => {
    const context = await setUpAccount();
    context.memoryApi.routes["DELETE /account"] = () => expireSession(context);

    await context.authManager.deleteAccount(context.account);

    expect(context.authManager.getState().reason).toBe("accountDeleted");
  });

  it("discards an edit whose storage write failed", async () => {
    const context = await setUpAccount();
    const multiSet = addUnstoredItem(context);

    await context.authManager.deleteAccount(context.account);
    multiSet.mockRestore();

    expect(listProducts(await signIn(context.authManager, SESSION))).toEqual([]);
  });

  it("removes the local copy", async () => {
    const { services, authManager, account } = await setUpAccount();

    await authManager.deleteAccount(account);

    expect(await services.keyValueStorage.getAllKeys()).toEqual(["formatVersion"]);
  });

  it("keeps the session when the server is unreachable", async () => {
    const { memoryApi, authManager, account } = await setUpAccount();
    memoryApi.isReachable = false;

    await expect(authManager.deleteAccount(account)).rejects.toMatchObject({ code: "unreachable" });

    expect(authManager.getState().status).toBe("signedIn");
  });
});
