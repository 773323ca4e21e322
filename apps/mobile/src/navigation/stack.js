import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import CrashFallback from '../components/common/CrashFallback';
import { useReducedMotion } from '../hooks/useReducedMotion';

export const Stack = createNativeStackNavigator();

function renderScreenLayout(screen) {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{screen.children}</ErrorBoundary>;
}

/** Returns the props that every stack navigator shares. Each screen gets an error boundary. */
export function useStackProps() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return { screenOptions: { headerShown: false, animation }, screenLayout: renderScreenLayout };
}
