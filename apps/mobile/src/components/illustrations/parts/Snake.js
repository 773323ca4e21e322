import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';
import Shadow from './Shadow';

/** A coiled snake that faces left, with the origin on the ground below it. */
export default function Snake(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={4} radius={46} />
      <Path d="M28 -11Q50 -8 54 -30Q60 -2 30 0Z" fill={palette.soil} />
      <Curve d="M-26 -6Q2 0 30 -6" color={palette.soil} width={13} />
      <Curve d="M-20 -16Q2 -10 24 -16" color={palette.soilLight} width={12} />
      <Curve
        d="M16 -24C-16 -18 -14 -30 -4 -40C6 -52 -4 -64 -20 -58"
        color={palette.soil}
        width={10}
      />
      <Curve
        d="M-22 -7l-1 4M-10 -4v4M3 -3v3M16 -4v4M29 -8l1 5M-14 -17l-1 5M-2 -15v5M10 -15v5M21 -18l1 5M6 -25v4M-10 -32l4 2M-3 -47l5 1M-7 -55l3 -4"
        color={palette.yellow}
        width={2.4}
      />
      <Curve d="M-37 -54l-7 2l-4 -2M-44 -52l-3 4" color={palette.red} width={1.4} />
      <Path d="M-15 -63C-24 -68 -38 -61 -38 -55C-36 -49 -20 -48 -15 -54Z" fill={palette.soil} />
      <Circle cx={-28} cy={-59} r={2.4} fill={palette.yellow} />
      <Circle cx={-28.4} cy={-59} r={1.2} fill={palette.ink} />
    </Placement>
  );
}
