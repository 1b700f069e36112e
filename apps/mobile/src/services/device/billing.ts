import type { Billing } from "../types";

/** Store billing is not wired, so a release sells nothing. See docs/deployment.md. */
export const billing: Billing = {
  getOffers: async () => [],
  purchase: async (offerId) => {
    throw new Error(`offerId "${offerId}" is not an offer of this store`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
