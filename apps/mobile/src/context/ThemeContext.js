import { createContext, useContext } from 'react';

export const ThemeContext = createContext(null);

/** Returns the active theme. */
export function useTheme() {
  return useContext(ThemeContext);
}
