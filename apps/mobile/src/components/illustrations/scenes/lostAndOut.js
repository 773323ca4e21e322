import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Curve, Flag, GrassTuft, Green, QuestionMark, Stake } from '../parts';

/** A magnifier over tall grass. */
export function LostBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Path d="M0 122Q70 104 160 114T320 112V170H0Z" fill={palette.rough} />
      {[24, 68, 108, 214, 256, 298].map((x) => (
        <GrassTuft key={x} x={x} y={126} scale={1.3} color={palette.distantTree} isMirrored />
      ))}
      {[46, 124, 166, 236].map((x) => (
        <GrassTuft key={x} x={x} y={148} scale={1.7} />
      ))}
      {[10, 84, 196, 278].map((x) => (
        <GrassTuft key={x} x={x} y={162} scale={2} color={palette.treeDark} isMirrored />
      ))}
      <Curve d="M180 102L192 115" color={palette.ink} width={7} />
      <Curve d="M192 115L212 137" color={palette.ink} width={12} />
      <Circle
        cx={156}
        cy={76}
        r={34}
        fill={palette.cream}
        fillOpacity={0.9}
        stroke={palette.ink}
        strokeWidth={7}
      />
      <QuestionMark x={155} y={76} scale={1.4} />
    </>
  );
}

/** A ball on unmown land beyond a line of white stakes. */
export function OutOfBoundsScene() {
  return (
    <>
      <Backdrop />
      <Green x={88} y={84} scale={0.3} />
      <Flag x={88} y={84} scale={0.5} />
      <Path d="M192 75C240 80 290 78 320 72V170H92Z" fill={palette.outOfBounds} />
      <GrassTuft x={250} y={106} scale={0.6} color={palette.dryGrass} />
      <GrassTuft x={284} y={144} scale={0.9} color={palette.dryGrass} />
      <GrassTuft x={176} y={160} scale={0.6} color={palette.dryGrass} isMirrored />
      <Stake x={184} y={83} scale={0.65} color={palette.white} />
      <Stake x={159} y={106} color={palette.white} />
      <Stake x={122} y={142} scale={1.45} color={palette.white} />
      <Ball x={208} y={126} radius={11} />
    </>
  );
}
