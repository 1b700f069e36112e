import { hasErrorCode } from "@/api/apiClient";
import type { Billing, StorePurchase } from "@/services/types";
import type { Account } from "@/sync/account";
import { submitReceipt } from "./entitlement";

export type PurchaseResult =
  | { status: "activated" | "expired" | "receiptRejected" }
  | { status: "cancelled" | "purchaseFailed" | "nothingToRestore" | "restoreFailed" }
  | { status: "activationPending"; purchase: StorePurchase };

/**
 * Submits a purchase that the store accepted, and never rejects. The store retains a purchase whose
 * activation is pending, so `refreshEntitlement` submits it again, even after a restart.
 */
export async function activatePurchase(
  account: Account,
  purchase: StorePurchase,
): Promise<PurchaseResult> {
  try {
    const entitlement = await submitReceipt(account, purchase);
    return { status: entitlement.pro ? "activated" : "expired" };
  } catch (error) {
    if (hasErrorCode(error, "invalid_receipt")) return { status: "receiptRejected" };
    return { status: "activationPending", purchase };
  }
}

export async function purchaseOffer(
  account: Account,
  billing: Billing,
  offerId: string,
): Promise<PurchaseResult> {
  try {
    const purchase = await billing.purchase(offerId);
    return purchase ? activatePurchase(account, purchase) : { status: "cancelled" };
  } catch {
    return { status: "purchaseFailed" };
  }
}

export async function restorePurchase(account: Account, billing: Billing): Promise<PurchaseResult> {
  try {
    const purchase = await billing.restore();
    return purchase ? activatePurchase(account, purchase) : { status: "nothingToRestore" };
  } catch {
    return { status: "restoreFailed" };
  }
}
