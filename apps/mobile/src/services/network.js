import NetInfo from '@react-native-community/netinfo';
import { lifecycle } from './lifecycle';

// The default reachability probe requests a Google URL, which is blocked in China.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network connection. An unknown state counts as online. */
export const network = {
  subscribe(listener) {
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS delivers no connection events while the app is suspended.
    const unsubscribeFromForeground = lifecycle.subscribeToForeground(() => NetInfo.refresh());
    return () => {
      unsubscribeFromNetInfo();
      unsubscribeFromForeground();
    };
  },
};
