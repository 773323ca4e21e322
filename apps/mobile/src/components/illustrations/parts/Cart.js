import { Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Bag from './Bag';
import Curve from './Curve';
import Golfer from './Golfer';
import Placement from './Placement';
import Shadow from './Shadow';
import Wheel from './Wheel';

/** A golf cart with its driver and a bag, facing right, with the origin on the ground below it. */
export default function Cart(placement) {
  return (
    <Placement {...placement}>
      <Shadow radius={72} />
      <Bag x={-58} y={-24} scale={0.8} rotation={-8} isMirrored />
      <Path d="M38 -96L52 -42H42L32 -96Z" fill={palette.white} fillOpacity={0.45} />
      <Curve
        d="M-38 -38L-35 -97M52 -40L38 -97M34 -40L18 -62M12 -58L22 -68"
        color={palette.charcoal}
        width={3}
      />
      <Path d="M-46 -96Q-46 -105 -34 -105H32Q46 -105 50 -96Z" fill={palette.clubGreen} />
      <Curve d="M-23 -62L-19 -38H4" color={palette.wood} width={8} />
      <Path
        d="M-68 -14V-27H-46L-42 -36H6L10 -19H30L34 -44H50Q68 -40 70 -22V-14Z"
        fill={palette.white}
      />
      <Curve d="M-68 -14H70" color={palette.charcoal} width={5} />
      <Ellipse cx={64} cy={-30} rx={2.6} ry={3.6} fill={palette.yellow} />
      <Golfer
        x={-9}
        y={-18}
        scale={0.92}
        pose="driving"
        outfit="red"
        shirtColor={palette.blue}
        hasShadow={false}
      />
      <Wheel x={-38} y={-12} scale={1.3} />
      <Wheel x={48} y={-12} scale={1.3} />
    </Placement>
  );
}
