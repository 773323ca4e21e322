import { Router } from 'express';
import * as healthController from '../controllers/health.controller.js';

/** Returns the routes under `/health`. */
export function createHealthRouter() {
  return Router()
    .get('/live', healthController.getLiveness)
    .get('/ready', healthController.getReadiness);
}
