import { Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';
import Shadow from './Shadow';

/** A gold cup 60 units tall, with the origin at the centre of its base. */
export default function Trophy(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={2} radius={22} />
      <Curve
        d="M-16 -53H-26C-27 -41 -21 -36 -12 -34M16 -53H26C27 -41 21 -36 12 -34"
        color={palette.yellowShade}
        width={3.4}
      />
      <Path
        d="M-18 -58H18C18 -38 12 -29 3 -26Q2 -16 10 -12H-10Q-2 -16 -3 -26C-12 -29 -18 -38 -18 -58Z"
        fill={palette.yellow}
      />
      <Path
        d="M10 -58H18C18 -38 12 -29 3 -26Q2 -16 10 -12H3Q0 -18 0 -27Q10 -34 10 -58Z"
        fill={palette.yellowShade}
      />
      <Curve d="M-18 -58H18" color={palette.yellowShade} width={3.4} />
      <Curve d="M-12 -52Q-12 -43 -8 -37" color={palette.white} width={2.4} opacity={0.7} />
      <Rect x={-16} y={-12} width={32} height={12} rx={2} fill={palette.soilDark} />
      <Rect x={-8} y={-8.5} width={16} height={5} rx={1} fill={palette.yellow} />
    </Placement>
  );
}
