import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** Creates a hook that returns `createStyles(theme)`, computed once per theme. */
export function createStyleHook(createStyles) {
  const stylesByTheme = new WeakMap();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(createStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
