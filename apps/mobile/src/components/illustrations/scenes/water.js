import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Curve, GrassTuft, Pond, Reeds, Stake, SubmergedBall } from '../parts';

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

/** A ball in water that crosses the hole, marked by yellow stakes. */
export function YellowPenaltyAreaScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Path d="M0 94C80 84 200 100 320 88V134C220 146 100 132 0 142Z" fill={palette.rough} />
      <Path d="M0 98C80 88 200 104 320 92V130C220 142 100 128 0 138Z" fill={palette.deepWater} />
      <Path d="M0 104C80 94 200 110 320 98V130C220 142 100 128 0 138Z" fill={palette.water} />
      <Curve d="M30 114h24M44 122h20M254 112h24M244 122h16" color={palette.puddle} />
      <Reeds x={40} y={98} scale={0.8} />
      <Stake x={124} y={90} scale={0.85} color={palette.yellow} />
      <Stake x={198} y={92} scale={0.85} color={palette.yellow} />
      <SubmergedBall x={160} y={119} scale={1.1} />
      <Stake x={92} y={146} scale={1.35} color={palette.yellow} />
      <Stake x={228} y={147} scale={1.35} color={palette.yellow} />
    </>
  );
}

/** A playable ball on grass between the red line and the water. */
export function DryPenaltyAreaScene() {
  return (
    <>
      <Backdrop />
      <Path d="M320 84C220 82 110 88 94 116S170 160 230 170H320Z" fill={palette.rough} />
      <Curve d="M320 84C220 82 110 88 94 116S170 160 230 170" color={palette.red} width={2.4} />
      <Pond x={286} y={120} scale={0.85} />
      <Reeds x={214} y={114} scale={0.9} />
      <Stake x={142} y={94} scale={0.95} color={palette.red} />
      <Stake x={240} y={84} scale={0.75} color={palette.red} />
      <Stake x={96} y={131} scale={1.4} color={palette.red} />
      <Ball x={162} y={122} radius={12} />
      <GrassTuft x={186} y={140} scale={0.55} />
    </>
  );
}

/** A ball on a footbridge over a stream. */
export function BridgeScene() {
  return (
    <>
      <Backdrop />
      <Path d="M156 71.5C130 90 130 110 84 170H236C196 120 170 94 178 74Z" fill={palette.water} />
      <Path d="M118 118Q160 100 198 118L208 134Q160 122 108 135Z" fill={palette.deepWater} />
      <Curve d="M134 146h24M166 154h26" color={palette.puddle} />
      <Curve d="M88 116V84M124 104V70M196 104V70M232 116V84" color={palette.soil} width={5} />
      <Curve d="M84 86Q160 50 236 86" color={palette.soil} width={5} />
      <Path d="M84 114Q160 82 236 114L246 132Q160 100 74 132Z" fill={palette.wood} />
      <Curve
        d="M102 108l-7 16M121 103l-5 16M140 100l-2 15M160 99v15M180 100l2 15M199 103l5 16M218 108l7 16"
        color={palette.soilLight}
        width={1.4}
      />
      <Curve d="M75 133Q160 101 245 133" color={palette.soilDark} width={6} />
      <Ball x={160} y={98} radius={11} />
      <Stake x={52} y={150} scale={0.8} color={palette.red} />
      <Stake x={268} y={150} scale={0.8} color={palette.red} />
    </>
  );
}
