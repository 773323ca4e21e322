import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import Placement from './Placement';

/** A paved path that winds from the horizon of the `rolling` backdrop to the bottom edge. */
export default function CartPath(placement) {
  return (
    <Placement {...placement}>
      <Path
        d="M186 74.7C150 82 150 92 160 102C172 116 110 130 66 170H206C226 140 240 116 204 98C184 88 186 82 204 76.2Z"
        fill={palette.pathEdge}
      />
      <Path
        d="M188 74.9C154 82 153 92 164 102C177 117 116 132 75 170H197C219 140 235 117 200 99C180 88 183 82 202 76Z"
        fill={palette.path}
      />
      <Curve d="M160 92H190M164 111H216M101 149H210" color={palette.pathEdge} width={1} />
    </Placement>
  );
}
