import { QUESTION_FACTS_BY_ID, UNANSWERED } from '@redstake/content';
import { createSlice, original } from '@reduxjs/toolkit';
import { advanceTimer } from '../../domain/quiz/examTimer';
import { createAttempt, hasDeferredFeedback } from '../../domain/quiz/run';
import { scheduleReview } from '../../domain/reviewSchedule';
import { toIsoString } from '../../domain/time';
import { identityCleared, onlineDataDeleted } from '../identitySlice';

// Android cannot read back a stored row of more than about 2 MB.
export const ATTEMPT_HISTORY_LIMIT = 100;
const WEEKLY_HISTORY_LIMIT = 8;

function recordAnswer(state, { questionId, answer, nowMs }) {
  const isCorrect = QUESTION_FACTS_BY_ID.get(questionId).correct === answer;
  const card = state.reviewCards[questionId];
  state.correctnessById[questionId] = isCorrect;
  if (card || !isCorrect) state.reviewCards[questionId] = scheduleReview(card, isCorrect, nowMs);
}

function recordExamResult(state, { id, examId, score, passed, finishedAt }) {
  if (score <= state.bestResults[examId]?.score) return;
  state.bestResults[examId] = { score, passed };
  if (passed) {
    const certificate = state.certificates[examId] ?? { id, examId, publicSlug: null };
    state.certificates[examId] = { ...certificate, score, issuedAt: finishedAt };
  }
}

function recordWeeklyResult(state, attempt) {
  state.weeklyAttempts = [...state.weeklyAttempts, attempt].slice(-WEEKLY_HISTORY_LIMIT);
  state.uploadQueue[attempt.week] = attempt;
}

export const progressSlice = createSlice({
  name: 'progress',
  initialState: {
    completedLessons: {},
    activeRun: null,
    attempts: [],
    bestResults: {},
    certificates: {},
    correctnessById: {},
    reviewCards: {},
    weeklyAttempts: [],
    uploadQueue: {},
  },
  reducers: {
    lessonCompleted(state, { payload: { lessonId, nowMs } }) {
      state.completedLessons[lessonId] ??= { completedAt: toIsoString(nowMs) };
    },
    runStarted(state, { payload: run }) {
      state.activeRun = run;
    },
    questionOpened(state, { payload: questionIndex }) {
      if (state.activeRun) state.activeRun.questionIndex = questionIndex;
    },
    questionAnswered(state, { payload: { questionIndex, answer, nowMs } }) {
      const run = state.activeRun;
      if (!run) return;
      if (hasDeferredFeedback(run)) {
        run.answers[questionIndex] = answer;
      } else if (run.answers[questionIndex] === UNANSWERED) {
        run.answers[questionIndex] = answer;
        recordAnswer(state, { questionId: run.questionIds[questionIndex], answer, nowMs });
      }
    },
    timerAdvanced(state, { payload: nowMs }) {
      state.activeRun.timer = advanceTimer(state.activeRun.timer, nowMs);
    },
    runDiscarded(state) {
      state.activeRun = null;
    },
    runFinished(state, { payload: nowMs }) {
      const { activeRun, attempts } = original(state);
      if (!activeRun) return;
      const attempt = createAttempt(activeRun, nowMs);
      state.activeRun = null;
      state.attempts = [...attempts, attempt].slice(-ATTEMPT_HISTORY_LIMIT);
      if (attempt.examId) recordExamResult(state, attempt);
      if (attempt.week) recordWeeklyResult(state, attempt);
      if (hasDeferredFeedback(attempt)) {
        attempt.answers.forEach((answer, index) => {
          if (answer !== UNANSWERED)
            recordAnswer(state, { questionId: attempt.questionIds[index], answer, nowMs });
        });
      }
    },
    uploadQueued(state, { payload: attempt }) {
      state.uploadQueue[attempt.week] = attempt;
    },
    // The server keeps a user's first upload of a week, which can predate a reinstall.
    uploadStored(state, { payload: { week, answers, finishedAt } }) {
      delete state.uploadQueue[week];
      const applyStoredAnswers = (attempt) =>
        attempt.week === week
          ? createAttempt({ ...attempt, answers }, Date.parse(finishedAt))
          : attempt;
      state.weeklyAttempts = state.weeklyAttempts.map(applyStoredAnswers);
      state.attempts = state.attempts.map(applyStoredAnswers);
    },
    uploadRejected(state, { payload: week }) {
      delete state.uploadQueue[week];
    },
    publicSlugChanged(state, { payload: { examId, publicSlug } }) {
      state.certificates[examId].publicSlug = publicSlug;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(identityCleared, (state) => {
        Object.keys(state.certificates).forEach((examId) => {
          state.certificates[examId].publicSlug = null;
        });
      })
      .addCase(onlineDataDeleted, (state) => {
        state.uploadQueue = {};
      }),
});

export const {
  lessonCompleted,
  runStarted,
  questionOpened,
  questionAnswered,
  timerAdvanced,
  runDiscarded,
  runFinished,
  uploadQueued,
  uploadStored,
  uploadRejected,
  publicSlugChanged,
} = progressSlice.actions;
