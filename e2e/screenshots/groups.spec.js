import { SERVER_URL } from '../support/addresses.js';
import { createSamplePlayer } from '../support/samplePlayers.js';
import { test } from '../support/screenshotTest.js';

const OWN_NAME = 'Sample Golfer';
const OWN_SCORE = 9;
const SCORES_BY_NAME = {
  'Player A': 10,
  'Player B': 9,
  'Player C': 7,
  'Longest Name Allowed': null,
};
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** Fills a group with sample players, and joins it in `app`, which must be on the Groups screen. */
async function joinSampleGroup(app, groupName = 'Saturday Flight') {
  const players = await Promise.all(Object.keys(SCORES_BY_NAME).map(createSamplePlayer));
  const group = await players[0].createGroup(groupName);
  for (const [index, score] of Object.values(SCORES_BY_NAME).entries()) {
    await players[index].joinGroup(group.code);
    if (score !== null) await players[index].submitScore(score);
  }
  await app.joinGroup({ displayName: OWN_NAME, code: group.code });
  return { group, players };
}

async function playWeeklyQuiz(app) {
  await app.pressButton('groups:weekly.play');
  await app.finishQuiz({ score: OWN_SCORE });
  await app.pressButton('common:actions.done');
}

const openScreen = (app, screen, params) => app.restart({ tab: 'Learn', screen, params });

test('groups and weekly quiz @main', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'Groups' });
  await capture('groups-empty');
  const { group, players } = await joinSampleGroup(app);
  await players[0].challengeMember(OWN_NAME);
  await openScreen(app, 'WeeklyQuiz');
  await capture('weekly-open');
  await playWeeklyQuiz(app);
  await capture('weekly-played');
  await openScreen(app, 'GroupDetail', { groupId: group.id });
  await capture('group-leaderboard');
});

test('members and menus', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'Groups' });
  await joinSampleGroup(app, 'The Longest Group Name Allowed');
  await page.getByRole('radio', { name: app.translate('groups:sections.members') }).click();
  await capture('group-members');
  await app.pressButton('common:actions.back');
  await capture('groups-list');
  await app.pressButton('groups:join.title');
  await app.submitField('groups:joinCode', 'ZZZZZZ');
  await capture('groups-unknown-code');
  await app.pressButton('common:actions.cancel');
  await app.pressButton('groups:create.title');
  await app.submitField('groups:create.nameLabel', 'Sunday Flight');
  await app.pressButton('groups:groupMenu');
  await capture('group-owner-menu');
  await app.pressButton('common:actions.cancel');
  await app.setControls({ isOnline: false });
  await capture('group-offline');
});

test('duels', async ({ app, page, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'Groups' });
  const { players } = await joinSampleGroup(app);
  const duels = await Promise.all(
    players.slice(0, 3).map((player) => player.challengeMember(OWN_NAME)),
  );
  await openScreen(app);
  await capture('learn-challenged');
  await openScreen(app, 'Duel', { duelId: duels[0].id });
  await capture('duel-open');
  await openScreen(app, 'WeeklyQuiz');
  await playWeeklyQuiz(app);
  for (const [index, result] of ['lost', 'tie', 'won'].entries()) {
    await openScreen(app, 'Duel', { duelId: duels[index].id });
    await app.pressButton('groups:duel.accept');
    await capture(`duel-${result}`);
  }
  await openScreen(app, 'OpponentPicker');
  await capture('duel-opponents');
  await page.getByRole('button', { name: 'Longest Name Allowed' }).click();
  await capture('duel-waiting');
  await app.setControls({ clockOffsetMs: WEEK_MS });
  await capture('duel-expired');
});

test('no opponents', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'OpponentPicker' });
  await capture('duel-no-opponents');
});

test('weekly quiz played offline', async ({ app, capture }) => {
  await app.launch({ tab: 'Learn', screen: 'WeeklyQuiz', controls: { isOnline: false } });
  await playWeeklyQuiz(app);
  await capture('weekly-queued');
});

for (const screen of ['Groups', 'GroupDetail', 'WeeklyQuiz', 'OpponentPicker', 'Duel']) {
  test(`${screen} while loading, failing and offline`, async ({ app, page, capture }) => {
    await app.launch({ tab: 'Learn', screen: 'Groups' });
    const { group, players } = await joinSampleGroup(app);
    const duel = await players[0].challengeMember(OWN_NAME);
    const pendingRoutes = [];
    await page.route(`${SERVER_URL}/**`, (route) => pendingRoutes.push(route));
    await openScreen(app, screen, { groupId: group.id, duelId: duel.id });
    await capture(`state-${screen}-loading`);
    await Promise.all(pendingRoutes.map((route) => route.abort()));
    await page.route(`${SERVER_URL}/**`, (route) => route.abort());
    await app.getButton('common:actions.retry').waitFor();
    await capture(`state-${screen}-error`);
    await app.setControls({ isOnline: false });
    await capture(`state-${screen}-offline`);
  });
}
