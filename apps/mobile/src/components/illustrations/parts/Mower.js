import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Golfer from './Golfer';
import Placement from './Placement';
import Shadow from './Shadow';
import Wheel from './Wheel';

/** A ride-on mower with its driver, facing right, with the origin on the ground below it. */
export default function Mower(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={6} radius={64} />
      <Curve d="M-26 -62L-22 -40H-4" color={palette.charcoal} width={7} />
      <Path
        d="M-52 -14V-34Q-52 -40 -46 -40H-4L2 -20H20L24 -42H40Q50 -40 52 -28V-12Z"
        fill={palette.red}
      />
      <Curve d="M-46 -33h14M34 -35h9M34 -30h11" color={palette.redShade} />
      <Curve d="M26 -42L12 -62M6 -58L17 -67M48 -18L66 -9" color={palette.charcoal} width={3} />
      <Golfer
        x={-13}
        y={-19}
        scale={0.9}
        pose="driving"
        outfit="yellow"
        shirtColor={palette.orange}
        hasShadow={false}
      />
      <Path d="M54 0V-6Q54 -16 66 -16T78 -6V0Z" fill={palette.charcoal} />
      <Curve d="M58 -3l5 -8M64 -3l5 -8M70 -3l4 -6" color={palette.path} width={1.5} />
      <Wheel x={-28} y={-15} scale={1.6} />
      <Wheel x={35} y={-11} scale={1.2} />
    </Placement>
  );
}
