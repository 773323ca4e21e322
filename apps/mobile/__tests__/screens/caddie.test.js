import { loadContent } from '@redstake/content';
import { screen, within } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/time';
import { advanceTime, fillField, pressButton, pressControl, renderApp } from '../support/renderApp';

const { situationsById } = loadContent('en');

const renderCase = (situationId, { caseId, ...options } = {}) =>
  renderApp({ screen: 'Situation', params: { situationId, caseId }, ...options });
const findOption = (situationId, isMatch) =>
  situationsById.get(situationId).cases[0].options.find(isMatch);
const getCard = (option) => within(screen.getByLabelText(option.label));

describe('Caddie home', () => {
  it('is the first screen, with the six common situations first', async () => {
    await renderApp();

    const expectedTitles = [
      'Water',
      'Bunker',
      'Lost ball',
      'Out of bounds',
      'Unplayable',
      'Obstruction',
    ];
    const tiles = screen.getAllByRole('button');
    expectedTitles.forEach((title, index) =>
      expect(tiles[index]).toHaveTextContent(new RegExp(`^${title}`)),
    );
  });

  it('opens a search result on its own case', async () => {
    await renderApp();
    await fillField('Search situations, rules and terms', 'yellow stakes');

    await pressButton('Ball in a yellow penalty area');

    expect(screen.getByRole('radio', { name: 'Yellow stakes' })).toBeChecked();
  });

  it('keeps the play format after a restart', async () => {
    const app = await renderApp();
    await pressControl('radio', 'Match play');

    await app.restart();

    expect(screen.getByRole('radio', { name: 'Match play' })).toBeChecked();
  });
});

describe('a situation', () => {
  it('shows an option with its number, penalty, diagram and rule', async () => {
    await renderCase('water');

    const card = getCard({ label: 'Drop to the side' });
    expect(card.getByText('1')).toBeOnTheScreen();
    expect(card.getByText('+1 stroke')).toBeOnTheScreen();
    expect(card.getByRole('img', { name: /two club-lengths/ })).toBeOnTheScreen();
    expect(card.getByRole('button', { name: 'Rule 17.1d' })).toBeOnTheScreen();
  });

  it('offers no lateral drop for yellow stakes', async () => {
    await renderCase('water');

    await pressControl('radio', 'Yellow stakes');

    expect(screen.queryByText('Drop to the side')).not.toBeOnTheScreen();
  });

  it('changes the penalty with the play format', async () => {
    await renderCase('wrong-ball-or-place');
    expect(screen.getByText('+2 strokes')).toBeOnTheScreen();

    await pressButton(/Switch to match play/);

    expect(screen.getByText('Loss of hole')).toBeOnTheScreen();
    expect(screen.queryByText('+2 strokes')).not.toBeOnTheScreen();
  });

  it('does not number the consequence of a breach', async () => {
    await renderCase('wrong-ball-or-place');

    const breach = findOption('wrong-ball-or-place', ({ isBreach }) => isBreach);
    expect(getCard(breach).queryByText('1')).not.toBeOnTheScreen();
  });

  it('says which stroke comes next after stroke and distance', async () => {
    await renderCase('out-of-bounds');

    const replay = findOption('out-of-bounds', ({ id }) => id.endsWith('stroke-and-distance'));
    expect(getCard(replay).getByText(/playing 3/)).toBeOnTheScreen();
  });

  it('marks a Local Rule option as valid only where it is adopted', async () => {
    await renderCase('out-of-bounds');

    const fairwayDrop = findOption('out-of-bounds', ({ localRule }) => localRule);
    expect(getCard(fairwayDrop).getByText(/only where the course has adopted/)).toBeOnTheScreen();
  });

  it('draws the stance for the saved handedness', async () => {
    const renderPaths = async (handedness) => {
      await renderCase('obstruction', { stored: { settings: { handedness } } });
      return screen.UNSAFE_getAllByType('RNSVGPath').map(({ props }) => props.d);
    };

    expect(await renderPaths('left')).not.toEqual(await renderPaths('right'));
  });

  it('returns from a rule to the case that opened it', async () => {
    await renderCase('water');
    await pressButton('Rule 17.1b');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  });

  it('shows a way back when it fails to render', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderCase('unknown-situation');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('the search timer', () => {
  async function startTimer() {
    const app = await renderCase('lost');
    await pressButton('Start timer');
    return app;
  }

  it('counts down from three minutes', async () => {
    await startTimer();

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText('2:50')).toBeOnTheScreen();
  });

  it('counts the time that the app spends in the background', async () => {
    const app = await startTimer();

    await app.setControls({ clockOffsetMs: 3 * MINUTE_MS });

    expect(screen.getByText(/Time’s up/)).toBeOnTheScreen();
    expect(app.services.haptics.trigger).toHaveBeenCalledWith('warning');
  });

  it('keeps running after the app is killed', async () => {
    const app = await startTimer();
    await app.setControls({ clockOffsetMs: MINUTE_MS });

    await app.restart();

    expect(screen.getByText(/^1:5\d$/)).toBeOnTheScreen();
  });

  it('is ready for a new search on a later hole', async () => {
    const app = await startTimer();

    await app.setControls({ clockOffsetMs: 15 * MINUTE_MS });

    expect(screen.getByRole('button', { name: 'Start timer' })).toBeOnTheScreen();
  });
});
