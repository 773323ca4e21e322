import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';

/** The dotted path `d` of a moving ball or club. */
export default function Trail({ d, color = palette.ink }) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeOpacity={0.7}
      strokeWidth={2}
      strokeLinecap="round"
      strokeDasharray="1 5.5"
    />
  );
}

Trail.propTypes = {
  d: PropTypes.string.isRequired,
  color: PropTypes.string,
};
