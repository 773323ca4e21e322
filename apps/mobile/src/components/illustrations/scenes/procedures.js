import { Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Curve,
  DistantGreen,
  Golfer,
  GrassTuft,
  Shadow,
  TeePeg,
  Trail,
} from '../parts';

/** A golfer releasing a ball from knee height. */
export function DroppingBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Golfer x={146} y={144} scale={1.45} pose="dropping" outfit="yellow" />
      <Path
        d="M106 106H123M150 106H161M182 106H214"
        stroke={palette.white}
        strokeWidth={2}
        strokeDasharray="5 3"
      />
      <Shadow x={172} y={144} radius={7} />
      <Trail d="M171 118V140" />
      <Ball x={171} y={106} radius={6} hasShadow={false} />
    </>
  );
}

/** A club on the ground between two tee pegs. */
export function MeasuringReliefScene() {
  return (
    <>
      <Backdrop />
      <Curve d="M96 130H222" color={palette.ink} width={4} opacity={0.15} />
      <Curve d="M96 125H212" color={palette.stormCloud} width={3.2} />
      <Curve d="M96 125H126" color={palette.ink} width={6} />
      <Path
        d="M204 123H220C232 124 230 146 218 145C208 144 210 130 204 127Z"
        fill={palette.charcoal}
      />
      <Curve d="M221 129q3 5 0 10" color={palette.steel} width={1.6} />
      <Shadow x={89} y={126} radius={6} />
      <Shadow x={235} y={126} radius={6} />
      <TeePeg x={87} y={126} scale={1.7} />
      <TeePeg x={233} y={126} scale={1.7} />
      <Curve
        d="M102 104H218M109 98L102 104L109 110M211 98L218 104L211 110"
        color={palette.white}
        width={2.6}
      />
    </>
  );
}

/** Two balls with different markings. */
export function IdentifyBallScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Ball x={119} y={104} radius={33} />
      <Curve d="M104 92h0.1M115 87h0.1M114 99h0.1" color={palette.red} width={7.5} />
      <Ball x={201} y={104} radius={33} />
      <Curve d="M178 114Q184 88 208 79" color={palette.blue} width={4.5} />
    </>
  );
}

/** A close view of a cracked ball. */
export function DamagedBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Ball x={160} y={96} radius={40} />
      <Path
        d="M164 56.2L154 72L164 82L148 96L156 104L146 122L163 104L157 96L173 82L164 71L174 58.5Z"
        fill={palette.charcoal}
      />
      <Curve d="M152 95L140 90L134 94M168 82L180 86" color={palette.charcoal} width={1.5} />
      <GrassTuft x={102} y={138} scale={0.7} color={palette.rough} />
      <GrassTuft x={222} y={142} scale={0.6} color={palette.rough} />
    </>
  );
}

/** A golfer at the top of the backswing. */
export function GolfSwingScene() {
  return (
    <>
      <Backdrop />
      <DistantGreen x={232} y={88} scale={0.8} />
      <Curve d="M122 50C96 80 106 122 136 138" color={palette.white} width={2.4} opacity={0.7} />
      <Golfer x={160} y={137} pose="backswing" outfit="blue" />
      <Ball x={162} y={144} radius={5} />
    </>
  );
}
