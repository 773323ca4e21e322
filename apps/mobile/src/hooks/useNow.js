import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { MINUTE_MS } from '../domain/time';

/**
 * Returns the current time, and renders again at each multiple of `intervalMs` and on return to the
 * foreground. The default interval therefore includes local midnight and the end of the week.
 */
export function useNow(intervalMs = MINUTE_MS) {
  const { clock, lifecycle } = useServices();
  const [tickCount, requestRender] = useReducer((count) => count + 1, 0);

  useEffect(() => lifecycle.subscribeToForeground(requestRender), [lifecycle]);
  useEffect(() => {
    const timeoutId = setTimeout(requestRender, intervalMs - (clock.now() % intervalMs));
    return () => clearTimeout(timeoutId);
  }, [clock, intervalMs, tickCount]);

  return clock.now();
}
