import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Crow,
  Curve,
  DistantGreen,
  GrassTuft,
  Green,
  Hole,
  Shadow,
  Shoe,
  Trail,
  Trolley,
} from '../parts';

/** A shoe nudging a ball. */
export function BallMovedScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Shadow x={132} y={137} radius={44} />
      <Shoe x={112} y={106} scale={6} rotation={-8} />
      <Path d="M62 0H116Q120 50 128 100Q110 108 91 107Q78 56 62 0Z" fill={palette.navy} />
      <Curve d="M174 104l-2 -8M182 102l3 -8M166 108l-6 -5" color={palette.white} width={2.4} />
      <Ball x={188} y={123} radius={14} />
      <Trail d="M210 130H240" />
    </>
  );
}

/** Gusts bending the flag and rolling a ball. */
export function WindBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Green x={160} y={122} scale={1.1} />
      <Hole x={190} y={116} />
      <Path d="M206 38Q216 46 226 42T246 48Q232 58 220 55T197 58Z" fill={palette.red} />
      <Curve d="M190 117Q188 72 206 37" color={palette.white} width={3.6} />
      <Curve
        d="M84 70H148C164 70 164 50 151 52M100 84H168C180 84 180 99 169 98M76 100H124"
        color={palette.white}
        width={3.4}
      />
      <Curve d="M104 124h18M110 131h12" color={palette.white} width={2.4} />
      <Ball x={140} y={127} radius={10} />
    </>
  );
}

/** A crow flying off with a ball. */
export function AnimalTakesBallScene() {
  return (
    <>
      <Backdrop />
      <Shadow x={156} y={140} radius={40} />
      <Crow x={156} y={84} scale={1.35} />
    </>
  );
}

/** A ball rebounding off a bag on a trolley. */
export function BallHitsBagScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Trolley x={190} y={142} scale={1.35} />
      <Trail d="M70 54Q126 54 168 90Q140 92 122 114" />
      <Path
        d="M168 78l3 8l8 -2l-5 7l6 6l-9 -1l-2 9l-4 -8l-8 2l5 -7l-5 -6l8 0Z"
        fill={palette.yellow}
      />
      <Ball x={114} y={124} radius={10} hasShadow={false} />
      <Shadow x={114} y={143} radius={9} />
    </>
  );
}

/** Two balls side by side on the fairway. */
export function TwoBallsFairwayScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={216} y={80} scale={0.9} />
      <Ball x={178} y={117} radius={15} />
      <Ball x={140} y={123} radius={16} />
    </>
  );
}

/** A club head close behind a chipped ball in the air. */
export function DoubleHitScene() {
  return (
    <>
      <Backdrop />
      <Shadow x={150} y={138} radius={24} />
      <Shadow x={194} y={136} radius={11} />
      <Curve d="M80 128Q102 132 122 122M84 116Q100 119 114 112" color={palette.white} width={2.4} />
      <Curve d="M112 0L132 92" color={palette.stormCloud} width={4} />
      <Path
        d="M127 84L134 82L138 98L160 82Q170 80 174 92Q176 102 168 107L144 117Q134 119 132 108Z"
        fill={palette.stormCloud}
      />
      <Curve d="M144 101l18 -11M146 106l20 -11M148 110l19 -9" color={palette.path} width={1.2} />
      <Ball x={190} y={78} radius={12} hasShadow={false} />
      <Trail d="M205 67Q222 54 244 54" />
      <GrassTuft x={104} y={146} scale={0.5} color={palette.rough} />
    </>
  );
}
