import { Circle, Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Cloud,
  Curve,
  DistantGreen,
  Flag,
  Flower,
  GrassTuft,
  Green,
  Puddle,
  Shadow,
  Snake,
  Stake,
  SubmergedBall,
  Trail,
} from '../parts';

/** A ball in temporary water on the fairway. */
export function PuddleScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Cloud x={160} y={50} scale={1.15} color={palette.stormSky} />
      <Curve
        d="M144 58l-2 6M160 58l-2 6M176 58l-2 6M150 72l-2 6M166 72l-2 6"
        color={palette.shallowWater}
      />
      <Puddle x={160} y={120} scale={1.1} />
      <SubmergedBall x={160} y={121} scale={1.15} />
      <GrassTuft x={108} y={128} scale={0.5} color={palette.rough} />
      <GrassTuft x={208} y={112} scale={0.5} color={palette.rough} />
    </>
  );
}

/** A ball on dug soil inside a white line and blue stakes. */
export function GroundUnderRepairScene() {
  return (
    <>
      <Backdrop />
      <Ellipse
        cx={160}
        cy={120}
        rx={76}
        ry={26}
        fill="none"
        stroke={palette.white}
        strokeWidth={3}
      />
      <Stake x={134} y={95} scale={0.85} color={palette.blue} />
      <Path
        d="M104 122Q104 108 132 107Q170 100 204 110Q222 120 208 130Q180 141 146 137Q110 136 104 122Z"
        fill={palette.soilLight}
      />
      <Curve d="M190 96L198 60M192 58L204 61" color={palette.wood} width={4} />
      <Path d="M183 88L199 91L196 108L180 105Z" fill={palette.steel} />
      <Path
        d="M160 120Q168 104 178 103Q186 96 196 104Q206 108 210 122Q184 128 160 120Z"
        fill={palette.soil}
      />
      <Curve d="M178 112h3M194 116h3M116 120h4M166 131h4" color={palette.soilDark} width={3} />
      <Ball x={142} y={119} radius={11} />
      <Stake x={86} y={127} scale={1.15} color={palette.blue} />
      <Stake x={234} y={127} scale={1.15} color={palette.blue} />
    </>
  );
}

/** A ball between a molehill and a burrow. */
export function AnimalHoleScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Path
        d="M76 120Q80 106 94 104Q110 95 126 103Q142 106 146 120Q134 130 112 129T76 120Z"
        fill={palette.soilLight}
      />
      <Ellipse cx={111} cy={114} rx={20} ry={9} fill={palette.soilDark} />
      <Ellipse cx={111} cy={116} rx={16} ry={6.5} fill={palette.ink} />
      <GrassTuft x={84} y={112} scale={0.5} />
      <Shadow x={200} y={132} radius={46} />
      <Path
        d="M184 108Q186 96 182 92L169 84Q186 74 200 76Q218 80 216 108Z"
        fill={palette.stormCloud}
      />
      <Path d="M177 89L167 84L177 80.5Z" fill={palette.skinLight} />
      <Circle cx={167} cy={84} r={2.4} fill={palette.coral} />
      <Circle cx={188} cy={83} r={1.5} fill={palette.ink} />
      <Path
        d="M154 132Q162 114 174 110Q180 100 198 104Q216 100 222 110Q236 116 242 132Q198 142 154 132Z"
        fill={palette.soil}
      />
      <Curve d="M182 104h5M208 104h5" color={palette.skinLight} width={6} />
      <Curve d="M180 120h3M202 116h3M218 126h4M194 130h3" color={palette.soilDark} width={3} />
      <Ball x={150} y={131} radius={12} />
    </>
  );
}

/** A ball sunk in its own pitch-mark. */
export function EmbeddedBallScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Trail d="M92 36Q132 50 150 92" />
      <Ellipse cx={160} cy={124} rx={42} ry={14} fill={palette.rough} />
      <Ellipse cx={160} cy={121} rx={27} ry={8} fill={palette.soilDark} />
      <Ball x={160} y={117} radius={19} hasShadow={false} />
      <Path d="M130 122Q160 132 190 122L184 134Q160 141 136 134Z" fill={palette.rough} />
      <Curve d="M134 122Q160 132 186 122" color={palette.soil} width={4} />
      <GrassTuft x={122} y={126} scale={0.55} />
      <GrassTuft x={198} y={128} scale={0.65} isMirrored />
    </>
  );
}

/** A ball in a divot hole, with the loose divot beyond it. */
export function DivotHoleScene() {
  return (
    <>
      <Backdrop />
      <Path d="M88 130C100 110 170 108 198 120C190 140 116 146 88 130Z" fill={palette.soilDark} />
      <Path d="M88 130C110 116 170 114 198 121C190 140 116 146 88 130Z" fill={palette.soilLight} />
      <Curve d="M104 130l20 -2M164 130l18 -4M120 135h14" color={palette.soil} />
      <Ball x={146} y={117} radius={14} />
      <Shadow x={218} y={110} radius={24} />
      <Path d="M194 104Q214 90 240 102L238 110Q216 102 197 111Z" fill={palette.soil} />
      <Path
        d="M192 104L196 95L200 97L205 90L209 94L215 88L219 93L226 89L228 95L236 93L242 103Q216 96 192 104Z"
        fill={palette.treeLight}
      />
    </>
  );
}

/** A ball on a nearby green, far from the flag of the hole being played. */
export function WrongGreenScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={222} y={78} scale={0.9} />
      <Green x={132} y={126} scale={0.8} />
      <Flag x={100} y={122} scale={0.95} color={palette.yellow} />
      <Trail d="M174 117L216 84" />
      <Ball x={162} y={127} radius={10} />
    </>
  );
}

/** A ball among wild flowers behind green-capped stakes. */
export function NoPlayZoneScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Path
        d="M50 116C50 90 120 86 170 88S280 92 276 118S200 142 160 142S50 140 50 116Z"
        fill={palette.rough}
      />
      {[72, 128, 190, 254].map((x) => (
        <GrassTuft key={x} x={x} y={116} scale={0.9} />
      ))}
      <Flower x={118} y={128} scale={1.2} color={palette.white} />
      <Flower x={142} y={106} scale={1.1} color={palette.plum} />
      <Flower x={178} y={104} color={palette.white} />
      <Flower x={202} y={130} scale={1.35} color={palette.coral} />
      <Ball x={160} y={123} radius={11} />
      <Stake x={90} y={139} scale={1.55} color={palette.blue} capColor={palette.clubGreen} />
      <Stake x={230} y={140} scale={1.55} color={palette.blue} capColor={palette.clubGreen} />
    </>
  );
}

/** A snake beside a ball. */
export function DangerousAnimalScene() {
  return (
    <>
      <Backdrop />
      <GrassTuft x={240} y={124} color={palette.rough} />
      <GrassTuft x={84} y={128} scale={0.7} color={palette.rough} />
      <Snake x={180} y={136} scale={1.2} />
      <Ball x={112} y={129} radius={12} />
    </>
  );
}

/** A close view of a ball with mud on it. */
export function MuddyBallScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Path d="M96 136Q100 124 140 124T222 130Q236 142 190 146T96 136Z" fill={palette.soilLight} />
      <Ball x={160} y={100} radius={36} />
      <Path
        d="M128 83.5Q138 80 141 90T154 98Q162 104 154 112T160 126Q168 130 164 135.8A36 36 0 0 1 128 83.5Z"
        fill={palette.soil}
      />
      <Curve d="M152 84h1M168 116h1" color={palette.soil} width={6} />
      <Curve d="M134 104l2 4M144 120l3 2M143 102h1" color={palette.soilDark} width={3} />
    </>
  );
}
