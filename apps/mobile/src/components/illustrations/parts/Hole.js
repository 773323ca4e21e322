import { Ellipse } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** The hole, 20 units wide and centred on the origin. */
export default function Hole(placement) {
  return (
    <Placement {...placement}>
      <Ellipse rx={10} ry={3.6} fill={palette.soil} />
      <Ellipse cy={0.7} rx={9.2} ry={2.9} fill={palette.ink} />
    </Placement>
  );
}
