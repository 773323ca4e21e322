import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, GrassTuft, Pond, Reeds, Stake, SubmergedBall } from '../parts';

/** A ball in a pond marked by red stakes. */
export function RedPenaltyAreaScene() {
  return (
    <>
      <Backdrop />
      <Pond x={206} y={122} />
      <Reeds x={280} y={100} />
      <Stake x={222} y={86} scale={0.75} color={palette.red} />
      <Stake x={144} y={95} scale={0.95} color={palette.red} />
      <Stake x={92} y={134} scale={1.4} color={palette.red} />
      <SubmergedBall x={182} y={126} scale={1.1} />
      <GrassTuft x={44} y={146} scale={0.5} color={palette.rough} />
    </>
  );
}
