import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { fillField, pressButton, renderApp, settleApp } from '../support/renderApp';

let backListeners;

const getNativeScreens = () => screen.UNSAFE_getAllByType('RNSScreen');

async function pressAndroidBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await settleApp();
}

async function startExam() {
  await renderApp({ tab: 'Learn', seeds: ['firstExamOpen'] });
  await pressButton('Start exam');
}

beforeEach(() => {
  backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

it('asks before Android Back leaves an exam', async () => {
  await startExam();

  await pressAndroidBack();

  expect(screen.getByText('Leave now?')).toBeOnTheScreen();
});

it('asks before the iOS back gesture leaves an exam', async () => {
  await startExam();
  const examScreen = getNativeScreens().find(({ props }) => props.preventNativeDismiss);

  fireEvent(examScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
  await settleApp();

  expect(screen.getByText('Leave now?')).toBeOnTheScreen();
});

it('clears a search on Android Back', async () => {
  await renderApp();
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await fillField('Search situations, rules and terms', 'bunker');

  await pressAndroidBack();
  platform.restore();

  expect(screen.getByRole('radio', { name: 'Stroke play' })).toBeOnTheScreen();
});

it('opens screens without animation when the system asks for reduced motion', async () => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
  await renderApp();

  await pressButton('Water');

  expect(getNativeScreens().at(-1).props.stackAnimation).toBe('none');
});
