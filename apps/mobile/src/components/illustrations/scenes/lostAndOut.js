import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Curve,
  Flag,
  Golfer,
  GrassTuft,
  Green,
  QuestionMark,
  Stake,
  TeeBox,
  TeeMarker,
  TeePeg,
  Trail,
  Tree,
} from '../parts';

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

/** Two golfers searching the rough. */
export function SearchingScene() {
  return (
    <>
      <Backdrop />
      <Path d="M0 104Q90 90 170 102T320 100V170H0Z" fill={palette.rough} />
      {[40, 150, 184, 280].map((x) => (
        <GrassTuft key={x} x={x} y={118} color={palette.distantTree} />
      ))}
      <Golfer x={222} y={128} scale={0.95} pose="searching" outfit="plum" isMirrored />
      <Golfer x={102} y={144} scale={1.15} pose="searching" outfit="yellow" />
      {[62, 136, 206, 238].map((x) => (
        <GrassTuft key={x} x={x} y={143} isMirrored />
      ))}
      {[22, 96, 168, 274].map((x) => (
        <GrassTuft key={x} x={x} y={156} scale={1.2} color={palette.treeDark} />
      ))}
    </>
  );
}

/** A ball on the mown side of a boundary fence, with unmown land beyond it. */
export function BoundaryFenceScene() {
  return (
    <>
      <Backdrop hills="valley" groundColor={palette.outOfBounds} />
      {[52, 124, 200, 268].map((x) => (
        <GrassTuft key={x} x={x} y={114} scale={0.95} color={palette.dryGrass} />
      ))}
      <Rect y={116} width={320} height={54} fill={palette.fairway} />
      <Path d="M0 134Q160 124 320 130V146Q160 140 0 153Z" fill={palette.fairwayStripe} />
      <Path d="M0 68H320V77H0ZM0 94H320V103H0Z" fill={palette.cream} />
      <Path d="M0 75H320V77H0ZM0 101H320V103H0Z" fill={palette.pathEdge} />
      {[20, 90, 160, 230, 300].map((x) => (
        <Stake key={x} x={x} y={118} scale={1.4} color={palette.white} />
      ))}
      <Ball x={183} y={122} radius={13} />
      <GrassTuft x={110} y={134} scale={0.55} color={palette.rough} />
      <GrassTuft x={244} y={144} scale={0.5} color={palette.rough} />
    </>
  );
}

/** A second ball on the tee while the first flies into trees. */
export function ProvisionalBallScene() {
  return (
    <>
      <Backdrop />
      <Tree x={256} y={102} scale={0.62} isMirrored />
      <Tree x={218} y={106} scale={0.72} />
      <TeeBox x={126} y={136} scale={0.6} />
      <TeeMarker x={76} y={128} scale={0.5} />
      <TeeMarker x={176} y={128} scale={0.5} />
      <Trail d="M152 118Q160 26 202 46" />
      <Ball x={210} y={51} radius={5.5} hasShadow={false} />
      <Golfer x={100} y={144} scale={1.08} pose="waiting" outfit="blue" />
      <TeePeg x={152} y={146} scale={0.6} />
      <Ball x={152} y={131} radius={6} hasShadow={false} />
    </>
  );
}
