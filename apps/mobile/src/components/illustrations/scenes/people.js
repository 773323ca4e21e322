import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Bag,
  Ball,
  Curve,
  DistantGreen,
  Flag,
  Golfer,
  Green,
  Placement,
  QuestionMark,
  Shadow,
  SpeechBubble,
  Trophy,
  Wheel,
} from '../parts';

/** One golfer telling another how to play. */
export function AdviceScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Golfer x={112} y={146} scale={1.02} pose="explaining" outfit="red" />
      <Golfer x={216} y={146} pose="waiting" outfit="white" isMirrored />
      <SpeechBubble x={150} y={38} scale={0.85} />
      <Curve d="M140 38h0.1M150 38h0.1M160 38h0.1" color={palette.clubGreen} width={6} />
    </>
  );
}

/** A golfer walking ahead of a caddie who carries the bag. */
export function CaddieScene() {
  return (
    <>
      <Backdrop />
      <Bag x={98} y={114} scale={0.95} rotation={8} isMirrored />
      <Golfer x={126} y={144} scale={1.1} pose="walking" outfit="caddie" />
      <Curve d="M114 68Q124 52 130 60Q132 78 114 92" color={palette.charcoal} width={2.6} />
      <Golfer x={196} y={144} scale={1.08} pose="walking" outfit="plum" />
    </>
  );
}

/** Two golfers shaking hands on the green. */
export function HandshakeScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Green x={160} y={132} />
      <Flag x={222} y={118} scale={0.7} />
      <Golfer x={127} y={144} scale={1.15} pose="shakingHands" outfit="blue" />
      <Golfer x={193} y={144} scale={1.15} pose="shakingHands" outfit="coral" isMirrored />
    </>
  );
}

/** Two golfers unsure about a ball. */
export function DisagreementScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Golfer x={106} y={145} scale={1.05} pose="shrugging" outfit="yellow" />
      <Golfer x={214} y={145} scale={1.05} pose="shrugging" outfit="plum" isMirrored />
      <SpeechBubble x={141} y={38} scale={0.72} />
      <QuestionMark x={141} y={38} scale={0.6} />
      <SpeechBubble x={179} y={44} scale={0.72} isMirrored />
      <QuestionMark x={179} y={44} scale={0.6} />
      <Ball x={160} y={138} radius={7} />
    </>
  );
}

/** A referee with a rule book giving a golfer a ruling. */
export function RefereeScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Placement x={116} y={145} scale={1.15}>
        <Golfer pose="ruling" outfit="referee" />
        <Rect x={1} y={-73} width={5} height={6} rx={1} fill={palette.yellow} />
        <Rect x={-9} y={-68} width={11} height={15} rx={1.5} fill={palette.cream} />
        <Curve d="M-6 -64h5M-6 -61h5" color={palette.clubGreen} width={1} />
        <Circle cx={-5} cy={-54} r={2.5} fill={palette.skinTan} />
      </Placement>
      <Ball x={166} y={138} radius={6.5} />
      <Golfer x={216} y={145} scale={1.12} pose="waiting" outfit="yellow" isMirrored />
    </>
  );
}

/** Two opponents facing each other across the flag. */
export function MatchPlayScene() {
  return (
    <>
      <Backdrop />
      <Green x={160} y={130} scale={1.05} />
      <Flag x={158} y={126} scale={1.15} color={palette.yellow} />
      <Golfer x={102} y={144} scale={1.1} pose="waitingToPutt" outfit="red" />
      <Golfer
        x={218}
        y={144}
        scale={1.1}
        pose="waitingToPutt"
        outfit="yellow"
        shirtColor={palette.blue}
        isMirrored
      />
    </>
  );
}

/** Two pairs in team colours. */
export function PartnersScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Golfer x={92} y={141} outfit="red" />
      <Golfer x={122} y={146} pose="waiting" outfit="coral" shirtColor={palette.red} />
      <Golfer x={228} y={141} outfit="yellow" shirtColor={palette.blue} isMirrored />
      <Golfer x={199} y={146} pose="waiting" outfit="plum" shirtColor={palette.blue} isMirrored />
    </>
  );
}

/** Four golfers celebrating around a trophy. */
export function TeamScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Golfer
        x={90}
        y={138}
        scale={0.95}
        pose="cheering"
        outfit="yellow"
        shirtColor={palette.blue}
      />
      <Golfer
        x={230}
        y={138}
        scale={0.95}
        pose="cheering"
        outfit="red"
        shirtColor={palette.blue}
        isMirrored
      />
      <Golfer x={120} y={145} pose="cheering" outfit="plum" shirtColor={palette.blue} />
      <Golfer x={200} y={145} pose="cheering" outfit="coral" shirtColor={palette.blue} isMirrored />
      <Shadow x={162} y={146} radius={22} />
      <Rect x={143} y={116} width={34} height={30} rx={2} fill={palette.cream} />
      <Trophy x={160} y={117} scale={0.8} />
    </>
  );
}

/** A golfer playing from a wheeled mobility device. */
export function AdaptiveGolferScene() {
  return (
    <>
      <Backdrop />
      <DistantGreen x={226} y={88} scale={0.9} />
      <Placement x={140} y={144} scale={1.22}>
        <Shadow x={-6} radius={38} />
        <Curve d="M-14 -18L-9 -38M-6 -8H24" color={palette.stormCloud} width={4} />
        <Path d="M-42 -10V-20Q-42 -28 -32 -28H-10Q0 -26 2 -10Z" fill={palette.red} />
        <Curve d="M-12 -64L-16 -42L2 -31" color={palette.charcoal} width={6} />
        <Golfer pose="seatedAddressing" outfit="blue" hasShadow={false} />
        <Curve d="M-14 -52L3 -47" color={palette.charcoal} width={2.6} />
        <Wheel x={-36} y={-8} scale={0.85} />
        <Wheel x={-6} y={-12} scale={1.25} />
      </Placement>
      <Ball x={229} y={140} radius={5.5} />
    </>
  );
}
