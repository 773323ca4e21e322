import { getIsoWeek } from '@redstake/content';
import { baseApi } from '../api/baseApi';
import { noticeRaised } from '../noticeSlice';
import { selectWeeklyAttempt } from './progressSelectors';
import { uploadQueued, uploadRejected, uploadStored } from './progressSlice';

const PERMANENT_REJECTION_STATUSES = [400, 422];

const uploadAttempt =
  ({ week, questionIds, answers, finishedAt }) =>
  async (dispatch, getState, { session }) => {
    try {
      dispatch(
        uploadStored(
          await session.request('submitWeekly', { week, questionIds, answers, finishedAt }),
        ),
      );
      dispatch(baseApi.util.invalidateTags(['Groups', 'Duels']));
    } catch (error) {
      // Any other failure leaves the attempt queued for the next flush.
      if (PERMANENT_REJECTION_STATUSES.includes(error.status)) {
        dispatch(uploadRejected(week));
        dispatch(
          noticeRaised(
            error.code === 'WEEK_CLOSED'
              ? 'groups:weekly.uploadTooLate'
              : 'groups:weekly.uploadRejected',
          ),
        );
      }
    }
  };

/** Uploads the queued weekly attempts, one at a time. Uploads are idempotent. */
export const flushUploadQueue = () => async (dispatch, getState) => {
  for (const attempt of Object.values(getState().progress.uploadQueue)) {
    await dispatch(uploadAttempt(attempt));
  }
};

/** Uploads this week's attempt again, for a profile that was created after it was played. */
export const reuploadCurrentWeek =
  () =>
  async (dispatch, getState, { clock }) => {
    const attempt = selectWeeklyAttempt(getState(), getIsoWeek(clock.now()));
    if (!attempt) return;
    dispatch(uploadQueued(attempt));
    await dispatch(flushUploadQueue());
  };
