import { Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** Shallow water about 150×40 units, centred on the origin. */
export default function Puddle(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-72 2C-80 -10 -50 -14 -36 -13C-20 -22 24 -22 38 -14C70 -16 84 -4 66 4C78 16 36 21 14 18C-14 24 -44 19 -46 12C-60 12 -70 8 -72 2Z"
        fill={palette.puddle}
      />
      <Ellipse cx={-68} cy={18} rx={10} ry={3} fill={palette.puddle} />
      <Ellipse cx={80} cy={13} rx={7} ry={2.4} fill={palette.puddle} />
      <Curve d="M-60 -3h16M42 -7h16M34 12h12" color={palette.shallowWater} />
    </Placement>
  );
}
