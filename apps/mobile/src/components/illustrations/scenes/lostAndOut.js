import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Curve,
  DistantGreen,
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

/** A ball on the course side of a boundary fence. */
export function BoundaryFenceScene() {
  return (
    <>
      <Backdrop />
      <Path d="M204 76C250 80 290 78 320 72V170H176Z" fill={palette.outOfBounds} />
      <DistantGreen x={102} y={86} />
      <GrassTuft x={240} y={112} scale={0.7} color={palette.dryGrass} />
      <GrassTuft x={274} y={148} color={palette.dryGrass} />
      <Path d="M232 78L140 170H180L240 79Z" fill={palette.outOfBounds} />
      <Path d="M200 76L232 78L140 170H130Z" fill={palette.fairway} />
      <Path d="M230 55L140 104V112L230 58ZM230 68L140 140V149L230 71Z" fill={palette.ballShade} />
      <Stake x={229} y={81} scale={0.7} color={palette.white} />
      <Stake x={208} y={102} color={palette.white} />
      <Stake x={180} y={130} scale={1.35} color={palette.white} />
      <Stake x={140} y={170} scale={1.8} color={palette.white} />
      <Ball x={162} y={122} radius={11} />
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
