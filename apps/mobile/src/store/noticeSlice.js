import { createSlice } from '@reduxjs/toolkit';

/** The latest message about background work, as `{ messageKey }`. No screen started that work. */
export const noticeSlice = createSlice({
  name: 'notice',
  initialState: null,
  reducers: {
    noticeRaised: (state, { payload: messageKey }) => ({ messageKey }),
    noticeDismissed: () => null,
  },
});

export const { noticeRaised, noticeDismissed } = noticeSlice.actions;
