import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { useNoticeToasts } from '../hooks/useNoticeToasts';
import { selectIsStorageLoaded } from '../store/persistence/storageSlice';
import RootStackNavigator from './RootStackNavigator';

/** Mounts the navigators once the stored settings have been read, so no screen changes theme. */
export default function AppNavigation({ initialState }) {
  const { colors, isDark } = useTheme();
  const isStorageLoaded = useSelector(selectIsStorageLoaded);
  useNoticeToasts();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.error },
    }),
    [colors, isDark],
  );

  if (!isStorageLoaded) return null;
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <RootStackNavigator />
    </NavigationContainer>
  );
}

AppNavigation.propTypes = { initialState: PropTypes.shape({}) };
