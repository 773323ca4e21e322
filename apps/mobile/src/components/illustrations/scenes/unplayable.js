import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Bush, GrassTuft } from '../parts';

/** A ball deep under a bush. */
export function UnplayableBushScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Bush x={160} y={134} scale={1.25} />
      <Ball x={156} y={127} radius={10.5} />
      <GrassTuft x={140} y={140} scale={0.7} />
      <GrassTuft x={174} y={140} scale={0.6} isMirrored />
      <GrassTuft x={276} y={148} scale={0.5} color={palette.rough} />
    </>
  );
}
