import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';

/** The unfilled path `d`, with round caps and joins. */
export default function Curve({ d, color, width = 2, opacity = 1 }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

Curve.propTypes = {
  d: PropTypes.string.isRequired,
  color: PropTypes.string.isRequired,
  width: PropTypes.number,
  opacity: PropTypes.number,
};
