/**
 * @typedef {import('../services/api/schema').components['schemas']['ErrorCode']
 *   | 'OFFLINE' | 'NETWORK_ERROR' | 'TIMEOUT' | 'IDENTITY_STORAGE_FAILED'
 *   | 'PREMIUM_NOT_CONFIRMED' | 'JOIN_CODE_MALFORMED'} ApiErrorCode
 */

/** A failed API operation. `status` is null unless the Redstake server itself rejected it. */
export class ApiError extends Error {
  /** @param {ApiErrorCode} code */
  constructor(code, message, status = null) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }
}
