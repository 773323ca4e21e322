import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from '../layoutStyles';
import { stylePropType } from '../propTypes';
import { radii, spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryContainer' },
  destructive: { foreground: 'error', background: 'errorContainer' },
  onHero: { foreground: 'hero', background: 'onHero' },
  text: { foreground: 'primary', background: null },
};

/** A labelled button. While `isLoading` it shows a spinner and ignores presses. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  style,
}) {
  const { colors, outline } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  const color = isDisabled ? 'textMuted' : foreground;
  const fill = background && [
    styles.filled,
    outline,
    { backgroundColor: colors[isDisabled ? 'track' : background] },
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fill, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={background ? 'subheading' : 'label'}
        color={color}
        isCentered
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANTS)),
  icon: PropTypes.string,
  isLoading: PropTypes.bool,
  isDisabled: PropTypes.bool,
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: touchTarget.regular,
    maxWidth: '100%',
    minHeight: touchTarget.regular,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  filled: { minHeight: touchTarget.large, paddingHorizontal: spacing.lg },
});
