import { Circle } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A question mark 26 units tall, centred on the origin. */
export default function QuestionMark(placement) {
  return (
    <Placement {...placement}>
      <Curve d="M-6 -6C-6 -14 7 -14 7 -6C7 -1 0 -1 0 4" color={palette.ink} width={4} />
      <Circle cy={11} r={2.5} fill={palette.ink} />
    </Placement>
  );
}
