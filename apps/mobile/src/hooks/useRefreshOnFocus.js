import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { refreshOnlineData } from '../store/api/refreshOnlineData';

/** Refreshes the online data whenever the current screen gains focus. */
export function useRefreshOnFocus() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('focus', () => dispatch(refreshOnlineData())),
    [navigation, dispatch],
  );
}
