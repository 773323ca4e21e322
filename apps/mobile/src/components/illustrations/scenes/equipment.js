import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Bag,
  Ball,
  Club,
  Curve,
  DistantGreen,
  Golfer,
  Placement,
  Shadow,
  Trail,
  Trophy,
} from '../parts';

/** A stand bag full of clubs. */
export function GolfBagScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Shadow x={164} y={144} radius={40} />
      <Curve d="M176 76L198 144M174 76L186 139" color={palette.charcoal} width={2.6} />
      <Bag x={148} y={143} scale={1.52} rotation={10} />
      <Ball x={110} y={140} radius={6} />
    </>
  );
}

/** A club with a snapped shaft. */
export function DamagedClubScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Shadow x={164} y={138} radius={66} />
      <Curve d="M88 128L148 78M166 78L196 120" color={palette.stormCloud} width={4.4} />
      <Curve d="M88 128L116 104.7" color={palette.ink} width={8.5} />
      <Path d="M145 77l7 -6l-1 5l5 -1l-6 6ZM163 80l-3 -8l4 2l1 -5l4 8Z" fill={palette.stormCloud} />
      <Path
        d="M189 115L195 111L202 119L228 107Q238 108 238 120Q237 134 226 135H206Q198 132 189 115Z"
        fill={palette.stormCloud}
      />
      <Curve d="M210 121l20 -6M210 126l21 -4M211 130l18 -1" color={palette.path} width={1.3} />
      <Curve d="M157 60V46M144 63L136 52M170 62L178 51" color={palette.yellow} width={4} />
    </>
  );
}

/** A golfer measuring the distance to the flag. */
export function RangefinderScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={222} y={96} scale={1.3} />
      <Golfer x={112} y={204} scale={1.8} pose="sighting" outfit="blue" hasShadow={false} />
      <Rect x={124} y={38} width={27} height={12} rx={4} fill={palette.charcoal} />
      <Rect x={148} y={39} width={5} height={10} rx={2} fill={palette.water} />
      <Trail d="M159 44L219 53" color={palette.red} />
    </>
  );
}

/** A club laid on the ground along a golfer's feet. */
export function AlignmentClubScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <DistantGreen x={236} y={92} scale={0.8} />
      <Golfer x={152} y={124} pose="aligning" outfit="plum" />
      <Placement x={114} y={132} scale={1.5}>
        <Club shaft={[0, 0, 52, 0]} headRotation={50} />
      </Placement>
      <Club shaft={[154, 78, 146, 144]} />
      <Circle cx={154.5} cy={78} r={3.2} fill={palette.skinLight} />
      <Ball x={162} y={143} radius={5} />
    </>
  );
}

/** A scorecard and a pencil. */
export function ScorecardScene() {
  return (
    <>
      <Backdrop />
      <Shadow x={160} y={144} radius={66} />
      <Placement x={154} y={88} rotation={-5}>
        <Rect x={-66} y={-50} width={132} height={100} rx={7} fill={palette.white} />
        <Path d="M-66 -30V-43Q-66 -50 -59 -50H59Q66 -50 66 -43V-30Z" fill={palette.clubGreen} />
        <Curve d="M-55 -40H-16" color={palette.white} width={4} />
        <Rect x={-56} y={-22} width={112} height={16} fill={palette.green} />
        <Curve
          d="M-56 -22H56V26H-56ZM-56 -6H56M-56 10H56M-24 -22V26M-4 -22V26M16 -22V26M36 -22V26"
          color={palette.pathEdge}
          width={1.2}
        />
        <Curve
          d="M-50 2h19M-50 18h14M-17 3q3 -4 6 -1M3 3q3 -4 6 -1M23 3q3 -4 6 -1M-17 19q3 -4 6 -1M3 19q3 -4 6 -1M-52 41q6 -13 7 -4t7 -1t7 1t12 -1"
          color={palette.navy}
          width={1.8}
        />
        <Circle cx={6} cy={2} r={6.4} fill="none" stroke={palette.red} strokeWidth={1.4} />
      </Placement>
      <Placement x={196} y={120} rotation={32}>
        <Path d="M0 0L-5.5 -14H5.5Z" fill={palette.skinLight} />
        <Path d="M0 0L-2 -5H2Z" fill={palette.ink} />
        <Rect x={-5.5} y={-76} width={11} height={14} rx={3} fill={palette.coral} />
        <Rect x={-5.5} y={-67} width={11} height={53} fill={palette.yellow} />
        <Rect x={1.5} y={-67} width={4} height={53} fill={palette.yellowShade} />
      </Placement>
    </>
  );
}

/** A leaderboard beside the green. */
export function LeaderboardScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Shadow x={162} y={145} radius={64} />
      <Curve d="M116 120V144M204 120V144" color={palette.soilDark} width={6} />
      <Path
        d="M90 42Q90 36 96 36H126Q160 14 194 36H224Q230 36 230 42V122Q230 128 224 128H96Q90 128 90 122Z"
        fill={palette.clubGreen}
      />
      <Trophy x={160} y={50} scale={0.32} />
      {[palette.yellow, palette.pathEdge, palette.wood, palette.green].map((rankColor, index) => (
        <Placement key={rankColor} x={98} y={54 + index * 17.5}>
          <Rect width={124} height={14.5} rx={2} fill={palette.white} />
          <Circle cx={10} cy={7.2} r={4.8} fill={rankColor} />
          <Curve d={`M23 7.2h${index % 2 ? 44 : 58}`} color={palette.steel} width={4} />
          <Curve d="M104 7.2h11" color={index < 2 ? palette.red : palette.navy} width={4} />
        </Placement>
      ))}
    </>
  );
}
