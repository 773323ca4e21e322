import { createAction, createSlice } from '@reduxjs/toolkit';

/** The server has deleted the user's online data. */
export const onlineDataDeleted = createAction('identity/onlineDataDeleted');

const initialState = { userId: null, verifiedReceipt: null };

/** What the app knows of its online identity. The token itself never enters the store. */
export const identitySlice = createSlice({
  name: 'identity',
  initialState,
  reducers: {
    identityLoaded(state, { payload: userId }) {
      state.userId = userId;
    },
    identityCleared: () => initialState,
    receiptVerified(state, { payload: receipt }) {
      state.verifiedReceipt = receipt;
    },
  },
});

export const { identityLoaded, identityCleared, receiptVerified } = identitySlice.actions;

/** Selects the id of the online profile, or null before the first request has loaded it. */
export const selectUserId = (state) => state.identity.userId;
