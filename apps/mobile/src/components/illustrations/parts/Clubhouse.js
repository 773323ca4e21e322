import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';
import Shadow from './Shadow';

/** A clubhouse about 140×80 units, with the origin at the centre of its base. */
export default function Clubhouse(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={4} radius={74} />
      <Rect x={34} y={-74} width={9} height={18} fill={palette.soil} />
      <Rect x={-62} y={-40} width={124} height={40} fill={palette.cream} />
      <Path d="M-70 -38L-52 -65H52L70 -38Z" fill={palette.redShade} />
      <Path d="M-22 0V-50L0 -72L22 -50V0Z" fill={palette.white} />
      <Curve d="M-27 -47L0 -74L27 -47" color={palette.red} width={5} />
      <Circle cy={-50} r={7} fill={palette.clubGreen} />
      <Curve d="M0 -54V-50H3" color={palette.white} width={1.2} />
      <Path d="M-10 0V-22a10 10 0 0 1 20 0V0Z" fill={palette.clubGreen} />
      <Path d="M-54 -30h24v18h-24ZM30 -30h24v18h-24Z" fill={palette.puddle} />
      <Curve
        d="M-42 -30v18M-54 -21h24M42 -30v18M30 -21h24M0 -31V0"
        color={palette.white}
        width={1.2}
      />
      <Rect x={-65} y={-3} width={130} height={4} rx={1} fill={palette.pathEdge} />
    </Placement>
  );
}
