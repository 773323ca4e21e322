import { Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A half-submerged ball inside ripples, with the origin on the waterline. */
export default function SubmergedBall(placement) {
  return (
    <Placement {...placement}>
      <Ellipse
        rx={32}
        ry={10}
        fill="none"
        stroke={palette.white}
        strokeWidth={1.4}
        strokeOpacity={0.5}
      />
      <Ellipse
        rx={19}
        ry={5.6}
        fill="none"
        stroke={palette.white}
        strokeWidth={1.6}
        strokeOpacity={0.85}
      />
      <Path d="M-10 0A10.1 10.1 0 1 1 10 0Q0 4 -10 0Z" fill={palette.white} />
      <Path d="M-10 0Q6 1 8 -7.5Q10.6 -4 10 0Q0 4 -10 0Z" fill={palette.ballShade} />
    </Placement>
  );
}
