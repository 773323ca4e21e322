import { screen } from '@testing-library/react-native';
import { CANNED_REPLY } from '../../dev/fakes/memoryApi/coachOperations';
import { ApiError } from '../../src/domain/ApiError';
import { getNextLocalMidnightMs, MINUTE_MS } from '../../src/domain/time';
import { pressTenTimes } from '../support/quizActions';
import { advanceTime, fillField, pressButton, renderApp } from '../support/renderApp';

const INPUT_LABEL = 'Ask a rules question';
const QUESTION = 'My ball is plugged in the fairway';

const renderCoach = (controls) =>
  renderApp({ tab: 'Coach', controls, stored: { coach: { hasConsented: true } } });

async function askQuestion() {
  await fillField(INPUT_LABEL, QUESTION);
  await pressButton('Send');
}

async function attachPhoto() {
  await pressButton('Add a photo');
  await pressButton('Take a photo');
}

describe('sending', () => {
  it('sends nothing without consent', async () => {
    const app = await renderApp({ tab: 'Coach' });
    const signUp = jest.spyOn(app.services.api, 'signUp');

    await askQuestion();
    await pressButton('Cancel');

    expect(signUp).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('puts an example question in the composer', async () => {
    await renderCoach();

    await pressButton(/stone next to my ball/);

    expect(screen.getByDisplayValue(/stone next to my ball/)).toBeOnTheScreen();
  });

  it('counts ten presses on Send as one', async () => {
    const app = await renderCoach();
    await fillField(INPUT_LABEL, QUESTION);

    await pressTenTimes('button', 'Send');

    expect(app.readStoredData('coach').messages.map(({ role }) => role)).toEqual(['user', 'coach']);
  });

  it('refuses more than 1,000 characters', async () => {
    await renderCoach();

    await fillField(INPUT_LABEL, '⛳'.repeat(1001));

    expect(screen.getByText(/has 1,001 characters/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows search results instead while offline', async () => {
    await renderCoach({ isOnline: false });

    await fillField(INPUT_LABEL, QUESTION);

    expect(screen.getByText('Search results')).toBeOnTheScreen();
    expect(screen.getAllByText(/^What to do/)[0]).toHaveTextContent(/16\.3/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('the quota', () => {
  it('resets at local midnight with the screen open', async () => {
    await renderCoach();
    await askQuestion();
    jest.setSystemTime(getNextLocalMidnightMs(Date.now()) - 2 * MINUTE_MS);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText('0 left')).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.getByText('1 free question today')).toBeOnTheScreen();
  });

  it.each([
    ['COACH_QUOTA_EXCEEDED', true],
    ['COACH_LIMIT_REACHED', false],
  ])('opens the paywall after the server error %s: %s', async (code, expected) => {
    const app = await renderCoach();
    jest.spyOn(app.services.api, 'askCoach').mockRejectedValue(new ApiError(code, code));

    await askQuestion();

    expect(screen.queryByText('Know every rule') !== null).toBe(expected);
  });
});

describe('a reply', () => {
  it('links to its rule', async () => {
    await renderCoach();
    await askQuestion();

    await pressButton('Rule 16.1b');

    expect(screen.getByTestId('highlighted-sub-rule')).toHaveTextContent(/^16\.1b/);
  });

  it('is reported with its question after a confirmation', async () => {
    const app = await renderCoach();
    const createReport = jest.spyOn(app.services.api, 'createReport');
    await askQuestion();

    await pressButton('Report this answer');
    await pressButton('Send report');

    expect(await screen.findByText('You reported this answer.')).toBeOnTheScreen();
    expect(createReport.mock.calls[0][1]).toEqual({
      kind: 'coachReply',
      question: QUESTION,
      answer: CANNED_REPLY.answer,
    });
  });

  it('stays after a restart, until the chat is cleared', async () => {
    const app = await renderCoach();
    await askQuestion();
    await app.restart();
    expect(screen.getByText(CANNED_REPLY.answer)).toBeOnTheScreen();

    await pressButton('Clear the chat');
    await pressButton('Delete all messages');

    expect(await screen.findByText('Ask about any situation')).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  it('can be sent without text', async () => {
    await renderCoach();
    await attachPhoto();

    await pressButton('Send');

    expect(screen.getByText(CANNED_REPLY.answer)).toBeOnTheScreen();
  });

  it('is deleted when it is removed from the draft', async () => {
    const app = await renderCoach();
    await attachPhoto();

    await pressButton('Remove photo');

    expect(await app.services.photos.listFileNames()).toEqual([]);
  });

  it('comes from the library when the camera is denied', async () => {
    await renderCoach({ cameraPermission: 'denied' });
    await attachPhoto();

    await pressButton('Choose from library');

    expect(await screen.findByLabelText('Your photo')).toBeOnTheScreen();
  });

  it('is unavailable, leaving text only, when both sources are denied', async () => {
    await renderCoach({ cameraPermission: 'denied', libraryPermission: 'denied' });
    await attachPhoto();

    await pressButton('Choose from library');

    expect(await screen.findByText(/describe the situation in words/)).toBeOnTheScreen();
  });

  it('that the server refuses returns its text to the composer', async () => {
    const app = await renderCoach();
    jest
      .spyOn(app.services.api, 'askCoach')
      .mockRejectedValue(new ApiError('PHOTO_TOO_LARGE', 'too large', 413));
    await attachPhoto();

    await askQuestion();

    expect(screen.getByText(/larger than 3 MB/)).toBeOnTheScreen();
    expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp('defaultValue', QUESTION);
  });
});
