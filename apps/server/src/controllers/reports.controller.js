import * as reportsService from '../services/reports.service.js';

/** Handles `POST /reports`. */
export async function createReport(request, response) {
  const reportId = await reportsService.createReport(request.context, request.body);
  request.log.warn({ reportId, kind: request.body.kind }, 'report received');
  response.status(204).end();
}
