import { AppState } from 'react-native';

/** Reports each return of the app to the foreground. */
export const lifecycle = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },
};
