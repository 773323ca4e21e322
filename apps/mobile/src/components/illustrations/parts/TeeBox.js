import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';

/** A raised tee about 250×56 units, centred on the origin. */
export default function TeeBox(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M-88 -26H88Q96 -26 100 -21L130 22Q134 31 120 31H-120Q-134 31 -130 22L-100 -21Q-96 -26 -88 -26Z"
        fill={palette.rough}
      />
      <Path
        d="M-86 -26H86Q93 -26 96 -21L122 18Q126 25 114 25H-114Q-126 25 -122 18L-96 -21Q-93 -26 -86 -26Z"
        fill={palette.fringe}
      />
      <Path
        d="M-56 -26H-19L-25 25H-75ZM19 -26H56L75 25H25Z"
        fill={palette.green}
        fillOpacity={0.55}
      />
    </Placement>
  );
}
