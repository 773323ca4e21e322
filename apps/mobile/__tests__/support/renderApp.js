import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createNavigationState } from '../../dev/createNavigationState.mjs';
import { applySeedStates } from '../../dev/seedStates';
import App from '../../src/App';
import { createTestPhone } from './createTestPhone';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const SETTLE_STEP_MS = 120;
const SETTLE_STEP_COUNT = 7;

/** Advances the fake clock, and runs the timers and renders that fall due. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets requests and animations finish. Renders happen between the steps, so chained ones do too. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

// A new `services` object gives the app a new store, as a new process would.
async function mountApp(services, route) {
  const view = render(
    <App services={{ ...services }} initialNavigationState={createNavigationState(route)} />,
  );
  // The native view reports the window's metrics, and the provider renders nothing until then.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: WINDOW_METRICS,
  });
  await settleApp();
  return view;
}

/**
 * Renders the whole app on `phone`, by default a new one. `seeds` are names from dev/seedStates.js,
 * and the other options select the first screen.
 */
export async function renderApp({
  controls,
  stored,
  phone = createTestPhone({ controls, stored }),
  seeds,
  ...route
} = {}) {
  if (seeds) await applySeedStates(phone.services, seeds);
  let view = await mountApp(phone.services, route);

  return {
    ...phone,
    async setControls(changes) {
      await act(async () => phone.controls.set(changes));
      await settleApp();
    },
    /** Simulates killing the app and starting it again. */
    async restart(nextRoute = route) {
      view.unmount();
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      view = await mountApp(phone.services, nextRoute);
    },
  };
}

/** Presses the control with `role` and `name`, then lets dialogs and requests finish. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settleApp();
}

export const pressButton = (name) => pressControl('button', name);

/** Replaces the text of the input labelled `label`. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
