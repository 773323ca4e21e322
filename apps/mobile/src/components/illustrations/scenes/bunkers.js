import { Circle, Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Bunker,
  Curve,
  DistantGreen,
  Flag,
  Golfer,
  GrassTuft,
  Green,
  Leaf,
  Puddle,
  Stone,
  SubmergedBall,
} from '../parts';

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

/** A ball resting against a rake in a bunker. */
export function BunkerRakeScene() {
  return (
    <>
      <Backdrop />
      <Bunker x={160} y={118} scale={1.25} />
      <Curve d="M84 137L208 119" color={palette.sandLip} width={4} />
      <Curve d="M82 132L206 113" color={palette.soil} width={5} />
      <Curve d="M192 96L222 130" color={palette.charcoal} width={6} />
      <Curve
        d="M192 96l-4 11M198 103l-4 11M204 110l-4 11M210 117l-4 11M216 124l-4 11M222 130l-4 11"
        color={palette.charcoal}
        width={2.8}
      />
      <Ball x={166} y={121} radius={12} />
    </>
  );
}

/** Leaves and stones around a ball in a bunker. */
export function BunkerLeavesScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Bunker x={160} y={118} scale={1.25} isMirrored />
      <Leaf x={188} y={112} rotation={-30} scale={1.2} color={palette.rough} />
      <Ball x={160} y={118} radius={13} />
      <Leaf x={126} y={126} rotation={20} scale={1.3} />
      <Leaf x={218} y={128} rotation={160} color={palette.redShade} />
      <Stone x={186} y={142} scale={1.1} />
      <Stone x={98} y={116} scale={0.9} />
    </>
  );
}

/** A ball buried in the face of a bunker, under the lip. */
export function BunkerPluggedScene() {
  return (
    <>
      <Backdrop />
      <Path
        d="M24 150C62 110 112 120 142 84S254 52 274 94S296 150 270 170H36Q14 164 24 150Z"
        fill={palette.rough}
      />
      <Path
        d="M30 152C66 116 116 124 146 88S250 60 268 96S290 170 200 170H60Q20 166 30 152Z"
        fill={palette.soil}
      />
      <Path
        d="M30 152C66 116 118 124 150 93S248 68 268 100S290 170 200 170H60Q20 166 30 152Z"
        fill={palette.sandLip}
      />
      <Path
        d="M30 154C70 122 122 130 154 101S246 78 268 108S286 170 200 170H60Q22 166 30 154Z"
        fill={palette.sand}
      />
      <Ellipse cx={184} cy={104} rx={23} ry={16} fill={palette.sandLip} />
      <Ball x={184} y={105} radius={14} hasShadow={false} />
      <Path d="M158 108Q170 104 182 109T210 104Q208 126 184 126T158 108Z" fill={palette.sand} />
      <Curve
        d="M160 108Q170 104 182 109T208 105M164 121q20 9 40 -2M84 146q30 -4 50 -14M100 152q26 -4 42 -12"
        color={palette.sandShade}
      />
      <GrassTuft x={172} y={70} scale={0.5} />
      <GrassTuft x={214} y={66} scale={0.6} />
    </>
  );
}

/** A ball in a bunker filled with rainwater. */
export function BunkerFloodedScene() {
  return (
    <>
      <Backdrop hills="ridge" cloudColor={palette.stormSky} />
      <Bunker x={160} y={116} scale={1.1} />
      <Puddle x={160} y={123} scale={0.95} />
      <SubmergedBall x={160} y={124} />
    </>
  );
}

/** A golfer splashing the ball out of a bunker. */
export function BunkerShotScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={246} y={82} />
      <Bunker x={150} y={126} />
      <Golfer x={130} y={140} scale={1.1} pose="followThrough" outfit="coral" />
      <Path
        d="M156 138Q166 122 165 106a7 7 0 0 1 8 -11a9 9 0 0 1 17 -2a8 8 0 0 1 10 12a6 6 0 0 1 -6 9Q174 122 156 138Z"
        fill={palette.cream}
      />
      <Curve
        d="M164 128Q173 116 176 102M171 121Q180 113 188 104"
        color={palette.sandLip}
        width={1.4}
      />
      {[
        [170, 86],
        [184, 80],
        [200, 82],
        [208, 93],
      ].map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2} fill={palette.cream} />
      ))}
      <Ball x={202} y={64} radius={6} hasShadow={false} />
    </>
  );
}
