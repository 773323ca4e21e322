import PropTypes from 'prop-types';
import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A fallen leaf 30 units long, centred on the origin. */
export default function Leaf({ color = palette.orange, ...placement }) {
  return (
    <Placement {...placement}>
      <Path d="M-13 0C-8 -10 7 -9 15 0C7 8 -8 9 -13 0Z" fill={color} />
      <Curve
        d="M-18 1L-12 0H9M-6 0l5 -4M-2 0l5 3.5"
        color={palette.soilDark}
        width={1}
        opacity={0.6}
      />
    </Placement>
  );
}

Leaf.propTypes = { color: PropTypes.string };
