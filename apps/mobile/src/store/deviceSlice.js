import { createSlice } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { locales: [], isOnline: true },
  reducers: {
    deviceChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
});

export const { deviceChanged } = deviceSlice.actions;

/** Selects false only when the device reports that it has no connection. */
export const selectIsOnline = (state) => state.device.isOnline;
