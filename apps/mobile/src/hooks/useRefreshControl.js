import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { refreshOnlineData } from '../store/api/refreshOnlineData';
import { useAsyncAction } from './useAsyncAction';

/** Refreshes the online data when the screen gains focus, and returns its pull-to-refresh control. */
export function useRefreshControl() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [refresh, isRefreshing] = useAsyncAction(() => dispatch(refreshOnlineData()));

  useEffect(
    () => navigation.addListener('focus', () => dispatch(refreshOnlineData())),
    [navigation, dispatch],
  );

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
