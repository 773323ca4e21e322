import { ApiError } from '../domain/ApiError';

/** Returns a promise that follows `promise`, or rejects with TIMEOUT after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new ApiError('TIMEOUT', `no result within timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timeoutId));
  });
}
