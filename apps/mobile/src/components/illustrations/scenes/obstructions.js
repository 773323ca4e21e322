import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Bush, CartPath, GrassTuft } from '../parts';

/** A ball on a paved path. */
export function CartPathScene() {
  return (
    <>
      <Backdrop />
      <CartPath />
      <Bush x={84} y={100} scale={0.4} />
      <GrassTuft x={244} y={140} scale={0.55} color={palette.rough} />
      <Ball x={172} y={127} radius={11} />
    </>
  );
}
