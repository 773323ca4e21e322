import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A tree crown about 100×70 units, centred on the origin. */
export default function Foliage(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-32 27A19 19 0 0 1 -39 -9A20 20 0 0 1 -16 -27A22 22 0 0 1 22 -24A18 18 0 0 1 39 -5A17 17 0 0 1 29 27A24 24 0 0 1 0 28A26 26 0 0 1 -32 27Z"
        fill={palette.treeDark}
      />
      <Path
        d="M-34 -7A15 15 0 0 1 -14 -22A18 18 0 0 1 18 -20Q16 -9 5 -12Q-1 -1 -12 -6Q-24 3 -34 -7ZM10 7A13 13 0 0 1 35 1Q35 10 26 9Q18 15 10 7ZM-40 13A10 10 0 0 1 -21 10Q-28 21 -40 13Z"
        fill={palette.treeLight}
      />
      <Curve
        d="M-22 -12l2 -3M-3 -22l2 -3M5 -20l3 -1M21 1l3 -2"
        color={palette.treeHighlight}
        width={2.2}
      />
    </Placement>
  );
}
