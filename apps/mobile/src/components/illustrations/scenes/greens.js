import { Backdrop, Ball, Flag, Green } from '../parts';

/** A ball on the green near the flag. */
export function PuttingGreenScene() {
  return (
    <>
      <Backdrop />
      <Green x={160} y={120} />
      <Flag x={182} y={114} scale={1.1} />
      <Ball x={128} y={124} radius={8} />
    </>
  );
}
