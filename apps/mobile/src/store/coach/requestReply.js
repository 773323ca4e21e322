import { ApiError } from '../../domain/ApiError';
import { getUtcOffsetMinutes } from '../../domain/time';
import { COACH_TIMEOUT_MS } from '../../config/timeouts';
import { applyTimeout } from '../applyTimeout';
import { selectIsPremium } from '../entitlementSlice';
import { receiptVerified } from '../identitySlice';
import { selectLanguage, selectPlayFormat } from '../settingsSlice';

const sendReceipt =
  () =>
  async (dispatch, getState, { session }) => {
    const { receipt } = getState().entitlement;
    try {
      await session.request('updateEntitlement', { receipt });
      dispatch(receiptVerified(receipt));
    } catch (error) {
      // With a rejected receipt the server still grants the free question.
      if (error.code !== 'RECEIPT_REJECTED') throw error;
    }
  };

const askCoach =
  (message) =>
  (dispatch, getState, { session, photos, clock }) =>
    session.request('askCoach', {
      messageId: message.id,
      text: message.text,
      photo: message.photoFileName && photos.getUploadPart(message.photoFileName),
      language: selectLanguage(getState()),
      playFormat: selectPlayFormat(getState()),
      utcOffsetMinutes: getUtcOffsetMinutes(clock.now()),
    });

/** Asks with the receipt verified. A server that still reports no premium gets it once more. */
const askAsPremium =
  (message, { isResend }) =>
  async (dispatch, getState) => {
    const { identity, entitlement } = getState();
    if (isResend || identity.verifiedReceipt !== entitlement.receipt) await dispatch(sendReceipt());
    try {
      return await dispatch(askCoach(message));
    } catch (error) {
      if (error.code !== 'COACH_QUOTA_EXCEEDED') throw error;
      if (isResend)
        throw new ApiError(
          'PREMIUM_NOT_CONFIRMED',
          'the server did not accept entitlement.receipt',
        );
      return dispatch(askAsPremium(message, { isResend: true }));
    }
  };

/** Resolves to the reply for `message`. The timeout also covers sign-up and the receipt upload. */
export const requestReply =
  (message) =>
  (dispatch, getState, { clock }) => {
    const isPremium = selectIsPremium(getState(), clock.now());
    const request = isPremium ? askAsPremium(message, { isResend: false }) : askCoach(message);
    return applyTimeout(dispatch(request), COACH_TIMEOUT_MS);
  };
