import * as groupsService from '../services/groups.service.js';
import * as membershipsService from '../services/memberships.service.js';

/** Handles `GET /groups`. */
export async function listGroups(request, response) {
  response.json({ groups: await groupsService.listGroups(request.context) });
}

/** Handles `POST /groups`. */
export async function createGroup(request, response) {
  response.json(await groupsService.createGroup(request.context, request.body));
}

/** Handles `GET /groups/:groupId`. */
export async function getGroup(request, response) {
  response.json(await groupsService.getGroup(request.context, request.params.groupId));
}

/** Handles `PATCH /groups/:groupId`. */
export async function renameGroup(request, response) {
  const { groupId } = request.params;
  response.json(await groupsService.renameGroup(request.context, groupId, request.body.name));
}

/** Handles `DELETE /groups/:groupId`. */
export async function deleteGroup(request, response) {
  await groupsService.deleteGroup(request.context, request.params.groupId);
  response.status(204).end();
}

/** Handles `POST /groups/:groupId/code`. */
export async function regenerateGroupCode(request, response) {
  response.json(await groupsService.regenerateGroupCode(request.context, request.params.groupId));
}

/** Handles `POST /memberships`. */
export async function joinGroup(request, response) {
  response.json(await membershipsService.joinGroup(request.context, request.body.code));
}

/** Handles `DELETE /groups/:groupId/membership`. */
export async function leaveGroup(request, response) {
  await membershipsService.leaveGroup(request.context, request.params.groupId);
  response.status(204).end();
}

/** Handles `DELETE /groups/:groupId/members/:userId`. */
export async function removeMember(request, response) {
  const { groupId, userId } = request.params;
  await membershipsService.removeMember(request.context, groupId, userId);
  response.status(204).end();
}
