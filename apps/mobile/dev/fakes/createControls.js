export const DEFAULT_CONTROLS = {
  /** Selects the simulated phone. Each has its own storage and online identity. */
  deviceName: 'phone-a',
  deviceLocales: ['en-GB'],
  isOnline: true,
  clockOffsetMs: 0,
  /** ok, readError or writeError */
  storageOutcome: 'ok',
  /** ok or readError */
  keychainOutcome: 'ok',
  /** Selects the store account. Phones with the same account can restore each other's purchase. */
  storeAccount: 'account-a',
  /** purchased, pending, cancelled, failed, unreachable, or delay (a slow failure) */
  billingOutcome: 'purchased',
  /** False simulates a subscription that the user cancelled in the store. */
  renewsSubscription: true,
  /** answer, refusal, error or delay */
  coachOutcome: 'answer',
  /** granted or denied */
  cameraPermission: 'granted',
  /** granted or denied */
  libraryPermission: 'granted',
};

/** Creates the observable settings that decide how the fakes behave. */
export function createControls(initialValues = {}) {
  let values = { ...DEFAULT_CONTROLS, ...initialValues };
  const listeners = new Set();
  return {
    get: () => values,
    set(changes) {
      values = { ...values, ...changes };
      listeners.forEach((listener) => listener(changes));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

/** Returns the request headers that pass `controls` on to the dev server. */
export function getDevHeaders(controls) {
  const { coachOutcome, clockOffsetMs } = controls.get();
  return { 'X-Dev-Coach-Outcome': coachOutcome, 'X-Dev-Clock-Offset-Ms': String(clockOffsetMs) };
}
