import { json, Router } from "express";
import type { Dependencies } from "../dependencies";
import { HttpError } from "../lib/httpError";
import { getUserId } from "../middleware/authentication";
import { receiptRequestSchema } from "../schemas/entitlement";
import { getEntitlement, saveSubscription } from "../services/entitlements";

export function createEntitlementRouter({ db, purchaseVerifier }: Dependencies): Router {
  const router = Router();

  router.get("/entitlement", async (_request, response) => {
    response.json(await getEntitlement(db, getUserId(response)));
  });

  router.post("/entitlement/receipts", json(), async (request, response) => {
    if (!purchaseVerifier) {
      throw new HttpError(403, "purchases_unavailable", "No purchase verifier is configured");
    }
    const { receipt } = receiptRequestSchema.parse(request.body);
    const userId = getUserId(response);
    const purchase = await purchaseVerifier.verifyReceipt(receipt, userId);
    if (!purchase) throw new HttpError(400, "invalid_receipt", "receipt failed verification");
    await saveSubscription(db, userId, purchase.expiresAt);
    response.json(await getEntitlement(db, userId));
  });

  return router;
}
