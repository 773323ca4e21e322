const RECEIPT_PATTERN = /^dev-receipt:(?:monthly|quarterly|yearly):(.+)$/;

/**
 * Accepts the receipts of the app's fake Billing: `dev-receipt:<plan>:<expiresAt in ISO 8601>`.
 * @type {import('../../src/lib/purchaseVerifier.js').PurchaseVerifier}
 */
export const fakePurchaseVerifier = {
  async verifyReceipt(receipt) {
    const expiresAtMs = Date.parse(receipt.match(RECEIPT_PATTERN)?.[1]);
    return Number.isNaN(expiresAtMs) ? null : { expiresAt: new Date(expiresAtMs) };
  },
};
