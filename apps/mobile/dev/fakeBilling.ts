import { MS_PER_DAY } from "@tareline/core";
import type { Session } from "@/api/schema.generated";
import type { Billing, BillingOffer, Services, StorePurchase } from "@/services/types";

/** `fail` rejects `purchase` and `restore`; `unreachable` rejects every call. */
export const FAKE_BILLING_MODES = ["succeed", "cancel", "fail", "unreachable", "noOffers"] as const;
type FakeBillingMode = (typeof FAKE_BILLING_MODES)[number];

export interface FakeBilling extends Billing {
  setMode(mode: FakeBillingMode): void;
  /** Delays every later call by `delayMs`. */
  setDelay(delayMs: number): void;
  /** Ends the signed-in user's subscription. The app reads that at its next entitlement check. */
  expireSubscription(): Promise<void>;
}

const OFFERS: BillingOffer[] = [
  { id: "pro-yearly", period: "year", displayPrice: "$19.99" },
  { id: "pro-monthly", period: "month", displayPrice: "$2.99" },
];

const PERIOD_DAY_COUNTS = { year: 365, month: 30 };

/** A store that issues the receipts which the development server's fake verifier accepts. */
export function createFakeBilling({
  keyValueStorage,
  tokenStorage,
}: Pick<Services, "keyValueStorage" | "tokenStorage">): FakeBilling {
  let mode: FakeBillingMode = "succeed";
  let delayMs = 0;

  /** The fake verifier accepts a receipt from any user, so receipts are stored by user id. */
  async function getReceiptKey(): Promise<string> {
    const session: Session | null = JSON.parse((await tokenStorage.readValue()) ?? "null");
    return `fake-billing/${session?.user.id}`;
  }

  async function readPurchase(receiptKey: string): Promise<StorePurchase | null> {
    const receipt = await keyValueStorage.getItem(receiptKey);
    return receipt === null ? null : { receipt };
  }

  async function writePurchase(receiptKey: string, dayCount: number): Promise<StorePurchase> {
    const receipt = `fake-receipt:${Date.now() + dayCount * MS_PER_DAY}`;
    await keyValueStorage.setItem(receiptKey, receipt);
    return { receipt };
  }

  /** Runs `operation` after the delay, for the user who was signed in when the call began. */
  async function simulateCall<Result>(
    operation: (receiptKey: string) => Promise<Result>,
  ): Promise<Result> {
    const receiptKey = await getReceiptKey();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    rejectInMode("unreachable");
    return operation(receiptKey);
  }

  function rejectInMode(failureMode: FakeBillingMode): void {
    if (mode === failureMode) throw new Error(`The fake billing mode is "${mode}"`);
  }

  return {
    getOffers: () => simulateCall(async () => (mode === "noOffers" ? [] : OFFERS)),
    getEntitlement: () => simulateCall(readPurchase),
    purchase: (offerId) =>
      simulateCall(async (receiptKey) => {
        rejectInMode("fail");
        const offer = OFFERS.find(({ id }) => id === offerId);
        if (!offer) throw new Error(`offerId "${offerId}" is not an offer of the fake store`);
        return mode === "cancel"
          ? null
          : writePurchase(receiptKey, PERIOD_DAY_COUNTS[offer.period]);
      }),
    restore: () =>
      simulateCall(async (receiptKey) => {
        rejectInMode("fail");
        return readPurchase(receiptKey);
      }),
    setMode(nextMode) {
      mode = nextMode;
    },
    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },
    async expireSubscription() {
      await writePurchase(await getReceiptKey(), -1);
    },
  };
}
