import { fakePurchaseVerifier } from "../../api/dev/fakes";
import { throwErrorResponse } from "./memoryApi";

/** Returns entitlement routes for the in-memory API that accept the fake `Billing`'s receipts. */
export function createEntitlementRoutes() {
  let expiresAt = null;

  function getEntitlement() {
    return {
      pro: expiresAt !== null && expiresAt > new Date(),
      expiresAt: expiresAt?.toISOString() ?? null,
      checkedAt: new Date().toISOString(),
    };
  }

  return {
    "GET /entitlement": getEntitlement,
    "POST /entitlement/receipts": async ({ body }) => {
      const purchase = await fakePurchaseVerifier.verifyReceipt(body.receipt);
      expiresAt = purchase?.expiresAt ?? throwErrorResponse("invalid_receipt");
      return getEntitlement();
    },
  };
}
