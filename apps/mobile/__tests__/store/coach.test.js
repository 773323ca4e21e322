import { ApiError } from '../../src/domain/ApiError';
import { getRemainingQuestionCount } from '../../src/domain/coachQuota';
import { DAY_MS, SECOND_MS } from '../../src/domain/time';
import { MESSAGE_HISTORY_LIMIT } from '../../src/store/coach/coachSlice';
import { clearHistory, retryQuestion, sendQuestion } from '../../src/store/coach/coachThunks';
import { purchasePlan } from '../../src/store/entitlementSlice';
import { settingsChanged } from '../../src/store/settingsSlice';
import { createTestPhone } from '../support/createTestPhone';
import { launchStore } from '../support/launchStore';

let phone;
let store;
const getMessages = () => store.getState().coach.messages;
const getRemainingCount = () => getRemainingQuestionCount(store.getState().coach.quota, Date.now());
const askQuestion = (photoFileName = null) =>
  store.dispatch(sendQuestion({ text: 'Free drop?', photoFileName }));
const pickPhoto = async () => (await phone.services.photos.pick('library')).fileName;

async function askUntilTimeout() {
  phone.controls.set({ coachOutcome: 'delay' });
  askQuestion();
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
}

beforeEach(async () => {
  phone = createTestPhone();
  store = await launchStore(phone);
});

describe('a question', () => {
  it('carries the language, play format and UTC offset', async () => {
    const askCoach = jest.spyOn(phone.services.api, 'askCoach');
    store.dispatch(settingsChanged({ language: 'sv', playFormat: 'matchPlay' }));

    await askQuestion();

    expect(askCoach.mock.calls[0][1]).toMatchObject({
      language: 'sv',
      playFormat: 'matchPlay',
      utcOffsetMinutes: -240,
    });
  });

  it.each([
    ['answer', 0],
    ['error', 1],
    ['refusal', 1],
  ])('with the outcome %s leaves %i free questions', async (coachOutcome, expected) => {
    phone.controls.set({ coachOutcome });

    await askQuestion();

    expect(getRemainingCount()).toBe(expected);
  });

  it('fails after 30 seconds without spending the quota', async () => {
    await askUntilTimeout();

    expect(getMessages()).toMatchObject([{ status: 'failed', errorCode: 'TIMEOUT' }]);
    expect(getRemainingCount()).toBe(1);
  });

  it('gets the reply that a timeout lost when it is retried', async () => {
    await askUntilTimeout();

    await store.dispatch(retryQuestion(getMessages()[0].id));

    expect(getMessages()).toMatchObject([{ status: 'done' }, { role: 'coach' }]);
  });

  it('does not spend today’s quota on yesterday’s lost reply', async () => {
    await askUntilTimeout();
    jest.setSystemTime(Date.now() + 0.9 * DAY_MS);

    await store.dispatch(retryQuestion(getMessages()[0].id));

    expect(getRemainingCount()).toBe(1);
  });

  it('is failed at the next launch if the app was killed while it was pending', async () => {
    phone.controls.set({ coachOutcome: 'delay' });
    askQuestion();

    store = await launchStore(phone);

    expect(getMessages()).toMatchObject([{ status: 'failed', errorCode: 'INTERRUPTED' }]);
  });
});

describe('a premium user', () => {
  beforeEach(async () => {
    await askQuestion();
    await store.dispatch(purchasePlan('yearly'));
  });

  it('can ask again on the same day', async () => {
    expect(await askQuestion()).toHaveProperty('answer');
  });

  it('gets an error, not the quota error, when the receipt is rejected twice', async () => {
    const updateEntitlement = jest
      .spyOn(phone.services.api, 'updateEntitlement')
      .mockRejectedValue(new ApiError('RECEIPT_REJECTED', 'rejected', 422));

    expect(await askQuestion()).toEqual({ errorCode: 'PREMIUM_NOT_CONFIRMED' });
    expect(updateEntitlement).toHaveBeenCalledTimes(2);
  });

  it('loses the oldest messages and their photos past the history limit', async () => {
    await askQuestion(await pickPhoto());

    for (let count = 0; count < MESSAGE_HISTORY_LIMIT / 2; count += 1) await askQuestion();

    expect(getMessages()).toHaveLength(MESSAGE_HISTORY_LIMIT);
    expect(await phone.services.photos.listFileNames()).toEqual([]);
  });
});

describe('the history', () => {
  it('deletes its photos and keeps the quota when it is cleared', async () => {
    await askQuestion(await pickPhoto());

    await store.dispatch(clearHistory());

    expect(await phone.services.photos.listFileNames()).toEqual([]);
    expect(getRemainingCount()).toBe(0);
  });

  it('keeps only the photos of sent messages at launch', async () => {
    const sentFileName = await pickPhoto();
    await askQuestion(sentFileName);
    await pickPhoto();

    await launchStore(phone);

    expect(await phone.services.photos.listFileNames()).toEqual([sentFileName]);
  });

  it('detaches a photo whose file is missing at launch', async () => {
    await askQuestion('missing.jpg');

    store = await launchStore(phone);

    expect(getMessages()[0].photoFileName).toBeNull();
  });

  it('keeps every photo when it cannot be read', async () => {
    await askQuestion(await pickPhoto());
    phone.controls.set({ storageOutcome: 'readError' });

    await launchStore(phone);

    expect(await phone.services.photos.listFileNames()).toHaveLength(1);
  });
});
