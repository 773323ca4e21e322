import * as weeklyService from '../services/weekly.service.js';

/** Handles `POST /weekly-attempts`. */
export async function submitWeekly(request, response) {
  response.json(await weeklyService.submitAttempt(request.context, request.body));
}

/** Handles `GET /groups/:groupId/leaderboard`. */
export async function getLeaderboard(request, response) {
  const { groupId } = request.params;
  response.json(await weeklyService.getLeaderboard(request.context, groupId, request.query.week));
}
