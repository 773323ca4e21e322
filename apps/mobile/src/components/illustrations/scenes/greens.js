import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Curve,
  Flag,
  Golfer,
  Green,
  Hole,
  Placement,
  Puddle,
  Shadow,
  Trail,
} from '../parts';

/** A ball on the green near the flag. */
export function PuttingGreenScene() {
  return (
    <>
      <Backdrop />
      <Green x={160} y={120} />
      <Flag x={182} y={114} scale={1.1} />
      <Ball x={128} y={124} radius={8} />
    </>
  );
}

/** A golfer putting toward the hole. */
export function PuttingScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Green x={160} y={128} scale={1.15} />
      <Flag x={214} y={136} />
      <Golfer x={110} y={137} scale={1.1} pose="putting" outfit="white" />
      <Trail d="M154 139L200 137" />
      <Ball x={144} y={138} radius={5} />
    </>
  );
}

/** A ball with a ball-marker directly behind it. */
export function BallMarkerScene() {
  return (
    <>
      <Backdrop groundColor={palette.green} />
      <Flag x={226} y={98} scale={0.7} />
      <Ellipse cx={128} cy={134} rx={16} ry={6.5} fill={palette.redShade} />
      <Ellipse cx={128} cy={131.5} rx={16} ry={6.5} fill={palette.red} />
      <Ellipse
        cx={128}
        cy={131.5}
        rx={9}
        ry={3.4}
        fill="none"
        stroke={palette.white}
        strokeWidth={1.5}
      />
      <Ball x={162} y={106} radius={21} />
    </>
  );
}

/** A repair fork at the edge of a pitch-mark. */
export function PitchMarkScene() {
  return (
    <>
      <Backdrop hills="ridge" groundColor={palette.green} />
      <Ellipse cx={146} cy={128} rx={28} ry={11} fill={palette.fairway} />
      <Ellipse cx={146} cy={127} rx={18} ry={6.5} fill={palette.soil} />
      <Ellipse cx={147} cy={129} rx={14} ry={4.2} fill={palette.soilLight} />
      <Placement x={120} y={126} rotation={-24}>
        <Path d="M-8 0L-10 -34H10L8 0H5L3 -24Q0 -28 -3 -24L-5 0Z" fill={palette.steel} />
        <Rect x={-13} y={-68} width={26} height={40} rx={11} fill={palette.navy} />
        <Circle cy={-52} r={7} fill={palette.white} />
      </Placement>
      <Trail d="M156 116Q176 84 196 102" />
      <Ball x={212} y={118} radius={16} />
    </>
  );
}

/** A ball rolling toward the hole with the flagstick in. */
export function FlagstickScene() {
  return (
    <>
      <Backdrop hills="valley" groundColor={palette.green} />
      <Flag x={190} y={131} scale={1.3} holeScale={1.8} />
      <Curve d="M84 120h22M76 127h28M88 134h18" color={palette.white} width={2.6} />
      <Ball x={124} y={126} radius={11} />
    </>
  );
}

/** The flagstick lying on the green beside the hole. */
export function FlagstickRemovedScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Green x={160} y={118} scale={1.2} />
      <Hole x={176} y={102} scale={1.7} />
      <Ball x={116} y={102} radius={9} />
      <Curve d="M88 138L230 121" color={palette.ink} width={4} opacity={0.15} />
      <Path d="M198 122L230 118Q230 134 220 146Q212 132 198 122Z" fill={palette.red} />
      <Curve d="M86 135L232 117" color={palette.white} width={4.4} />
      <Curve d="M86 135L96 133.8" color={palette.charcoal} width={5} />
    </>
  );
}

/** A ball overhanging the edge of the hole. */
export function BallOnLipScene() {
  return (
    <>
      <Backdrop groundColor={palette.green} />
      <Hole x={180} y={124} scale={4.4} />
      <Shadow x={130} y={124} radius={12} />
      <Ball x={138} y={105} radius={19} hasShadow={false} />
    </>
  );
}

/** One ball between another ball and the hole. */
export function TwoBallsOnGreenScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Green x={160} y={120} scale={1.15} />
      <Flag x={208} y={108} />
      <Ball x={160} y={116} radius={9} />
      <Ball x={108} y={129} radius={10.5} />
    </>
  );
}

/** A puddle on the green between the ball and the hole. */
export function GreenPuddleScene() {
  return (
    <>
      <Backdrop cloudColor={palette.stormSky} />
      <Green x={160} y={120} scale={1.15} />
      <Puddle x={160} y={121} scale={0.6} />
      <Flag x={216} y={108} scale={0.92} />
      <Ball x={96} y={128} radius={9} />
    </>
  );
}
