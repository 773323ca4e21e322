import { createContext, useContext } from 'react';

export const ReducedMotionContext = createContext(false);

/** Returns whether the system asks for reduced motion. */
export function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
