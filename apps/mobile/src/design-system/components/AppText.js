import PropTypes from 'prop-types';
import { Text } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { colorRolePropType, stylePropType, textVariantPropType } from '../propTypes';
import { getMaxFontScale } from '../typography';

/** Text in one of the type variants and colour roles. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { typography, colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

AppText.propTypes = {
  variant: textVariantPropType,
  color: colorRolePropType,
  isCentered: PropTypes.bool,
  style: stylePropType,
};
