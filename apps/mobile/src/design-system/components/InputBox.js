import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { createStyleHook } from '../createStyleHook';
import { stylePropType } from '../propTypes';
import { radii, spacing, touchTarget } from '../tokens';
import Row from './Row';

/**
 * A bordered text input. It is uncontrolled and takes no `maxLength`, because both break CJK
 * composition on iOS.
 */
export default function InputBox({
  leading,
  trailing,
  hasError = false,
  style,
  inputStyle,
  onFocus,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap="sm"
      style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}
    >
      {leading}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputStyle]}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

InputBox.propTypes = {
  leading: PropTypes.node,
  trailing: PropTypes.node,
  hasError: PropTypes.bool,
  style: stylePropType,
  inputStyle: stylePropType,
  onFocus: PropTypes.func,
};

const useStyles = createStyleHook(({ colors, border, typography }) => ({
  box: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...border,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    ...typography.body,
    // A line height shifts the text of a single-line input off centre on iOS.
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget.regular,
    paddingVertical: spacing.md + 2,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
