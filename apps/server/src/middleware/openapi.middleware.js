import { fileURLToPath } from 'node:url';
import OpenApiValidator from 'express-openapi-validator';

/** Validates requests against openapi.yaml, and responses too if `VALIDATE_RESPONSES` is set. */
export function createOpenApiValidator(config) {
  return OpenApiValidator.middleware({
    apiSpec: fileURLToPath(new URL('../../openapi.yaml', import.meta.url)),
    validateRequests: true,
    validateResponses: config.VALIDATE_RESPONSES,
    // authenticateUser runs earlier, before any body is read.
    validateSecurity: false,
    // parseCoachForm replaces the built-in uploader, which answers a truncated form with 500.
    fileUploader: false,
  });
}
