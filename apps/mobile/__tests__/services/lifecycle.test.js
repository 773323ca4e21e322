import { AppState } from 'react-native';
import { emitAppState } from './nativeModules';
import { lifecycle } from '../../src/services/lifecycle';

describe('lifecycle', () => {
  it('reports only the return to the foreground', () => {
    const listener = jest.fn();
    lifecycle.subscribeToForeground(listener);

    ['inactive', 'background', 'active'].forEach(emitAppState);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes its subscription', () => {
    const unsubscribe = lifecycle.subscribeToForeground(jest.fn());

    unsubscribe();

    expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
  });
});
