import { Router } from 'express';
import * as usersController from '../controllers/users.controller.js';

/** Returns the routes under `/users`. */
export function createUsersRouter({ limitSignUps }) {
  return Router().post('/', limitSignUps, usersController.signUp);
}

/** Returns the routes under `/me`. */
export function createProfileRouter() {
  return Router()
    .get('/', usersController.getProfile)
    .patch('/', usersController.updateProfile)
    .delete('/', usersController.deleteProfile)
    .put('/entitlement', usersController.updateEntitlement);
}
