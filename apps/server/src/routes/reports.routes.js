import { Router } from 'express';
import * as reportsController from '../controllers/reports.controller.js';

/** Returns the routes under `/reports`. */
export function createReportsRouter({ limitReports }) {
  return Router().post('/', limitReports, reportsController.createReport);
}
