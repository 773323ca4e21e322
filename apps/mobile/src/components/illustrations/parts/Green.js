import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A putting green with its fringe, about 240×66 units and centred on the origin. */
export default function Green(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-120 2C-122 -20 -70 -30 -20 -30S120 -36 121 -4C122 22 60 34 -4 34S-118 24 -120 2Z"
        fill={palette.fringe}
      />
      <Path
        d="M-109 1C-110 -17 -64 -26 -18 -26S109 -31 110 -5C111 17 56 28 -4 28S-108 20 -109 1Z"
        fill={palette.green}
      />
      <Path
        d="M-40 -25L-18 -26L-54 25L-78 20ZM10 -26L34 -27L6 28L-24 27ZM60 -25L82 -22L66 20L38 26Z"
        fill={palette.greenStripe}
      />
    </Placement>
  );
}
