/** Checks store receipts. An implementation must confirm that the purchase belongs to `userId`. */
export interface PurchaseVerifier {
  /** Returns the end of the paid period, which may have passed, or null if `receipt` is invalid. */
  verifyReceipt(receipt: string, userId: string): Promise<{ expiresAt: Date } | null>;
}
