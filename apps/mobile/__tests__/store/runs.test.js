import { UNANSWERED } from '@redstake/content';
import { playRun } from '../../dev/seedStates';
import { getExamActivity } from '../../src/domain/quiz/run';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time';
import {
  selectActiveRun,
  selectDueQuestionIds,
  selectReadiness,
} from '../../src/store/progress/progressSelectors';
import {
  abandonRun,
  answerQuestion,
  finishRun,
  startRun,
  tickRunTimer,
} from '../../src/store/progress/runThunks';
import { createTestPhone } from '../support/createTestPhone';
import { launchStore } from '../support/launchStore';

const MODULE_EXAM = getExamActivity('module-1');
const SIMULATION = getExamActivity('simulation-standard');
const WEEKLY_QUIZ = { kind: 'weekly', week: '2026-W39' };

let phone;
let store;
const getProgress = () => store.getState().progress;
const getDueIds = () => selectDueQuestionIds(store.getState(), Date.now());
const moveClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

beforeEach(async () => {
  phone = createTestPhone();
  store = await launchStore(phone);
});

describe('exam results', () => {
  it.each([
    ['module-1', 2, true],
    ['module-1', 3, false],
    ['simulation-standard', 6, true],
    ['simulation-standard', 7, false],
    ['simulation-dutch', 7, true],
    ['simulation-dutch', 8, false],
  ])('%s with %i wrong answers earns a certificate: %s', (examId, wrongCount, isPass) => {
    store.dispatch(playRun(getExamActivity(examId), wrongCount));

    expect(examId in getProgress().certificates).toBe(isPass);
  });

  it('keeps a pass after a later failure', () => {
    store.dispatch(playRun(MODULE_EXAM, 2));
    store.dispatch(playRun(MODULE_EXAM, 9));

    expect(getProgress().bestResults['module-1']).toEqual({ score: 8, passed: true });
  });

  it('raises the score of the same certificate after a better retake', () => {
    store.dispatch(playRun(MODULE_EXAM, 2));
    const { id } = getProgress().certificates['module-1'];

    store.dispatch(playRun(MODULE_EXAM, 0));

    expect(getProgress().certificates['module-1']).toMatchObject({ id, score: 10 });
  });

  it('scores a fully answered exam at the next launch', async () => {
    store.dispatch(startRun(MODULE_EXAM));
    for (let index = 0; index < 10; index += 1) store.dispatch(answerQuestion(index, 0));

    store = await launchStore(phone);

    expect(getProgress().attempts).toHaveLength(1);
  });

  it('records one attempt however often a run is finished', () => {
    store.dispatch(startRun(MODULE_EXAM));

    store.dispatch(finishRun());
    store.dispatch(finishRun());

    expect(getProgress().attempts).toHaveLength(1);
  });
});

describe('answers', () => {
  it.each([
    ['first', MODULE_EXAM, 0],
    ['latest', SIMULATION, 1],
  ])('keeps the %s answer in %j', async (_, activity, expectedAnswer) => {
    store.dispatch(startRun(activity));

    await store.dispatch(answerQuestion(0, 0));
    await store.dispatch(answerQuestion(0, 1));

    expect(phone.readStoredData('progress').activeRun.answers[0]).toBe(expectedAnswer);
  });
});

describe('the simulation timer', () => {
  beforeEach(() => {
    store.dispatch(startRun(SIMULATION));
  });

  it('counts the time between a kill and the next launch', async () => {
    moveClock(10 * MINUTE_MS);

    store = await launchStore(phone);

    expect(selectActiveRun(store.getState()).timer.remainingMs).toBe(20 * MINUTE_MS);
  });

  it('adds no time when the clock is set back', () => {
    moveClock(10 * MINUTE_MS);
    store.dispatch(tickRunTimer());

    moveClock(-DAY_MS);
    store.dispatch(tickRunTimer());

    expect(selectActiveRun(store.getState()).timer.remainingMs).toBe(20 * MINUTE_MS);
  });

  it('submits exactly once across launches', async () => {
    moveClock(31 * MINUTE_MS);

    await launchStore(phone);
    store = await launchStore(phone);

    expect(getProgress().attempts).toMatchObject([{ score: 0, passed: false }]);
  });

  it('rejects an answer that comes after the deadline', async () => {
    moveClock(30 * MINUTE_MS);

    await store.dispatch(answerQuestion(0, 0));

    expect(getProgress().attempts[0].answers[0]).toBe(UNANSWERED);
  });
});

describe('the weekly quiz', () => {
  it('cannot be started twice in one week', () => {
    store.dispatch(playRun(WEEKLY_QUIZ, 5));

    store.dispatch(startRun(WEEKLY_QUIZ));

    expect(getProgress().activeRun).toBeNull();
  });

  it('cannot be continued after its week', async () => {
    store.dispatch(startRun(WEEKLY_QUIZ));
    store.dispatch(answerQuestion(0, 0));
    moveClock(7 * DAY_MS);

    store = await launchStore(phone);

    expect(getProgress().activeRun).toBeNull();
  });

  it('is scored when it is ended early', async () => {
    store.dispatch(startRun(WEEKLY_QUIZ));
    await store.dispatch(answerQuestion(0, 0));

    store.dispatch(abandonRun());

    expect(getProgress().weeklyAttempts).toHaveLength(1);
  });
});

describe('review', () => {
  beforeEach(() => {
    store.dispatch(playRun(MODULE_EXAM, 3));
  });

  it('makes the missed questions due the same day', () => {
    expect([...getDueIds()].sort()).toEqual(
      getProgress().attempts[0].questionIds.slice(0, 3).sort(),
    );
  });

  it('defers a question that is then answered correctly, and brings it back later', () => {
    store.dispatch(playRun({ kind: 'review' }, 0));
    expect(getDueIds()).toHaveLength(0);

    moveClock(7 * DAY_MS);
    expect(getDueIds()).toHaveLength(3);
  });

  it('accepts an answer after the clock is set back', () => {
    store.dispatch(startRun({ kind: 'review' }));
    moveClock(-30 * DAY_MS);

    store.dispatch(playRun({ kind: 'review' }, 0));

    expect(getProgress().attempts.at(-1).score).toBe(3);
  });

  it('does not start without a due question', () => {
    store.dispatch(playRun({ kind: 'review' }, 0));

    expect(store.dispatch(startRun({ kind: 'review' }))).toBeNull();
  });

  it('leaves out premium questions for a free user', () => {
    store.dispatch(playRun(getExamActivity('module-2'), 5));

    expect(getDueIds()).toHaveLength(3);
  });

  it('counts only the latest answer to a question towards readiness', () => {
    store.dispatch(playRun({ kind: 'review' }, 0));

    expect(selectReadiness(store.getState())).toMatchObject({
      answerCount: 10,
      accuracy: 1,
      weakestTopic: null,
    });
  });
});
