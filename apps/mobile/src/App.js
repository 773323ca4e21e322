import { weakMapMemoize } from '@reduxjs/toolkit';
import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import AppearanceProvider from './context/AppearanceProvider';
import { DialogProvider } from './context/DialogContext';
import { ServicesContext } from './context/ServicesContext';
import ToastHost from './design-system/components/ToastHost';
import AppNavigation from './navigation/AppNavigation';
import { createAppStore } from './store/createAppStore';
import { launchApp, subscribeToDevice } from './store/lifecycleThunks';

// Android mounts the app again in the same runtime when it recreates the activity. A second store
// would compete with the first for the storage keys.
const getStore = weakMapMemoize(createAppStore);

/** The root component. An entry file supplies `services`; see ServicesContext for their shape. */
export default function App({ services, initialNavigationState }) {
  const store = getStore(services);

  useEffect(() => {
    const unsubscribe = store.dispatch(subscribeToDevice());
    store.dispatch(launchApp());
    return unsubscribe;
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppearanceProvider>
              <DialogProvider>
                <AppNavigation initialState={initialNavigationState} />
              </DialogProvider>
              <ToastHost />
            </AppearanceProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

App.propTypes = {
  services: PropTypes.shape({}).isRequired,
  initialNavigationState: PropTypes.shape({}),
};
