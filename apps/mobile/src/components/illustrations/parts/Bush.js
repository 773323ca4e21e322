import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';
import Shadow from './Shadow';

/** A dense bush about 130×72 units, with the origin at the centre of its base. */
export default function Bush(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={5} radius={68} />
      <Path
        d="M-48 0A19 19 0 0 1 -50 -37A24 24 0 0 1 -20 -58A27 27 0 0 1 30 -53A19 19 0 0 1 51 -33A17 17 0 0 1 48 0Z"
        fill={palette.treeDark}
      />
      <Path
        d="M-15 -51A21 21 0 0 1 24 -50Q18 -40 9 -45Q0 -37 -6 -46Q-13 -44 -15 -51ZM-46 -35A18 18 0 0 1 -20 -51Q-14 -40 -24 -37Q-27 -29 -35 -33Q-42 -29 -46 -35ZM20 -26A15 15 0 0 1 48 -30Q47 -21 39 -23Q33 -16 28 -23Q22 -21 20 -26ZM-60 -17A12 12 0 0 1 -38 -22Q-38 -14 -46 -15Q-54 -10 -60 -17Z"
        fill={palette.treeLight}
      />
      <Curve
        d="M-2 -58l3 -4M7 -55l4 -2M-34 -43l2 -4M33 -32l3 -3M-51 -22l2 -3M-12 -29l-3 -3M5 -28l2 -4M46 -11l4 -2M-28 -14l-3 -3"
        color={palette.treeHighlight}
        width={2.6}
      />
    </Placement>
  );
}
