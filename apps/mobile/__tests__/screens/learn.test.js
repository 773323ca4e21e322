import { loadContent } from '@redstake/content';
import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/time';
import { pressButton, renderApp } from '../support/renderApp';

const { lessons, lessonsById, questions } = loadContent('en');
const FIRST_MODULE = { tab: 'Learn', screen: 'ModuleDetail', params: { moduleIndex: 1 } };

describe('a lesson', () => {
  it.each([
    ['before its last page', 2, '0/28'],
    ['on its last page', 1, '1/28'],
  ])('that is closed %s', async (_, unturnedCount, expectedProgress) => {
    await renderApp({ tab: 'Learn' });
    await pressButton('Start the course');
    for (let index = 0; index < lessons[0].pages.length - unturnedCount; index += 1)
      await pressButton('Next');

    await pressButton('Close');

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });
});

describe('a module exam', () => {
  it('is closed until the lessons are done', async () => {
    await renderApp(FIRST_MODULE);

    expect(screen.getByText('Opens when all lessons are done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /exam/ })).not.toBeOnTheScreen();
  });

  it('leads to its certificate once it is passed', async () => {
    await renderApp({ ...FIRST_MODULE, seeds: ['courseStarted'] });

    await pressButton('View certificate');

    expect(screen.getByText('90%')).toBeOnTheScreen();
    expect(screen.getByText('23 September 2026')).toBeOnTheScreen();
  });
});

describe('premium content', () => {
  it.each([/^Module 2/, /^Simulation/, 'Continue'])(
    'opens the paywall when a free user presses %s',
    async (name) => {
      await renderApp({ tab: 'Learn', seeds: ['courseStarted'] });

      await pressButton(name);

      expect(screen.getByRole('button', { name: 'Restore' })).toBeOnTheScreen();
    },
  );

  it('locks again at expiry, with its progress kept', async () => {
    const app = await renderApp({ tab: 'Learn', seeds: ['premium', 'courseStarted'] });

    await app.setControls({ renewsSubscription: false, clockOffsetMs: 4 * DAY_MS });

    expect(
      screen.getByRole('button', { name: /^Module 2.*2 of 4 lessons, Premium only/ }),
    ).toBeOnTheScreen();
  });
});

describe('review and readiness', () => {
  it('asks the questions that are due', async () => {
    await renderApp({ tab: 'Learn', seeds: ['courseStarted'] });

    await pressButton('Review, 7 due today');

    expect(screen.getByText('1 of 7')).toBeOnTheScreen();
  });

  it('explains an empty review', async () => {
    await renderApp({ tab: 'Learn' });

    await pressButton(/^Review/);

    expect(screen.getByText(/Nothing to review today/)).toBeOnTheScreen();
  });

  it('links the weakest topic to its lesson', async () => {
    const answers = questions
      .filter(({ moduleIndex }) => moduleIndex === 1)
      .map(({ id, lessonId }) => [id, lessonId !== 'starting-a-hole']);
    await renderApp({
      tab: 'Learn',
      screen: 'Readiness',
      stored: { progress: { correctnessById: Object.fromEntries(answers) } },
    });

    await pressButton(/Weakest topic/);

    expect(
      screen.getByRole('heading', { name: lessonsById.get('starting-a-hole').pages[0].title }),
    ).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  const controls = { storageOutcome: 'readError' };

  it('leaves the Caddie usable', async () => {
    await renderApp({ controls });

    await pressButton('Water');

    expect(screen.getByText('Drop to the side')).toBeOnTheScreen();
  });

  it('hides the course until Retry succeeds', async () => {
    const app = await renderApp({ tab: 'Learn', controls });
    expect(screen.queryByText('Your course')).not.toBeOnTheScreen();

    await app.setControls({ storageOutcome: 'ok' });
    await pressButton('Retry');

    expect(screen.getByText('Your course')).toBeOnTheScreen();
  });

  it('tells the user when corrupt progress was reset', async () => {
    await renderApp({ stored: { progress: 'corrupt' } });

    expect(screen.getByText(/^Progress: the saved data was damaged/)).toBeOnTheScreen();
  });
});
