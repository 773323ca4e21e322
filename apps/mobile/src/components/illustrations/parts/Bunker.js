import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A bunker with its lip, about 210×66 units and centred on the origin. */
export default function Bunker(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-104 4C-108 -22 -72 -36 -38 -31S10 -26 40 -33S106 -26 106 0C106 26 60 32 20 30S-100 40 -104 4Z"
        fill={palette.rough}
      />
      <Path
        d="M-100 5C-103 -18 -70 -31 -38 -26S10 -21 40 -28S102 -22 102 1C102 25 60 31 20 29S-96 39 -100 5Z"
        fill={palette.sandLip}
      />
      <Path
        d="M-99 9C-96 -12 -68 -21 -38 -17S12 -12 42 -19S98 -15 102 3C100 25 60 31 20 29S-92 39 -99 9Z"
        fill={palette.sand}
      />
      <Curve
        d="M-80 4q16 -9 38 -7M-78 11q16 -9 38 -7M-73 18q15 -8 35 -7M46 12q20 1 36 -7M44 19q22 1 40 -7"
        color={palette.sandShade}
        width={1.6}
      />
    </Placement>
  );
}
