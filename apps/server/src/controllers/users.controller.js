import * as usersService from '../services/users.service.js';

/** Handles `POST /users`. */
export async function signUp(request, response) {
  response.status(201).json(await usersService.createUser(request.context));
}

/** Handles `GET /me`. */
export async function getProfile(request, response) {
  response.json(await usersService.getProfile(request.context));
}

/** Handles `PATCH /me`. */
export async function updateProfile(request, response) {
  response.json(await usersService.updateProfile(request.context, request.body));
}

/** Handles `DELETE /me`. */
export async function deleteProfile(request, response) {
  await usersService.deleteProfile(request.context);
  response.status(204).end();
}

/** Handles `PUT /me/entitlement`. */
export async function updateEntitlement(request, response) {
  response.json(await usersService.updateEntitlement(request.context, request.body.receipt));
}
