import { screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '../../src/domain/time';
import { finishQuiz } from '../support/quizActions';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { renderAsMember } from '../support/renderAsMember';
import { createUpload } from '../support/sampleMembers';

/** Renders a challenge from the owner to the member, after the uploads in `scoresByRole`. */
function renderDuel(role, scoresByRole) {
  return renderAsMember(role, async ({ api, ...identities }) => {
    for (const [scoringRole, score] of Object.entries(scoresByRole)) {
      await api.submitWeekly(identities[scoringRole].token, createUpload(score, Date.now()));
    }
    const duel = await api.createDuel(identities.owner.token, {
      opponentId: identities.member.userId,
    });
    return { screen: 'Duel', params: { duelId: duel.id } };
  });
}

it.each([
  [8, 'You won!'],
  [7, 'It’s a tie'],
  [6, 'Player A won'],
])('settles an accepted duel of %i against 7 as "%s"', async (score, expectedTitle) => {
  await renderDuel('member', { owner: 7, member: score });

  await pressButton('Accept the challenge');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('starts the quiz for an opponent who accepts before playing', async () => {
  await renderDuel('member', { owner: 7 });

  await pressButton('Accept the challenge');

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

it('shows the result to a waiting challenger without a refresh', async () => {
  const { api, member } = await renderDuel('owner', { owner: 7, member: 3 });
  const { duels } = await api.listDuels(member.token);

  await api.acceptDuel(member.token, { duelId: duels[0].id });
  await advanceTime(11 * SECOND_MS);

  expect(screen.getByText('You won!')).toBeOnTheScreen();
});

it('expires a duel at the end of its week', async () => {
  const { app } = await renderDuel('owner', { owner: 7 });

  await app.setControls({ clockOffsetMs: 5 * DAY_MS });

  expect(screen.getByText('This duel has expired')).toBeOnTheScreen();
});

it('shows a new challenge when the user returns to Learn', async () => {
  const { api, owner, member } = await renderAsMember('member', () => ({}));
  await pressButton('Profile');
  await api.createDuel(owner.token, { opponentId: member.userId });

  await pressButton('Learn');

  expect(screen.getByText('Player A challenges you')).toBeOnTheScreen();
});

it('tells the user when a queued weekly score arrives too late', async () => {
  const app = await renderApp({
    tab: 'Learn',
    screen: 'WeeklyQuiz',
    controls: { isOnline: false },
  });
  await pressButton('Play this week’s quiz');
  await finishQuiz(app, { score: 5 });
  await app.setControls({ clockOffsetMs: 14 * DAY_MS });

  await app.setControls({ isOnline: true });

  expect(screen.getByText(/sent too late/)).toBeOnTheScreen();
});
