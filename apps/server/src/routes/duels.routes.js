import { Router } from 'express';
import * as duelsController from '../controllers/duels.controller.js';

/** Returns the routes under `/duels`. */
export function createDuelsRouter() {
  return Router()
    .get('/', duelsController.listDuels)
    .post('/', duelsController.createDuel)
    .get('/:duelId', duelsController.getDuel)
    .post('/:duelId/accept', duelsController.acceptDuel);
}

/** Returns the routes under `/opponents`. */
export function createOpponentsRouter() {
  return Router().get('/', duelsController.listOpponents);
}
