import PropTypes from 'prop-types';
import { Ellipse } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';

/** A ground shadow centred on (`x`, `y`), with the horizontal radius `radius`. */
export default function Shadow({ x = 0, y = 0, radius }) {
  return (
    <Ellipse
      cx={x}
      cy={y}
      rx={radius}
      ry={1.5 + radius * 0.12}
      fill={palette.ink}
      fillOpacity={0.15}
    />
  );
}

Shadow.propTypes = {
  x: PropTypes.number,
  y: PropTypes.number,
  radius: PropTypes.number.isRequired,
};
