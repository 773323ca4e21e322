import { Router } from 'express';
import * as weeklyController from '../controllers/weekly.controller.js';

/** Returns the routes under `/weekly-attempts`. */
export function createWeeklyAttemptsRouter() {
  return Router().post('/', weeklyController.submitWeekly);
}
