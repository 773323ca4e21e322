import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Ball from './Ball';
import Curve from './Curve';
import Placement from './Placement';

/** A crow that flies to the right with a ball in its beak, centred on the origin. */
export default function Crow(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M2 -6Q2 -28 20 -42L19 -34L25 -36L21 -26L26 -26Q22 -14 16 -4Z"
        fill={palette.charcoal}
      />
      <Curve d="M-6 10l-6 10l-6 2M2 11l-4 11l-6 2" color={palette.charcoal} width={1.8} />
      <Path
        d="M-54 4L-26 0Q-6 -12 16 -8C22 -20 38 -16 38 -6Q38 4 26 5Q6 20 -26 9L-48 19L-47 13L-54 12L-50 8Z"
        fill={palette.ink}
      />
      <Path
        d="M12 -2C10 -24 -12 -40 -40 -42L-32 -34L-41 -33L-30 -26L-37 -23L-25 -17L-29 -13Q-14 2 12 -2Z"
        fill={palette.navy}
      />
      <Ball x={50} y={-3} radius={8} hasShadow={false} />
      <Path d="M35 -13Q48 -17 57 -10L37 -6ZM36 -4L53 7Q42 8 33 1Z" fill={palette.stormCloud} />
      <Circle cx={30} cy={-9} r={1.8} fill={palette.white} />
    </Placement>
  );
}
