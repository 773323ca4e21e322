import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A wild flower 28 units tall, with the origin at the base of its stem. */
export default function Flower({ color, ...placement }) {
  return (
    <Placement {...placement}>
      <Curve d="M0 0Q-2 -10 0 -22M-1 -5l6 -6" color={palette.treeDark} width={1.5} />
      <Path
        d="M-2 -25a3 3 0 1 1 4 0a3 3 0 1 1 1.4 4a3 3 0 1 1 -3.4 2.5a3 3 0 1 1 -3.4 -2.5a3 3 0 1 1 1.4 -4Z"
        fill={color}
      />
      <Circle cy={-22.2} r={2.2} fill={palette.yellow} />
    </Placement>
  );
}

Flower.propTypes = { color: PropTypes.string.isRequired };
