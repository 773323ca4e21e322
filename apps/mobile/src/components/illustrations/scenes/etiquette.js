import { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Bunker,
  Cart,
  Cloud,
  Curve,
  Flag,
  Golfer,
  Green,
  Mower,
  Placement,
  Trail,
  Tree,
  Trolley,
} from '../parts';

/** A golfer shouting as a ball flies toward other people. */
export function ForeScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Golfer x={104} y={146} scale={1.12} pose="shouting" outfit="red" />
      <Curve
        d="M127 45q3 5 0 10M133 41q6 9 0 18M139 37q9 13 0 26"
        color={palette.red}
        width={2.4}
      />
      <Trail d="M134 132Q160 46 192 54" />
      <Ball x={200} y={58} radius={5.5} hasShadow={false} />
      <Golfer x={192} y={134} scale={0.72} pose="ducking" outfit="yellow" />
      <Golfer x={226} y={124} scale={0.66} pose="ducking" outfit="plum" />
    </>
  );
}

/** Lightning over the course. */
export function LightningScene() {
  return (
    <>
      <Backdrop skyColor={palette.stormSky} cloudColor={palette.stormCloud} />
      <Green x={170} y={128} scale={0.8} />
      <Flag x={210} y={128} scale={0.7} />
      <Tree x={84} y={102} scale={0.48} />
      <Rect width={320} height={170} fill={palette.navy} fillOpacity={0.28} />
      <Path d="M152 48L136 88H153L142 126L182 74H163L176 48Z" fill={palette.yellow} />
      <Cloud x={204} y={46} scale={1.5} color={palette.stormCloud} isMirrored />
      <Cloud x={152} y={54} scale={1.9} color={palette.navy} />
      <Curve
        d="M118 64l-4 10M128 92l-4 10M198 58l-4 10M230 56l-4 10M188 92l-4 10M250 82l-4 10"
        color={palette.shallowWater}
        width={1.6}
        opacity={0.7}
      />
    </>
  );
}

/** A greenkeeper mowing the fairway. */
export function GreenkeeperScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Path d="M0 128H226L234 148H0Z" fill={palette.fringe} />
      <Mower x={146} y={142} scale={1.18} />
    </>
  );
}

/** A golfer waiting for the group on the green. */
export function GroupAheadScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Green x={200} y={94} scale={0.45} />
      <Flag x={212} y={92} scale={0.55} />
      <Golfer x={170} y={96} scale={0.38} outfit="red" />
      <Golfer x={192} y={101} scale={0.4} pose="putting" outfit="yellow" />
      <Golfer x={234} y={99} scale={0.38} pose="waitingToPutt" outfit="plum" isMirrored />
      <Golfer x={106} y={146} scale={1.15} pose="waiting" outfit="white" />
      <Ball x={158} y={140} radius={6} />
    </>
  );
}

/** A golfer swinging while another stands too close. */
export function PracticeSwingSafetyScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Ellipse
        cx={178}
        cy={139}
        rx={68}
        ry={12}
        fill={palette.yellow}
        fillOpacity={0.3}
        stroke={palette.yellow}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
      <Golfer x={112} y={140} scale={1.02} outfit="plum" />
      <Golfer x={186} y={142} scale={1.1} pose="followThrough" outfit="blue" />
      <Curve d="M136 32l-5 -5M134 41h-6M137 50l-5 5" color={palette.red} width={2.6} />
    </>
  );
}

/** A golfer raking footprints out of a bunker. */
export function RakingBunkerScene() {
  return (
    <>
      <Backdrop />
      <Bunker x={164} y={124} scale={1.1} />
      <Curve d="M214 120l7 -1M228 127l7 -1M208 112l7 -1" color={palette.sandLip} width={4.5} />
      <Curve d="M120 73L196 134" color={palette.soil} width={3} />
      <Curve d="M184 139L208 129" color={palette.charcoal} width={4} />
      <Curve d="M184 139v6M190 137v6M196 134v6M202 132v6M208 129v6" color={palette.charcoal} />
      <Golfer x={118} y={141} scale={1.1} pose="raking" outfit="red" />
    </>
  );
}

/** A trolley parked off the edge of the green. */
export function TrolleyByGreenScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Green x={240} y={110} scale={0.72} />
      <Flag x={214} y={108} scale={0.88} />
      <Trolley x={122} y={144} scale={1.15} isMirrored />
    </>
  );
}

/** A golfer on the phone while another prepares to putt. */
export function PhoneOnCourseScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Green x={226} y={116} scale={0.5} />
      <Golfer x={210} y={118} scale={0.65} pose="putting" outfit="coral" />
      <Ball x={230} y={119} radius={3} />
      <Placement x={134} y={186} scale={1.6}>
        <Golfer pose="phoning" outfit="blue" hasShadow={false} />
        <Placement x={-1} y={-87} rotation={-25}>
          <Rect x={-2.8} y={-6} width={5.6} height={12} rx={1.4} fill={palette.ink} />
        </Placement>
        <Circle cx={0.5} cy={-82.5} r={2.6} fill={palette.skinTan} />
      </Placement>
      <Curve
        d="M116 38q-4 6 0 12M109 34q-7 10 0 20M102 30q-10 14 0 28"
        color={palette.red}
        width={2.4}
      />
    </>
  );
}

/** A golfer driving a cart along the path. */
export function GolfCartScene() {
  return (
    <>
      <Backdrop />
      <Path d="M0 128Q160 118 320 126V154Q160 148 0 158Z" fill={palette.path} />
      <Cart x={162} y={141} scale={1.08} />
    </>
  );
}
