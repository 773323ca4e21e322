import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** An empty 48×32 speech bubble centred on the origin, with its tail at the lower left. */
export default function SpeechBubble(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-12 -16H12A12 12 0 0 1 24 -4V4A12 12 0 0 1 12 16H-8L-20 23L-18 14.4A12 12 0 0 1 -24 4V-4A12 12 0 0 1 -12 -16Z"
        fill={palette.white}
        stroke={palette.ballShade}
        strokeWidth={1}
      />
    </Placement>
  );
}
