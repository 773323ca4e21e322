import { Router } from 'express';
import * as groupsController from '../controllers/groups.controller.js';
import * as weeklyController from '../controllers/weekly.controller.js';

/** Returns the routes under `/groups`. */
export function createGroupsRouter() {
  return Router()
    .get('/', groupsController.listGroups)
    .post('/', groupsController.createGroup)
    .get('/:groupId', groupsController.getGroup)
    .patch('/:groupId', groupsController.renameGroup)
    .delete('/:groupId', groupsController.deleteGroup)
    .get('/:groupId/leaderboard', weeklyController.getLeaderboard)
    .post('/:groupId/code', groupsController.regenerateGroupCode)
    .delete('/:groupId/membership', groupsController.leaveGroup)
    .delete('/:groupId/members/:userId', groupsController.removeMember);
}

/** Returns the routes under `/memberships`. */
export function createMembershipsRouter({ limitJoinsByUser, limitJoinsByIp }) {
  return Router().post('/', limitJoinsByUser, limitJoinsByIp, groupsController.joinGroup);
}
