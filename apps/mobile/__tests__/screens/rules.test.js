import { screen, within } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../support/renderApp';

const SEARCH_LABEL = 'Search situations, rules and terms';

const renderRule = (ruleRef) => renderApp({ rootScreen: 'RuleDetail', params: { ruleRef } });
const getHighlightedSubRule = () => within(screen.getByTestId('highlighted-sub-rule'));

describe('the rules list', () => {
  it('opens a rule', async () => {
    await renderApp({ tab: 'Rules' });

    await pressButton('Rule 2');

    expect(screen.getByRole('heading', { name: 'Rule 2' })).toBeOnTheScreen();
  });

  it('opens a typed rule number on that sub-rule', async () => {
    await renderApp({ tab: 'Rules' });
    await fillField(SEARCH_LABEL, '17 1 d');

    await pressButton(/^17\.1d/);

    expect(getHighlightedSubRule().getByText('17.1d')).toBeOnTheScreen();
  });

  it('highlights the words that match the query', async () => {
    await renderApp({ tab: 'Rules' });

    await fillField(SEARCH_LABEL, 'mulligan');

    expect(screen.getAllByText('Mulligan').at(-1)).toHaveStyle({ backgroundColor: '#FDEFCB' });
  });

  it('suggests what to try when nothing matches', async () => {
    await renderApp({ tab: 'Rules' });

    await fillField(SEARCH_LABEL, 'zzqqxx');

    expect(screen.getByText(/try a simple word/)).toBeOnTheScreen();
  });

  it('returns when the search is cleared', async () => {
    await renderApp({ tab: 'Rules' });
    await fillField(SEARCH_LABEL, 'bunker');

    await pressButton('Clear search');

    expect(screen.getByRole('heading', { name: 'Fundamentals' })).toBeOnTheScreen();
  });
});

describe('rule detail', () => {
  it('shows a penalty for both formats', async () => {
    await renderRule('16.3b');

    expect(getHighlightedSubRule().getByText('+2 strokes')).toBeOnTheScreen();
    expect(getHighlightedSubRule().getByText('Loss of hole')).toBeOnTheScreen();
  });

  it('shows the diagram of a relief procedure', async () => {
    await renderRule('16.3b');

    expect(getHighlightedSubRule().getByRole('img', { name: /club-length/ })).toBeOnTheScreen();
  });

  it('opens the definition of a related term', async () => {
    await renderRule('2.1');

    await pressButton('Out of bounds');

    expect(screen.getByText('Defined in the Rules')).toBeOnTheScreen();
  });
});

describe('the glossary', () => {
  it('starts at the header A', async () => {
    await renderApp({ tab: 'Rules' });

    await pressButton(/Glossary/);

    expect(screen.getByRole('heading', { name: 'A' })).toBeOnTheScreen();
  });

  it('filters to terms as the user types', async () => {
    await renderApp({ tab: 'Rules', screen: 'Glossary' });

    await fillField('Find a term', 'mullig');

    expect(screen.getByRole('button', { name: /Mulligan/ })).toBeOnTheScreen();
    expect(screen.queryByText('Albatross')).not.toBeOnTheScreen();
  });

  it('follows an old term with the current one', async () => {
    await renderApp({ rootScreen: 'Term', params: { termId: 'casual-water' } });

    expect(screen.getByRole('heading', { name: 'Temporary water' })).toBeOnTheScreen();
  });

  it('links a term to its rule', async () => {
    await renderApp({ rootScreen: 'Term', params: { termId: 'wrong-ball' } });

    await pressButton('Rule 6.3c');

    expect(getHighlightedSubRule().getByText('6.3c')).toBeOnTheScreen();
  });
});
