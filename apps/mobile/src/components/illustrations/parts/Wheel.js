import { Circle } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A wheel with a radius of 10 units, centred on the origin. */
export default function Wheel(placement) {
  return (
    <Placement {...placement}>
      <Circle r={10} fill={palette.ink} />
      <Circle r={5.4} fill={palette.path} />
      <Circle r={1.8} fill={palette.steel} />
    </Placement>
  );
}
