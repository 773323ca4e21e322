import { EXAMS } from '@redstake/content';
import { playRun } from '../../dev/seedStates';
import { getExamActivity } from '../../src/domain/quiz/run';
import { SECOND_MS } from '../../src/domain/time';
import { loadStoredState } from '../../src/store/lifecycleThunks';
import { parseRecord } from '../../src/store/persistence/storedFormats';
import { lessonCompleted, runFinished, runStarted } from '../../src/store/progress/progressSlice';
import { startRun } from '../../src/store/progress/runThunks';
import { createTestPhone } from '../support/createTestPhone';
import { launchStore, settlePromises } from '../support/launchStore';
import releasedRecords from './storedVersion1.json';

const STORED_PROGRESS = {
  completedLessons: { bunkers: { completedAt: '2026-09-01T10:00:00.000Z' } },
};

async function completeLesson(store, lessonId = 'stableford') {
  store.dispatch(lessonCompleted({ lessonId, nowMs: Date.now() }));
  await settlePromises();
}

function createPhoneWithText(text, controls) {
  const phone = createTestPhone({ controls });
  phone.deviceStorage.entries.set('progress', text);
  return phone;
}

describe('reading', () => {
  it.each(Object.keys(releasedRecords))('opens all of a version 1 "%s" record', async (key) => {
    const phone = createTestPhone({ stored: releasedRecords, controls: { isOnline: false } });
    await phone.services.photos.pick('library');

    const store = await launchStore(phone);

    expect(store.getState()[key]).toMatchObject(releasedRecords[key]);
  });

  it('applies the migrations after the stored version, in order', () => {
    const appendStep = (step) => (data) => ({ steps: [...data.steps, step] });
    const migrations = { 2: appendStep(2), 3: appendStep(3), 4: appendStep(4) };

    const { data } = parseRecord('{"version":2,"data":{"steps":[]}}', {
      migrations,
      defaults: { steps: [] },
    });

    expect(data.steps).toEqual([3, 4]);
  });

  it('never writes a key whose read failed', async () => {
    const phone = createTestPhone({
      stored: { progress: STORED_PROGRESS },
      controls: { storageOutcome: 'readError' },
    });

    await completeLesson(await launchStore(phone));

    expect(phone.readStoredData('progress')).toEqual(STORED_PROGRESS);
  });

  it('restores the stored data when a retry succeeds', async () => {
    const phone = createTestPhone({
      stored: { progress: STORED_PROGRESS },
      controls: { storageOutcome: 'readError' },
    });
    const store = await launchStore(phone);

    phone.controls.set({ storageOutcome: 'ok' });
    await store.dispatch(loadStoredState());

    expect(store.getState().progress).toMatchObject(STORED_PROGRESS);
  });

  it('never writes a key that a newer version stored', async () => {
    const text = '{"version":99,"data":{}}';
    const phone = createPhoneWithText(text);

    await completeLesson(await launchStore(phone));

    expect(phone.deviceStorage.entries.get('progress')).toBe(text);
  });

  it.each([
    '{"version":1,"da',
    '',
    'null',
    '{"version":1,"data":[]}',
    '{"version":1,"data":{"attempts":7}}',
  ])('backs up the corrupt value %j before it resets the key', async (text) => {
    const phone = createPhoneWithText(text);

    const store = await launchStore(phone);

    expect(phone.deviceStorage.entries.get(`progress.backup.${Date.now()}`)).toBe(text);
    expect(store.getState().storage.progress).toBe('reset');
  });

  it('keeps a corrupt value whose backup failed', async () => {
    const phone = createPhoneWithText('{', { storageOutcome: 'writeError' });
    const store = await launchStore(phone);

    phone.controls.set({ storageOutcome: 'ok' });
    await completeLesson(store);

    expect(phone.deviceStorage.entries.get('progress')).toBe('{');
  });
});

describe('writing', () => {
  it('retries a failed write until it succeeds', async () => {
    const phone = createTestPhone({ controls: { storageOutcome: 'writeError' } });
    const store = await launchStore(phone);
    await completeLesson(store);
    expect(store.getState().storage.progress).toBe('writeFailed');

    phone.controls.set({ storageOutcome: 'ok' });
    await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

    expect(phone.readStoredData('progress').completedLessons).toHaveProperty('stableford');
    expect(store.getState().storage.progress).toBe('ready');
  });

  it('does not let a slow write overwrite a later one', async () => {
    const phone = createTestPhone();
    const store = await launchStore(phone);
    const { setItem } = phone.deviceStorage;
    jest.spyOn(phone.deviceStorage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => {
        setTimeout(resolve, SECOND_MS);
      });
      await setItem(key, value);
    });

    await completeLesson(store, 'bunkers');
    await completeLesson(store, 'stableford');
    await jest.advanceTimersByTimeAsync(SECOND_MS);

    expect(phone.readStoredData('progress').completedLessons).toHaveProperty('stableford');
  });

  it('stays under 1 MB and keeps every pass after 5,000 attempts', async () => {
    const phone = createTestPhone();
    const store = await launchStore(phone);
    EXAMS.forEach(({ id }) => store.dispatch(playRun(getExamActivity(id), 1)));
    store.dispatch(startRun(getExamActivity('simulation-standard')));
    const failingRun = store.getState().progress.activeRun;

    for (let index = 0; index < 5000; index += 1) {
      store.dispatch(runStarted({ ...failingRun, id: phone.services.random.createUuid() }));
      store.dispatch(runFinished(Date.now()));
    }
    const { progress } = (await launchStore(phone)).getState();

    expect(
      Math.max(...[...phone.deviceStorage.entries.values()].map(({ length }) => length)),
    ).toBeLessThan(1_000_000);
    expect(Object.keys(progress.certificates)).toHaveLength(EXAMS.length);
    expect(Object.values(progress.bestResults).map(({ passed }) => passed)).toEqual(
      EXAMS.map(() => true),
    );
  });
});
