import { playRun } from '../../dev/seedStates';
import { ApiError } from '../../src/domain/ApiError';
import { getExamActivity } from '../../src/domain/quiz/run';
import { DAY_MS } from '../../src/domain/time';
import { deleteOnlineData } from '../../src/store/api/profileApi';
import { publicSlugChanged } from '../../src/store/progress/progressSlice';
import { createTestPhone } from '../support/createTestPhone';
import { launchStore, settlePromises } from '../support/launchStore';
import { createMember, createUpload } from '../support/sampleMembers';

const WEEK = '2026-W39';

let phone;
let store;
const requestProfile = () =>
  store.dispatch((dispatch, getState, { session }) => session.request('getProfile'));
const failOperation = (operation, code, status) =>
  jest.spyOn(phone.services.api, operation).mockRejectedValue(new ApiError(code, code, status));
const getQueuedWeeks = () => Object.keys(phone.readStoredData('progress').uploadQueue);

async function signIn() {
  const identity = await createMember(phone.services.api, 'Player A');
  await phone.services.identityStorage.write(identity);
  return identity;
}

async function playWeeklyQuiz() {
  store.dispatch(playRun({ kind: 'weekly', week: WEEK }, 0));
  await settlePromises();
}

beforeEach(async () => {
  phone = createTestPhone();
  store = await launchStore(phone);
});

describe('the identity', () => {
  it('is not created at launch', async () => {
    expect(await phone.services.identityStorage.read()).toBeNull();
  });

  it('is created once for concurrent first requests', async () => {
    const profiles = await Promise.all([requestProfile(), requestProfile()]);

    expect(profiles[0].userId).toBe(profiles[1].userId);
  });

  it('is not replaced when the keychain cannot be read', async () => {
    const { userId } = await signIn();
    phone.controls.set({ keychainOutcome: 'readError' });
    await expect(requestProfile()).rejects.toMatchObject({ code: 'IDENTITY_STORAGE_FAILED' });

    phone.controls.set({ keychainOutcome: 'ok' });

    expect(await requestProfile()).toMatchObject({ userId });
  });

  it.each([
    ['INVALID_TOKEN', 401, false],
    ['MISSING_TOKEN', 401, true],
    ['SERVICE_UNAVAILABLE', 503, true],
  ])('survives %s with status %i: %s', async (code, status, expected) => {
    await signIn();
    failOperation('getProfile', code, status);

    await expect(requestProfile()).rejects.toMatchObject({ code });

    expect((await phone.services.identityStorage.read()) !== null).toBe(expected);
  });
});

describe('the upload queue', () => {
  it('survives an offline restart, and empties on reconnect', async () => {
    phone.controls.set({ isOnline: false });
    await playWeeklyQuiz();
    store = await launchStore(phone);
    expect(Object.keys(store.getState().progress.uploadQueue)).toEqual([WEEK]);

    phone.controls.set({ isOnline: true });
    await settlePromises();

    expect(store.getState().progress.uploadQueue).toEqual({});
  });

  it('empties on return to the foreground', async () => {
    const submitWeekly = failOperation('submitWeekly', 'TIMEOUT');
    await playWeeklyQuiz();
    submitWeekly.mockRestore();

    phone.controls.set({ clockOffsetMs: DAY_MS });
    await settlePromises();

    expect(getQueuedWeeks()).toEqual([]);
  });

  it.each([
    ['NETWORK_ERROR', null],
    ['INVALID_TOKEN', 401],
    ['WEEK_NOT_STARTED', 409],
    ['RATE_LIMITED', 429],
    ['SERVICE_UNAVAILABLE', 503],
  ])('keeps an attempt after %s', async (code, status) => {
    failOperation('submitWeekly', code, status);

    await playWeeklyQuiz();

    expect(getQueuedWeeks()).toEqual([WEEK]);
  });

  it.each([
    ['INVALID_REQUEST', 400],
    ['WEEK_CLOSED', 422],
  ])('drops an attempt after %s, and tells the user', async (code, status) => {
    failOperation('submitWeekly', code, status);

    await playWeeklyQuiz();

    expect(getQueuedWeeks()).toEqual([]);
    expect(store.getState().notice).not.toBeNull();
  });

  it('adopts the score that the server stored before a reinstall', async () => {
    const { token } = await signIn();
    await phone.services.api.submitWeekly(token, createUpload(4, Date.now()));

    await playWeeklyQuiz();

    expect(store.getState().progress.weeklyAttempts).toMatchObject([{ score: 4 }]);
  });
});

describe('deleting the online data', () => {
  it('clears the token, queue and slugs, and keeps the certificate', async () => {
    failOperation('submitWeekly', 'TIMEOUT');
    await playWeeklyQuiz();
    store.dispatch(playRun(getExamActivity('module-1'), 0));
    store.dispatch(publicSlugChanged({ examId: 'module-1', publicSlug: 'slug' }));

    await store.dispatch(deleteOnlineData());

    const { uploadQueue, certificates } = store.getState().progress;
    expect(await phone.services.identityStorage.read()).toBeNull();
    expect(uploadQueue).toEqual({});
    expect(certificates['module-1']).toMatchObject({ score: 10, publicSlug: null });
  });

  it('succeeds when an earlier request has already deleted the profile', async () => {
    const { token } = await signIn();
    await phone.services.api.deleteProfile(token);

    await store.dispatch(deleteOnlineData());

    expect(await phone.services.identityStorage.read()).toBeNull();
  });
});
