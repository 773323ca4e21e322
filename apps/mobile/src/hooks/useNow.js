import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { MINUTE_MS } from '../domain/time';

/**
 * Returns the current time, and renders again at each multiple of `intervalMs` and on return to the
 * foreground. The default interval therefore includes local midnight and the end of the week.
 */
export function useNow(intervalMs = MINUTE_MS) {
  const { clock, lifecycle } = useServices();
  const [tickCount, tick] = useReducer((count) => count + 1, 0);

  useEffect(() => lifecycle.subscribeToForeground(tick), [lifecycle]);
  useEffect(() => {
    const timeoutId = setTimeout(tick, intervalMs - (clock.now() % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [clock, intervalMs, tickCount]);

  return clock.now();
}
