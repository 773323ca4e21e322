import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { checkAccess, selectCanAccess, selectIsPremium } from '../store/entitlementSlice';
import { useNow } from './useNow';

/** Returns whether the user has premium now. */
export function useIsPremium() {
  const nowMs = useNow();
  return useSelector((state) => selectIsPremium(state, nowMs));
}

/** Returns whether `activity` should be drawn with a lock. */
export function useIsLocked(activity) {
  const nowMs = useNow();
  return useSelector((state) => !selectCanAccess(state, activity, nowMs));
}

/** Returns a function that resolves to true if `activity` may start, and else opens the paywall. */
export function useRequireAccess() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return async (activity) => {
    const canAccess = await dispatch(checkAccess(activity));
    if (!canAccess) navigation.navigate('Paywall');
    return canAccess;
  };
}
