import { createSlice } from '@reduxjs/toolkit';
import { consumeQuota } from '../../domain/coachQuota';
import { sliceRestored } from '../persistence/createPersistor';

// Android cannot read back a stored row of more than about 2 MB.
export const MESSAGE_HISTORY_LIMIT = 200;

function updateMessage(state, messageId, changes) {
  const message = state.messages.find(({ id }) => id === messageId);
  if (message) Object.assign(message, changes);
}

function insertMessage(state, index, message) {
  state.messages.splice(index, 0, message);
  if (state.messages.length > MESSAGE_HISTORY_LIMIT) state.messages.shift();
}

export const coachSlice = createSlice({
  name: 'coach',
  initialState: { messages: [], quota: { localDate: '', used: 0 }, hasConsented: false },
  reducers: {
    consentGiven(state) {
      state.hasConsented = true;
    },
    questionAdded(state, { payload: message }) {
      insertMessage(state, state.messages.length, message);
    },
    questionRetried(state, { payload: messageId }) {
      updateMessage(state, messageId, { status: 'pending', errorCode: null });
    },
    questionFailed(state, { payload: { messageId, errorCode } }) {
      updateMessage(state, messageId, { status: 'failed', errorCode });
    },
    replyReceived(state, { payload: reply }) {
      const questionIndex = state.messages.findIndex(({ id }) => id === reply.questionId);
      state.messages[questionIndex].status = 'done';
      insertMessage(state, questionIndex + 1, reply);
    },
    replyReported(state, { payload: messageId }) {
      updateMessage(state, messageId, { isReported: true });
    },
    photoFilesListed(state, { payload: fileNames }) {
      state.messages
        .filter(({ photoFileName }) => photoFileName && !fileNames.includes(photoFileName))
        .forEach(({ id }) => updateMessage(state, id, { photoFileName: null }));
    },
    quotaConsumed(state, { payload: nowMs }) {
      state.quota = consumeQuota(state.quota, nowMs);
    },
    // A pending question stays, because its reply is about to spend the quota.
    historyCleared(state) {
      state.messages = state.messages.filter(({ status }) => status === 'pending');
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sliceRestored, (state, { payload: { key } }) => {
      if (key !== 'coach') return;
      // A stored pending message belongs to a process that has been killed.
      state.messages
        .filter(({ status }) => status === 'pending')
        .forEach(({ id }) =>
          updateMessage(state, id, { status: 'failed', errorCode: 'INTERRUPTED' }),
        );
    }),
});

export const {
  consentGiven,
  questionAdded,
  questionRetried,
  questionFailed,
  replyReceived,
  replyReported,
  photoFilesListed,
  quotaConsumed,
  historyCleared,
} = coachSlice.actions;

/** Selects the chat history, oldest first. */
export const selectMessages = (state) => state.coach.messages;

/** Selects the message `messageId`, or undefined. */
export const selectMessage = (state, messageId) =>
  selectMessages(state).find(({ id }) => id === messageId);

/** Selects whether a question is waiting for its reply. */
export const selectIsCoachBusy = (state) =>
  selectMessages(state).some(({ status }) => status === 'pending');
