import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';
import Shadow from './Shadow';

/** A stone 20 units wide, with the origin at its base. */
export default function Stone(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={2} radius={11} />
      <Path d="M-10 -2L-7 -9L1 -12L8 -8L10 -1Q0 3 -10 -2Z" fill={palette.steel} />
      <Path d="M-10 -2L-7 -9L1 -12L5 -9.5L-1 -5Z" fill={palette.pathEdge} />
    </Placement>
  );
}
