/**
 * @typedef {object} PurchaseVerifier
 * @property {(receipt: string) => Promise<{ expiresAt: Date } | null>} verifyReceipt Resolves with
 *   the subscription's expiry, or with null if the store does not recognise `receipt`.
 */

/**
 * The verifier of a deployment without a store adapter. It grants premium to nobody.
 * @type {PurchaseVerifier}
 */
export const rejectingPurchaseVerifier = { verifyReceipt: async () => null };
