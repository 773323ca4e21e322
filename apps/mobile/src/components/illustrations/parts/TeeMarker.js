import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';
import Shadow from './Shadow';

/** A block tee marker, with the origin at its base. */
export default function TeeMarker(placement) {
  return (
    <Placement {...placement}>
      <Shadow x={3} radius={15} />
      <Path d="M-11 0V-12L-6 -17H12V-5L7 0Z" fill={palette.blueShade} />
      <Path d="M-11 0V-12L-6 -17H12L7 -12V0Z" fill={palette.blue} />
      <Path d="M-11 -12L-6 -17H12L7 -12Z" fill={palette.white} fillOpacity={0.35} />
    </Placement>
  );
}
