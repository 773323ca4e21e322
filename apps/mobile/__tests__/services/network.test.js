import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter } from 'react-native';
import { emitAppState, nativeModules } from './nativeModules';
import { network } from '../../src/services/network';

// iOS reports no `isInternetReachable`, which is what starts the library's probe.
const WIFI_STATE = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };

function emitNetworkState(state) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
}

describe('network', () => {
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(async () => {
    global.fetch = jest.fn(async () => ({ status: 204 }));
    unsubscribe = network.subscribe(listener);
    await flushPromises();
  });

  afterEach(() => unsubscribe());

  it('reports the state at launch', () => {
    expect(listener).toHaveBeenNthCalledWith(1, false);
  });

  it.each([
    [WIFI_STATE, true],
    [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
    [{ type: 'none', isConnected: false }, false],
    [{ type: 'unknown', isConnected: null }, true],
  ])('reports %j as isOnline=%s', (state, expectedIsOnline) => {
    listener.mockClear();

    emitNetworkState(state);

    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  });

  it('sends no reachability probe', () => {
    emitNetworkState(WIFI_STATE);

    expect(global.fetch).not.toHaveBeenCalled();
  });

  it('detects a connection that returned while the app was suspended', async () => {
    emitNetworkState({ type: 'none', isConnected: false });
    nativeModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(WIFI_STATE);

    emitAppState('active');
    await flushPromises();

    expect(listener).toHaveBeenLastCalledWith(true);
  });

  it('stops reporting after unsubscribing', () => {
    unsubscribe();
    listener.mockClear();

    emitNetworkState(WIFI_STATE);

    expect(listener).not.toHaveBeenCalled();
  });
});
