import { Ellipse, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Bush,
  CartPath,
  Curve,
  Foliage,
  Golfer,
  GrassTuft,
  Leaf,
  Placement,
  Shadow,
  Trail,
} from '../parts';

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

/** A ball beside a sprinkler head. */
export function SprinklerHeadScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Curve
        d="M184 102Q196 50 244 62M184 102Q206 70 244 86M184 102Q180 50 146 54"
        color={palette.shallowWater}
        width={3}
        opacity={0.5}
      />
      <Trail
        d="M184 102Q196 50 244 62M184 102Q206 70 244 86M184 102Q180 50 146 54"
        color={palette.white}
      />
      <Ellipse cx={184} cy={126} rx={40} ry={15} fill={palette.rough} />
      <Ellipse cx={184} cy={125} rx={34} ry={12} fill={palette.charcoal} />
      <Ellipse cx={184} cy={123} rx={26} ry={8} fill={palette.steel} />
      <Path d="M177 106H191V123Q184 127 177 123Z" fill={palette.charcoal} />
      <Rect x={173} y={100} width={22} height={7} rx={3} fill={palette.ink} />
      <Ball x={134} y={120} radius={14} />
    </>
  );
}

/** A ball by the leg of a bench. */
export function BenchScene() {
  return (
    <>
      <Backdrop />
      <Shadow x={164} y={130} radius={72} />
      <Curve
        d="M114 62V122M206 62V122M106 106V132M214 106V132"
        color={palette.charcoal}
        width={5}
      />
      <Rect x={98} y={60} width={124} height={12} rx={3} fill={palette.wood} />
      <Rect x={98} y={76} width={124} height={12} rx={3} fill={palette.wood} />
      <Path d="M102 95H218L228 105H92Z" fill={palette.wood} />
      <Rect x={92} y={104} width={136} height={6} rx={2} fill={palette.soil} />
      <Ball x={146} y={131} radius={11} />
    </>
  );
}

/** A ball against a bottle, with a towel nearby. */
export function MovableObstructionScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Path
        d="M82 96Q104 92 128 90Q134 102 148 110Q120 112 98 120Q92 106 82 96Z"
        fill={palette.coral}
      />
      <Curve d="M93 107Q114 101 134 101M96 112Q116 106 138 105" color={palette.white} />
      <Shadow x={196} y={135} radius={42} />
      <Placement x={192} y={121} rotation={-4}>
        <Path
          d="M-30 -14H18Q28 -14 34 -6H38V6H34Q28 14 18 14H-30Q-36 14 -36 8V-8Q-36 -14 -30 -14Z"
          fill={palette.shallowWater}
        />
        <Rect x={-18} y={-14} width={28} height={28} fill={palette.blue} />
        <Rect x={37} y={-7.5} width={9} height={15} rx={2} fill={palette.blueShade} />
        <Curve d="M-29 -8H20" color={palette.white} width={2.6} opacity={0.7} />
      </Placement>
      <Ball x={143} y={127} radius={13} />
    </>
  );
}

/** A twig, leaves and a pine cone around a ball. */
export function LooseImpedimentsScene() {
  return (
    <>
      <Backdrop />
      <Curve
        d="M84 116L122 106L178 104M122 106L136 90M104 111L96 98"
        color={palette.soil}
        width={4.5}
      />
      <Ball x={160} y={116} radius={14} />
      <Leaf x={122} y={132} rotation={-15} scale={1.35} />
      <Leaf x={186} y={139} rotation={190} color={palette.yellow} />
      <Shadow x={216} y={124} radius={20} />
      <Placement x={214} y={110} rotation={65}>
        <Path
          d="M0 -23L6 -18L6 -15L11 -11L10 -7L14 -2L12 2L14 8Q10 19 0 19T-14 8L-12 2L-14 -2L-10 -7L-11 -11L-6 -15L-6 -18Z"
          fill={palette.soilDark}
        />
        <Curve
          d="M-3 -14l3 -3l3 3M-7 -6l3 -4l4 4l4 -4l3 4M-10 3l3 -4l4 4l3 -4l3 4l4 -4l3 4M-8 12l4 -4l4 4l4 -4l4 4"
          color={palette.wood}
        />
      </Placement>
    </>
  );
}

/** A golfer addressing the ball under a low branch. */
export function OverhangingBranchScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Shadow x={222} y={138} radius={40} />
      <Path d="M214 140Q222 120 220 10H242Q240 120 250 140Z" fill={palette.soil} />
      <Path d="M224 72Q180 48 120 46V42Q184 40 224 56Z" fill={palette.soil} />
      <Curve d="M234 70v24M228 102v20" color={palette.soilDark} opacity={0.5} />
      <Foliage x={238} y={14} scale={1.2} />
      <Foliage x={166} y={32} scale={0.55} isMirrored />
      <Foliage x={118} y={33} scale={0.5} />
      <Golfer x={122} y={144} pose="addressing" outfit="coral" />
      <Ball x={182} y={139} radius={5.5} />
    </>
  );
}
