import * as healthService from '../services/health.service.js';

/** Handles `GET /health/live`. */
export function getLiveness(request, response) {
  response.json({ status: 'ok' });
}

/** Handles `GET /health/ready`. */
export async function getReadiness(request, response) {
  await healthService.checkDatabase(request.context);
  response.json({ status: 'ok' });
}
