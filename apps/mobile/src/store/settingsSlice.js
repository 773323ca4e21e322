import { createSlice } from '@reduxjs/toolkit';
import { resolveFormatLocale, resolveLanguage } from '../domain/language';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    appearance: 'system',
    handedness: 'right',
    playFormat: 'strokePlay',
    language: null,
    displayName: null,
    ballSearchStartedAtMs: null,
  },
  reducers: {
    settingsChanged(state, { payload: changes }) {
      Object.assign(state, changes);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;

/** Selects `strokePlay` or `matchPlay`. */
export const selectPlayFormat = (state) => state.settings.playFormat;

/** Selects the active language: the saved override, or else the device's. */
export const selectLanguage = (state) =>
  resolveLanguage(state.settings.language, state.device.locales);

/** Selects the locale tag for dates and numbers. */
export const selectFormatLocale = (state) =>
  resolveFormatLocale(selectLanguage(state), state.device.locales);
