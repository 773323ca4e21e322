import { ApiError } from '../../../src/domain/ApiError';

/** Throws the error that the HTTP client would for this response. */
export function rejectRequest(status, code) {
  throw new ApiError(code, `rejected with status=${status} code=${code}`, status);
}
