import { ApiError } from '../lib/errors.js';
import { findUserByToken } from '../services/users.service.js';

/** Sets `request.context.user` from the bearer token. A database failure gives 503, never 401. */
export async function authenticateUser(request, response, next) {
  const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError('MISSING_TOKEN', 'the Authorization header has no bearer token');

  const user = await findUserByToken(request.context, token);
  if (!user) throw new ApiError('INVALID_TOKEN', 'the bearer token belongs to no user');

  request.context.user = user;
  next();
}
