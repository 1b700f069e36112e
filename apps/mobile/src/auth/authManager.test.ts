import { buildGearItem } from "@tareline/core/test";
import { installMemoryApi, SESSION, throwErrorResponse } from "@test/memoryApi";
import { createTestServices } from "@test/testServices";
import { selectGearItems } from "@/gear/gearSelectors";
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
});

describe("deleteAccount", () => {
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
