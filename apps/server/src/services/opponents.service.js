import { getIsoWeek } from '@redstake/content';

// Sorting here makes the order independent of the database's collation.
const collator = new Intl.Collator('en');

/** Returns everyone who shares a group with the caller, with this week's score and duel. */
export async function listOpponents({ database, clock, user }) {
  const opponents = await database.query(
    `WITH shared AS (
       SELECT other.user_id, json_agg(groups.name ORDER BY groups.name) AS group_names
       FROM memberships own
       JOIN groups ON groups.id = own.group_id
       JOIN memberships other ON other.group_id = own.group_id AND other.user_id <> $1
       WHERE own.user_id = $1
       GROUP BY other.user_id
     ), own_duels AS (
       SELECT id, CASE WHEN challenger_id = $1 THEN opponent_id ELSE challenger_id END AS user_id
       FROM duels WHERE week = $2 AND $1 IN (challenger_id, opponent_id)
     )
     SELECT shared.user_id AS "userId",
       (SELECT display_name FROM users WHERE users.id = shared.user_id) AS "displayName",
       shared.group_names AS "groupNames", attempt.score, own_duels.id AS "duelId"
     FROM shared
     LEFT JOIN weekly_attempts attempt ON attempt.user_id = shared.user_id AND attempt.week = $2
     LEFT JOIN own_duels ON own_duels.user_id = shared.user_id`,
    [user.id, getIsoWeek(clock.getNowMs())],
  );
  return opponents.sort((first, second) => collator.compare(first.displayName, second.displayName));
}
