import { coursePalette as palette } from '../../../design-system/coursePalette';
import Bag from './Bag';
import Curve from './Curve';
import Placement from './Placement';
import Shadow from './Shadow';
import Wheel from './Wheel';

/** A bag on a push trolley that points left, with the origin on the ground below it. */
export default function Trolley(placement) {
  return (
    <Placement {...placement}>
      <Shadow radius={34} />
      <Bag x={-18} y={-12} rotation={30} />
      <Curve d="M-28 -5H-8L22 -50L36 -56M8 -29L18 -10H-5" color={palette.stormCloud} width={2.6} />
      <Curve d="M33 -55L41 -58" color={palette.ink} width={4} />
      <Wheel x={18} y={-10} scale={1.05} />
      <Wheel x={-28} y={-5} scale={0.6} />
    </Placement>
  );
}
