import { RefreshControl } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../context/ThemeContext';
import { refreshOnlineData } from '../store/api/refreshOnlineData';
import { useAsyncAction } from './useAsyncAction';
import { useRefreshOnFocus } from './useRefreshOnFocus';

/** Refreshes the online data when the screen gains focus, and returns its pull-to-refresh control. */
export function useRefreshControl() {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const [refresh, isRefreshing] = useAsyncAction(() => dispatch(refreshOnlineData()));

  useRefreshOnFocus();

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
