import { Platform } from 'react-native';
import { COLORS_BY_THEME } from './colors';
import { createTypography } from './typography';

const CARD_SHADOW = Platform.select({
  android: { elevation: 1 },
  default: { boxShadow: '0 1px 3px rgba(20, 35, 27, 0.08)' },
});

/** Creates the theme `name`: light, dark or highContrast. */
export function createTheme(name, usesSystemFont) {
  const colors = COLORS_BY_THEME[name];
  const isHighContrast = name === 'highContrast';
  const border = { borderColor: colors.border, borderWidth: isHighContrast ? 2 : 1 };
  return {
    isDark: name === 'dark',
    colors,
    typography: createTypography(usesSystemFont),
    border,
    // Tinted fills wash out in sunlight, so that theme outlines them.
    outline: isHighContrast ? border : {},
    shadow: name === 'light' ? CARD_SHADOW : {},
  };
}
