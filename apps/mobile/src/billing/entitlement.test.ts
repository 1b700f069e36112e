import { createEntitlementRoutes } from "@test/entitlementRoutes";
import { SESSION, throwErrorResponse } from "@test/memoryApi";
import { openTestAccount } from "@test/testAccount";
import { refreshEntitlement } from "./entitlement";
import { purchaseOffer, restorePurchase } from "./purchases";

async function openFreeAccount() {
  const account = await openTestAccount();
  Object.assign(account.memoryApi.routes, createEntitlementRoutes());
  await account.services.tokenStorage.writeValue(JSON.stringify(SESSION));
  return { account, billing: account.services.billing, memoryApi: account.memoryApi };
}

async function openProAccount() {
  const context = await openFreeAccount();
  await purchaseOffer(context.account, context.billing, "pro-yearly");
  return context;
}

function getEntitlement({ store }) {
  return store.getState().localCopy.entitlement;
}

describe("refreshEntitlement", () => {
  it("checks the server when the store fails", async () => {
    const { account, billing } = await openFreeAccount();
    billing.setMode("unreachable");

    await refreshEntitlement(account, billing);

    expect(getEntitlement(account)).toMatchObject({ pro: false });
  });

  it("checks the server when the store never responds", async () => {
    const { account } = await openFreeAccount();

    refreshEntitlement(account, { getEntitlement: () => new Promise(() => undefined) });
    await new Promise((resolve) => account.store.subscribe(resolve));

    expect(getEntitlement(account)).toMatchObject({ pro: false });
  });

  it("keeps the cached entitlement after an offline restart", async () => {
    const { account, billing, memoryApi } = await openProAccount();
    memoryApi.isReachable = false;
    const restartedAccount = await account.restartAccount();

    await refreshEntitlement(restartedAccount, billing);

    expect(getEntitlement(restartedAccount).pro).toBe(true);
  });

  it("activates a pending purchase after a restart", async () => {
    const { account, billing, memoryApi } = await openFreeAccount();
    memoryApi.isReachable = false;
    await purchaseOffer(account, billing, "pro-yearly");
    memoryApi.isReachable = true;
    const restartedAccount = await account.restartAccount();

    await refreshEntitlement(restartedAccount, billing);

    expect(getEntitlement(restartedAccount).pro).toBe(true);
  });

  it("downgrades an expired subscription", async () => {
    const { account, billing } = await openProAccount();
    await billing.expireSubscription();

    await refreshEntitlement(account, billing);

    expect(getEntitlement(account).pro).toBe(false);
  });

  it("ignores a response that predates the cached entitlement", async () => {
    const { account, billing, memoryApi } = await openProAccount();
    const checkedAt = "2020-01-01T00:00:00.000Z";
    memoryApi.routes["GET /entitlement"] = () => ({ pro: false, expiresAt: null, checkedAt });
    billing.setMode("unreachable");

    await refreshEntitlement(account, billing);

    expect(getEntitlement(account).pro).toBe(true);
  });

  it("requests one push per tier change", async () => {
    const { account, billing } = await openFreeAccount();
    await billing.purchase("pro-yearly");

    await refreshEntitlement(account, billing);
    await refreshEntitlement(account, billing);

    expect(account.store.getState().syncStatus.pushRequestCount).toBe(1);
  });
});

describe("purchases", () => {
  it("reports a receipt that the server rejects", async () => {
    const { account, billing, memoryApi } = await openFreeAccount();
    memoryApi.routes["POST /entitlement/receipts"] = () => throwErrorResponse("invalid_receipt");

    expect(await purchaseOffer(account, billing, "pro-yearly")).toEqual({
      status: "receiptRejected",
    });
  });

  it("reports a restored subscription that has expired", async () => {
    const { account, billing } = await openFreeAccount();
    await billing.expireSubscription();

    expect(await restorePurchase(account, billing)).toEqual({ status: "expired" });
  });

  it("does not restore another user's fake purchase", async () => {
    const { account, billing } = await openProAccount();
    await account.services.tokenStorage.writeValue(JSON.stringify({ user: { id: "other-user" } }));

    expect(await restorePurchase(account, billing)).toEqual({ status: "nothingToRestore" });
  });
});
