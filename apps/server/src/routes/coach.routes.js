import { Router } from 'express';
import * as coachController from '../controllers/coach.controller.js';

/** Returns the routes under `/coach`. */
export function createCoachRouter() {
  return Router().post('/', coachController.askCoach);
}
