import * as coachService from '../services/coach.service.js';

/** Handles `POST /coach`. */
export async function askCoach(request, response) {
  const message = { ...request.body, photo: request.file?.buffer ?? request.body.photo };
  response.json(await coachService.askCoach(request.context, message));
}
