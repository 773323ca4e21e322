import { randomUUID } from 'node:crypto';
import pinoHttp from 'pino-http';

/** Logs one line per request, without headers, body or IP address, and sets `X-Request-Id`. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    genReqId(request, response) {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, originalUrl }) => ({ id, method, url: originalUrl }),
      res: ({ statusCode, locals }) => ({ statusCode, errorCode: locals.errorCode }),
      err: pinoHttp.stdSerializers.err,
    },
  });
}
