import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import PropTypes from 'prop-types';
import { useTheme } from '../../context/ThemeContext';
import { colorRolePropType } from '../propTypes';

/** A decorative Ionicons glyph. The surrounding control carries the accessibility label. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: colorRolePropType,
};
