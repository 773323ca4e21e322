import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A pond with its bank, about 210×64 units and centred on the origin. */
export default function Pond(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-104 4C-108 -18 -60 -26 -24 -29S96 -38 106 -8C114 20 50 34 -10 34S-100 24 -104 4Z"
        fill={palette.rough}
      />
      <Path
        d="M-96 4C-98 -14 -56 -22 -22 -25S90 -33 98 -7C104 17 46 30 -10 30S-93 21 -96 4Z"
        fill={palette.deepWater}
      />
      <Path
        d="M-95 7C-90 -9 -54 -16 -22 -19S84 -27 98 -2C98 18 46 30 -10 30S-88 22 -95 7Z"
        fill={palette.water}
      />
      <Curve d="M42 -10h22M56 -4h20M-70 8h14M30 20h18" color={palette.puddle} />
    </Placement>
  );
}
