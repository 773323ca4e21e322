import * as duelsService from '../services/duels.service.js';
import * as opponentsService from '../services/opponents.service.js';

/** Handles `GET /opponents`. */
export async function listOpponents(request, response) {
  response.json({ opponents: await opponentsService.listOpponents(request.context) });
}

/** Handles `GET /duels`. */
export async function listDuels(request, response) {
  response.json({ duels: await duelsService.listDuels(request.context) });
}

/** Handles `POST /duels`. */
export async function createDuel(request, response) {
  response.json(await duelsService.createDuel(request.context, request.body.opponentId));
}

/** Handles `GET /duels/:duelId`. */
export async function getDuel(request, response) {
  response.json(await duelsService.getDuel(request.context, request.params.duelId));
}

/** Handles `POST /duels/:duelId/accept`. */
export async function acceptDuel(request, response) {
  response.json(await duelsService.acceptDuel(request.context, request.params.duelId));
}
