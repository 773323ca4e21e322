import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { layoutStyles } from '../layoutStyles';
import { colorRolePropType } from '../propTypes';
import { radii, touchTarget } from '../tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round button that shows only an icon. `label` is read by screen readers. */
export default function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  isDisabled = false,
}) {
  const { colors } = useTheme();
  const fill = background && { backgroundColor: colors[isDisabled ? 'track' : background] };
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, layoutStyles.centered, fill]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'textMuted' : color} />
    </Touchable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  onPress: PropTypes.func.isRequired,
  color: colorRolePropType,
  background: colorRolePropType,
  isDisabled: PropTypes.bool,
};

const styles = StyleSheet.create({
  button: { width: touchTarget.regular, height: touchTarget.regular, borderRadius: radii.pill },
});
