import { fetchEntitlement, postReceipt } from "@/api/entitlementApi";
import type { Entitlement } from "@/api/schema.generated";
import type { Billing, StorePurchase } from "@/services/types";
import { entitlementChecked } from "@/store/localCopySlice";
import type { AppThunk } from "@/store/store";
import { pushRequested } from "@/store/syncStatusSlice";
import type { Account } from "@/sync/account";
import { isProActive } from "./tier";

function saveEntitlement(entitlement: Entitlement): AppThunk {
  return (dispatch, getState) => {
    const previous = getState().localCopy.entitlement;
    // The response to a check that preceded a purchase can arrive after that of the purchase.
    if (previous && previous.checkedAt > entitlement.checkedAt) return;
    dispatch(entitlementChecked(entitlement));
    const wasPro = isProActive(previous, Date.parse(entitlement.checkedAt));
    if (wasPro !== entitlement.pro) dispatch(pushRequested());
  };
}

/** Sends `receipt` to the server for verification, and saves the resulting entitlement. */
export async function submitReceipt(
  { api, store }: Account,
  { receipt }: StorePurchase,
): Promise<Entitlement> {
  const entitlement = await postReceipt(api, { receipt });
  store.dispatch(saveEntitlement(entitlement));
  return entitlement;
}

/**
 * Reads the entitlement from the server, and submits the store's latest receipt, which may be a
 * renewal or a purchase that never reached the server. Neither step waits for the other, and one
 * that fails leaves the cached entitlement unchanged.
 */
export async function refreshEntitlement(account: Account, billing: Billing): Promise<void> {
  async function checkServer(): Promise<void> {
    account.store.dispatch(saveEntitlement(await fetchEntitlement(account.api)));
  }

  async function submitLatestReceipt(): Promise<void> {
    const purchase = await billing.getEntitlement();
    if (purchase) await submitReceipt(account, purchase);
  }

  await Promise.allSettled([checkServer(), submitLatestReceipt()]);
}
