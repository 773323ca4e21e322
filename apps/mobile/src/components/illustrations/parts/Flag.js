import PropTypes from 'prop-types';
import { Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Hole from './Hole';
import Placement from './Placement';

/** A flagstick 80 units tall standing in the hole, with the origin at the hole's centre. */
export default function Flag({ color = palette.red, holeScale = 1, ...placement }) {
  return (
    <Placement {...placement}>
      <Hole scale={holeScale} />
      <Path d="M1 -79C12 -79 18 -71 32 -70C22 -63 12 -64 1 -58Z" fill={color} />
      <Path
        d="M1 -65C12 -69 20 -67 32 -70C22 -63 12 -64 1 -58Z"
        fill={palette.ink}
        fillOpacity={0.14}
      />
      <Rect x={-1.7} y={-81} width={3.4} height={84} rx={1.5} fill={palette.white} />
      <Rect x={0.6} y={-80} width={1.1} height={82} fill={palette.pathEdge} />
    </Placement>
  );
}

Flag.propTypes = { color: PropTypes.string, holeScale: PropTypes.number };
