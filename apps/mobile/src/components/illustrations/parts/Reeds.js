import { coursePalette as palette } from '../../../design-system/coursePalette';
import Curve from './Curve';
import GrassTuft from './GrassTuft';
import Placement from './Placement';

/** Bulrushes, with the origin at their base. */
export default function Reeds(placement) {
  return (
    <Placement {...placement}>
      <Curve d="M-2 0Q-2 -20 -5 -36M2 0Q3 -24 8 -42" color={palette.treeDark} width={1.4} />
      <Curve d="M-3.6 -26L-4.6 -33M5.6 -31L7.2 -39" color={palette.soil} width={4} />
      <GrassTuft scale={0.85} color={palette.treeDark} isMirrored />
    </Placement>
  );
}
