import { ApiError } from '../lib/errors.js';
import { renderErrorPage } from '../lib/pages.js';

// Express, its middleware and the OpenAPI validator report client errors by status.
const ERROR_CODE_BY_STATUS = {
  400: 'INVALID_REQUEST',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  412: 'INVALID_REQUEST',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
  416: 'INVALID_REQUEST',
};

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  const code = ERROR_CODE_BY_STATUS[error.status];
  if (code) return new ApiError(code, error.message);
  return new ApiError('INTERNAL_ERROR', 'unexpected error; the log has it under X-Request-Id');
}

/** Rejects a request that no route has handled. */
export function rejectUnknownRoute(request) {
  throw new ApiError('NOT_FOUND', `no route for ${request.method} ${request.path}`);
}

/** Sends `error` as `{ code, message }`, or as a page if the client is a browser. */
export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message } = convertToApiError(error);
  // The request logger reads `locals.errorCode` and `err`.
  response.locals.errorCode = code;
  if (status >= 500) response.err = error;
  if (status === 401) response.set('WWW-Authenticate', 'Bearer');
  // express.static sets an asset's headers before it rejects a Range or an If-Match header.
  response.set('Cache-Control', 'no-store').removeHeader('Content-Type');

  const hasErrorPage = code === 'NOT_FOUND' || status >= 500;
  if (hasErrorPage && request.accepts(['json', 'html']) === 'html') {
    response.status(status).send(renderErrorPage(request, status));
  } else {
    response.status(status).json({ code, message });
  }
}
