import { getIsoWeek, getPreviousWeek, getWeekStartMs } from '@redstake/content';
import { generateToken, hashToken } from '../src/lib/identifiers.js';
import { MINUTE_MS } from '../src/lib/time.js';
import { createGroup } from '../src/services/groups.service.js';
import { joinGroup } from '../src/services/memberships.service.js';
import { submitAttempt } from '../src/services/weekly.service.js';
import { buildAttempt } from './sampleAttempts.js';

const SAMPLE_GROUP = { id: '00000000-0000-4000-8000-000000000100', name: 'Sample Flight' };
const SAMPLE_JOIN_CODE = 'K7M4XP';
const FINISH_INTERVAL_MS = 557 * MINUTE_MS;

// The first member is the owner. Scores are this week's and last week's; null means not played.
const SAMPLE_MEMBERS = [
  { displayName: 'Sample Anna', scores: [9, 8] },
  { displayName: 'Sample Ben', scores: [7, 10] },
  { displayName: 'Sample Chloé', scores: [10, 7] },
  { displayName: 'Sample Daan', scores: [7, null] },
  { displayName: 'Sample Emi', scores: [5, 9] },
  { displayName: 'Sample Finn', scores: [null, 6] },
];

async function seedUser({ database, clock }, displayName, memberIndex) {
  const id = `00000000-0000-4000-8000-${String(memberIndex).padStart(12, '0')}`;
  await database.query(
    `INSERT INTO users (id, token_hash, display_name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING`,
    [id, hashToken(generateToken()), displayName, new Date(clock.getNowMs())],
  );
  return { id, displayName };
}

async function seedGroup(context) {
  const { id } = await createGroup(context, SAMPLE_GROUP);
  await context.database.query('UPDATE groups SET code = $2 WHERE id = $1', [id, SAMPLE_JOIN_CODE]);
}

async function seedAttempts(context, scores, memberIndex) {
  const currentWeek = getIsoWeek(context.clock.getNowMs());
  for (const [weekIndex, week] of [currentWeek, getPreviousWeek(currentWeek)].entries()) {
    const score = scores[weekIndex];
    const finishedAtMs = getWeekStartMs(week) + (memberIndex + 1) * FINISH_INTERVAL_MS;
    if (score !== null) await submitAttempt(context, buildAttempt({ week, score, finishedAtMs }));
  }
}

/** Creates the sample group with scores for this week and last. Idempotent. */
export async function seedSampleGroup(context) {
  for (const [memberIndex, { displayName, scores }] of SAMPLE_MEMBERS.entries()) {
    const memberContext = { ...context, user: await seedUser(context, displayName, memberIndex) };
    if (memberIndex === 0) await seedGroup(memberContext);
    else await joinGroup(memberContext, SAMPLE_JOIN_CODE);
    await seedAttempts(memberContext, scores, memberIndex);
  }
  return { name: SAMPLE_GROUP.name, code: SAMPLE_JOIN_CODE };
}
