import { getLocalDate, toIsoString } from '../../domain/time';
import { selectIsPremium } from '../entitlementSlice';
import {
  historyCleared,
  photoFilesListed,
  questionAdded,
  questionFailed,
  questionRetried,
  quotaConsumed,
  replyReceived,
  selectIsCoachBusy,
  selectMessage,
  selectMessages,
} from './coachSlice';
import { requestReply } from './requestReply';

/** After these failures the server may hold a reply that it has already charged for. */
const LOST_REPLY_ERROR_CODES = ['TIMEOUT', 'NETWORK_ERROR', 'INTERRUPTED'];

function selectPhotoFileNames(state) {
  return selectMessages(state).flatMap(({ photoFileName }) => photoFileName ?? []);
}

/** Deletes each of `fileNames` that no message refers to. */
export const removeUnusedPhotos =
  (fileNames) =>
  (dispatch, getState, { photos }) => {
    const usedFileNames = selectPhotoFileNames(getState());
    // A file whose deletion fails is found again at the next launch.
    return Promise.allSettled(
      fileNames
        .filter((fileName) => !usedFileNames.includes(fileName))
        .map((fileName) => photos.remove(fileName)),
    );
  };

/** Deletes the photos of unsent drafts, and detaches those that a backup did not restore. */
export const reconcilePhotos =
  () =>
  async (dispatch, getState, { photos }) => {
    const fileNames = await photos.listFileNames().catch(() => null);
    if (!fileNames) return;
    dispatch(photoFilesListed(fileNames));
    await dispatch(removeUnusedPhotos(fileNames));
  };

/** Dispatches `action`, then deletes the photos of the messages that it removed. */
const changeHistory = (action) => (dispatch, getState) => {
  const fileNames = selectPhotoFileNames(getState());
  dispatch(action);
  return dispatch(removeUnusedPhotos(fileNames));
};

/** Requests the reply to the pending `question`. Resolves to `{ answer }` or `{ errorCode }`. */
const deliverQuestion =
  (question, { isCharged }) =>
  async (dispatch, getState, { clock, random }) => {
    // The server charges the day on which the request starts.
    const sentAtMs = clock.now();
    try {
      const { answer, ruleRefs } = await dispatch(requestReply(question));
      const reply = {
        id: random.createUuid(),
        role: 'coach',
        questionId: question.id,
        text: answer,
        ruleRefs,
        status: 'done',
        createdAt: toIsoString(clock.now()),
      };
      dispatch(changeHistory(replyReceived(reply)));
      if (isCharged && !selectIsPremium(getState(), sentAtMs)) dispatch(quotaConsumed(sentAtMs));
      return { answer };
    } catch ({ code: errorCode = 'INTERNAL_ERROR' }) {
      if (errorCode === 'COACH_QUOTA_EXCEEDED') dispatch(quotaConsumed(sentAtMs));
      dispatch(questionFailed({ messageId: question.id, errorCode }));
      return { errorCode };
    }
  };

/** Adds a question to the chat and sends it, unless one is pending. Resolves to its outcome. */
export const sendQuestion =
  ({ text, photoFileName }) =>
  async (dispatch, getState, { clock, random }) => {
    if (selectIsCoachBusy(getState())) return {};
    const question = {
      id: random.createUuid(),
      role: 'user',
      text,
      photoFileName,
      ruleRefs: [],
      status: 'pending',
      createdAt: toIsoString(clock.now()),
    };
    dispatch(changeHistory(questionAdded(question)));
    return dispatch(deliverQuestion(question, { isCharged: true }));
  };

/** Sends a failed question again under the same id, whatever the quota. Resolves to its outcome. */
export const retryQuestion =
  (messageId) =>
  async (dispatch, getState, { clock }) => {
    if (selectIsCoachBusy(getState())) return {};
    const question = selectMessage(getState(), messageId);
    const wasChargedOnEarlierDay =
      LOST_REPLY_ERROR_CODES.includes(question.errorCode) &&
      getLocalDate(Date.parse(question.createdAt)) !== getLocalDate(clock.now());
    dispatch(questionRetried(messageId));
    return dispatch(deliverQuestion(question, { isCharged: !wasChargedOnEarlierDay }));
  };

/** Removes the chat history and its photos. The quota is unchanged. */
export const clearHistory = () => changeHistory(historyCleared());
