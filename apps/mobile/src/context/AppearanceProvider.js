import PropTypes from 'prop-types';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, StatusBar, useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { createTheme } from '../design-system/themes';
import { CJK_LANGUAGES } from '../domain/language';
import { ReducedMotionContext } from '../hooks/useReducedMotion';
import { createI18n } from '../i18n/createI18n';
import { selectLanguage } from '../store/settingsSlice';
import { ThemeContext } from './ThemeContext';
import { COLORS_BY_THEME } from '../design-system/colors';

function useSystemReducedMotion() {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
}

/** Provides the language, theme and motion preference that follow from the settings and device. */
export default function AppearanceProvider({ children }) {
  const language = useSelector(selectLanguage);
  const appearance = useSelector((state) => state.settings.appearance);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = appearance in COLORS_BY_THEME ? appearance : systemThemeName;
  const usesSystemFont = CJK_LANGUAGES.includes(language);
  const isMotionReduced = useSystemReducedMotion();

  const i18n = useMemo(() => createI18n(language), [language]);
  const theme = useMemo(() => createTheme(themeName, usesSystemFont), [themeName, usesSystemFont]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={theme}>
        <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
        <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
      </ThemeContext>
    </I18nextProvider>
  );
}

AppearanceProvider.propTypes = { children: PropTypes.node.isRequired };
