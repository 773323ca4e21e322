/** The panel and the app frame communicate through these localStorage keys. */
export const CONTROLS_KEY = 'preview/controls';
export const SHARED_CONTENT_KEY = 'preview/shared-content';
export const SEED_STATES_KEY = 'preview/seed-states';

/** Returns the controls that the panel has changed. */
export function readSavedControls() {
  return JSON.parse(localStorage.getItem(CONTROLS_KEY)) ?? {};
}

/** Calls `listener` with the parsed value when another frame writes `key`. Returns an unsubscriber. */
export function subscribeToKey(key, listener) {
  const handleEvent = (event) => {
    if (event.key === key) listener(JSON.parse(event.newValue));
  };
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}
