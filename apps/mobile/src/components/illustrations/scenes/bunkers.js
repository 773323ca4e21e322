import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Bunker, Flag, GrassTuft, Green } from '../parts';

/** A ball in a greenside bunker. */
export function BunkerScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Green x={222} y={79} scale={0.28} />
      <Flag x={222} y={79} scale={0.52} />
      <Bunker x={160} y={118} />
      <Ball x={160} y={120} radius={11} />
      <GrassTuft x={42} y={140} scale={0.5} color={palette.rough} />
    </>
  );
}
