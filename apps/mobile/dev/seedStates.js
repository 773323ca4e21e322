import { EXAMS, LESSON_FACTS, QUESTION_FACTS_BY_ID } from '@redstake/content';
import { getExamActivity } from '../src/domain/quiz/run';
import { createAppStore } from '../src/store/createAppStore';
import { purchasePlan } from '../src/store/entitlementSlice';
import { loadStoredState } from '../src/store/lifecycleThunks';
import { selectActiveRun } from '../src/store/progress/progressSelectors';
import { lessonCompleted } from '../src/store/progress/progressSlice';
import { answerQuestion, finishRun, startRun } from '../src/store/progress/runThunks';

/** Returns a thunk that completes the first `lessonCount` lessons. */
const completeLessons =
  (lessonCount) =>
  (dispatch, getState, { clock }) => {
    LESSON_FACTS.slice(0, lessonCount).forEach(({ id }) =>
      dispatch(lessonCompleted({ lessonId: id, nowMs: clock.now() })),
    );
  };

/** Returns a thunk that plays `activity` to its end, with the first `wrongCount` answers wrong. */
export const playRun = (activity, wrongCount) => (dispatch, getState) => {
  dispatch(startRun(activity));
  selectActiveRun(getState()).questionIds.forEach((questionId, index) => {
    const { correct, choiceIds } = QUESTION_FACTS_BY_ID.get(questionId);
    dispatch(
      answerQuestion(index, index < wrongCount ? (correct + 1) % choiceIds.length : correct),
    );
  });
  dispatch(finishRun());
};

/** The thunks that produce each seed state. */
export const SEED_STATES = {
  premium: [purchasePlan('yearly')],
  firstExamOpen: [completeLessons(4)],
  courseStarted: [
    completeLessons(6),
    playRun(getExamActivity('module-1'), 1),
    playRun({ kind: 'quick' }, 4),
    playRun({ kind: 'quick' }, 2),
  ],
  simulationStarted: [startRun(getExamActivity('simulation-standard'))],
  courseComplete: [
    completeLessons(LESSON_FACTS.length),
    ...EXAMS.map(({ id }) => playRun(getExamActivity(id), 1)),
  ],
};

/** Writes the seed states `names` to `services.storage`, through the app's own store. */
export async function applySeedStates(services, names) {
  const store = createAppStore(services);
  await store.dispatch(loadStoredState());
  for (const thunk of names.flatMap((name) => SEED_STATES[name])) {
    await store.dispatch(thunk);
  }
  await store.dispatch((dispatch, getState, { persistors }) =>
    Promise.all(Object.values(persistors).map((persistor) => persistor.flush())),
  );
}
