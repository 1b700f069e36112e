import { describe, expect } from "vitest";
import { grantEntitlement } from "../src/services/entitlements";
import { it } from "./support/fixtures";

const ACTIVE_RECEIPT = `fake-receipt:${Date.UTC(2100, 0)}`;
const EXPIRED_RECEIPT = "fake-receipt:0";

function postReceipt(client, receipt) {
  return client.post("/entitlement/receipts").send({ receipt });
}

describe("GET /entitlement", () => {
  it("reports the free tier for a new account", async ({ client }) => {
    const response = await client.get("/entitlement");

    expect(response.body).toMatchObject({ pro: false, expiresAt: null });
  });

  it("reports Pro after an operator's grant", async ({ db, client }) => {
    await grantEntitlement(db, client.user.email.toUpperCase());

    const response = await client.get("/entitlement");

    expect(response.body).toMatchObject({ pro: true, expiresAt: null });
  });
});

describe("POST /entitlement/receipts", () => {
  it("activates Pro for a verified receipt", async ({ client }) => {
    const response = await postReceipt(client, ACTIVE_RECEIPT);

    expect(response.body).toMatchObject({ pro: true, expiresAt: "2100-01-01T00:00:00.000Z" });
  });

  it("ends Pro when the store reports a lapsed subscription", async ({ client }) => {
    await postReceipt(client, ACTIVE_RECEIPT);

    const response = await postReceipt(client, EXPIRED_RECEIPT);

    expect(response.body.pro).toBe(false);
  });

  it("keeps an operator's grant when a subscription lapses", async ({ db, client }) => {
    await grantEntitlement(db, client.user.email);

    const response = await postReceipt(client, EXPIRED_RECEIPT);

    expect(response.body.pro).toBe(true);
  });

  it("rejects a receipt that fails verification", async ({ client }) => {
    const response = await postReceipt(client, "forged");

    expect(response.body.error.code).toBe("invalid_receipt");
  });
});
