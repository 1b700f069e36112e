import type { IdentityVerifier } from "../src/lib/identityVerifiers";
import type { Mailer } from "../src/lib/mailer";
import type { PurchaseVerifier } from "../src/lib/purchaseVerifier";

export const DEMO_EMAIL = "alex@example.com";

export const consoleMailer: Mailer = {
  async sendMail({ to, subject }) {
    console.log(`Mail to ${to}: ${subject}`);
  },
};

/** Accepts any ID token as that of the demo account. */
export const demoIdentityVerifier: IdentityVerifier = {
  async verifyIdToken() {
    return { subject: "demo", verifiedEmail: DEMO_EMAIL };
  },
};

/** Accepts receipts of the form `fake-receipt:<expiry in epoch milliseconds>`. */
export const fakePurchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const expiryMs = receipt.match(/^fake-receipt:(\d{1,13})$/)?.[1];
    return expiryMs ? { expiresAt: new Date(Number(expiryMs)) } : null;
  },
};
