import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Bunker,
  Bush,
  Clubhouse,
  Curve,
  DistantGreen,
  Flag,
  Foliage,
  Golfer,
  GrassTuft,
  Green,
  Pond,
  Shadow,
  TeeBox,
  TeeMarker,
  Trail,
  Tree,
} from '../parts';

/** A whole hole: tee, fairway, pond, bunker and green. */
export function CourseOverviewScene() {
  return (
    <>
      <Backdrop hills="ridge" groundColor={palette.rough} />
      <Path
        d="M100 128C84 112 116 100 146 95S170 74 208 74S262 88 232 98S190 108 176 120S120 142 100 128Z"
        fill={palette.fairway}
      />
      <Path
        d="M112 105L126 100L170 124L156 130ZM144 96L156 92L196 109L184 114Z"
        fill={palette.fairwayStripe}
      />
      <Green x={206} y={85} scale={0.33} />
      <Flag x={208} y={85} scale={0.6} />
      <Pond x={222} y={130} scale={0.44} />
      <Bunker x={146} y={87} scale={0.24} />
      <TeeBox x={96} y={139} scale={0.24} />
      <TeeMarker x={83} y={138} scale={0.32} />
      <TeeMarker x={110} y={142} scale={0.32} />
      <Tree x={88} y={98} scale={0.48} />
      <Tree x={54} y={114} scale={0.58} isMirrored />
      <Tree x={286} y={118} scale={0.55} />
      <Trail d="M98 132Q140 4 190 82" color={palette.white} />
      <Ball x={96} y={138} radius={3.6} />
    </>
  );
}

/** A ball on the fairway, with the green ahead. */
export function FairwayBallScene() {
  return (
    <>
      <Backdrop groundColor={palette.rough} />
      <Path
        d="M20 170C30 126 110 116 128 96S170 78 206 79S250 92 246 106S280 146 290 170Z"
        fill={palette.fairway}
      />
      <Path
        d="M126 98H246V107H113ZM90 118H250L258 130H65ZM43 144H270L283 160H26Z"
        fill={palette.fairwayStripe}
      />
      <DistantGreen x={196} y={88} />
      <Ball x={152} y={124} radius={14} />
    </>
  );
}

/** A ball sitting down in long grass. */
export function RoughBallScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={228} y={80} scale={0.8} />
      <Path d="M0 92C80 84 160 96 220 106S300 112 320 110V170H0Z" fill={palette.rough} />
      {[44, 96, 140, 184, 232].map((x) => (
        <GrassTuft key={x} x={x} y={124} scale={1.3} color={palette.distantTree} isMirrored />
      ))}
      <Ball x={160} y={120} radius={16} />
      {[70, 138, 182, 262].map((x) => (
        <GrassTuft key={x} x={x} y={143} scale={1.25} />
      ))}
      {[22, 104, 216].map((x) => (
        <GrassTuft key={x} x={x} y={150} scale={1.5} color={palette.treeDark} isMirrored />
      ))}
      <GrassTuft x={160} y={146} scale={0.8} color={palette.treeDark} />
    </>
  );
}

/** A ball on a steep slope. */
export function HillsideBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <DistantGreen x={92} y={90} scale={0.8} />
      <Path d="M20 170C130 156 170 62 250 42Q290 32 320 36V170Z" fill={palette.distantTree} />
      <Path d="M36 170C140 158 178 70 254 50Q290 41 320 44V170Z" fill={palette.rough} />
      <Path
        d="M100 170C180 150 210 72 320 68V88C230 90 210 150 148 170ZM200 170C240 150 260 114 320 112V134C280 136 270 158 250 170Z"
        fill={palette.white}
        fillOpacity={0.09}
      />
      <Ball x={157} y={93} radius={13} hasShadow={false} />
      <GrassTuft x={146} y={116} scale={0.55} rotation={-25} />
      <GrassTuft x={222} y={60} scale={0.6} rotation={-15} />
      <GrassTuft x={214} y={128} scale={0.6} />
    </>
  );
}

/** A ball with a tree trunk between it and the green. */
export function TreesBallScene() {
  return (
    <>
      <Backdrop />
      <DistantGreen x={228} y={92} scale={0.7} />
      <Tree x={74} y={100} scale={0.65} isMirrored />
      <Shadow x={174} y={130} radius={44} />
      <Path d="M150 132Q160 118 158 50H182Q180 118 192 132Q170 137 150 132Z" fill={palette.soil} />
      <Curve d="M175 78V102M166 96V116M178 112l2 14" color={palette.soilDark} opacity={0.5} />
      <Foliage x={168} y={34} scale={1.3} />
      <Ball x={136} y={134} radius={11} />
    </>
  );
}

/** The clubhouse and its notice board. */
export function ClubhouseScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Path d="M130 112H150Q152 140 176 170H100Q126 140 130 112Z" fill={palette.path} />
      <Clubhouse x={140} y={112} />
      <Bush x={76} y={120} scale={0.3} />
      <Shadow x={218} y={146} radius={26} />
      <Curve d="M200 145V110M232 145V110" color={palette.soilDark} width={4} />
      <Rect
        x={192}
        y={94}
        width={48}
        height={36}
        rx={2}
        fill={palette.wood}
        stroke={palette.soilDark}
        strokeWidth={3}
      />
      <Path d="M198 100h16v24h-16ZM218 100h16v15h-16Z" fill={palette.white} />
      <Curve
        d="M201 106h10M201 111h10M201 116h6M221 106h10M221 110h6"
        color={palette.steel}
        width={1.3}
      />
    </>
  );
}

/** A golfer on a range mat, with a basket of balls and target flags. */
export function PracticeRangeScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Flag x={190} y={84} scale={0.4} color={palette.yellow} />
      <Flag x={228} y={98} scale={0.5} />
      <Flag x={278} y={88} scale={0.4} color={palette.blue} />
      {[
        [172, 94],
        [204, 98],
        [214, 84],
        [250, 104],
        [264, 92],
      ].map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={2} fill={palette.white} />
      ))}
      <Path d="M92 130H170L178 149H80Z" fill={palette.treeDark} />
      <Golfer x={124} y={141} scale={1.1} pose="followThrough" outfit="plum" />
      <Shadow x={206} y={146} radius={20} />
      {[
        [199, 116],
        [209, 116],
        [193, 122],
        [204, 122],
        [215, 122],
        [230, 143],
      ].map(([x, y]) => (
        <Ball key={x} x={x} y={y} radius={5} hasShadow={false} />
      ))}
      <Path d="M186 124H222L216 146H192Z" fill={palette.yellow} />
      <Curve
        d="M186 124H222M195 130l2 11M204 130v11M213 130l-2 11"
        color={palette.yellowShade}
        width={3}
      />
    </>
  );
}
