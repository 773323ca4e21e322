import { Ellipse, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Bush, Curve, Foliage, GrassTuft, Shadow } from '../parts';

/** A ball deep under a bush. */
export function UnplayableBushScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Bush x={160} y={134} scale={1.25} />
      <Ball x={156} y={127} radius={10.5} />
      <GrassTuft x={140} y={140} scale={0.7} />
      <GrassTuft x={174} y={140} scale={0.6} isMirrored />
      <GrassTuft x={276} y={148} scale={0.5} color={palette.rough} />
    </>
  );
}

/** A ball lodged in the fork of a tree. */
export function BallInTreeScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <Shadow x={166} y={144} radius={52} />
      <Foliage x={160} y={62} scale={1.5} />
      <Path
        d="M146 146Q154 130 152 102Q134 88 120 64L125 61Q140 80 159 88Q176 78 188 54L194 57Q184 86 168 102Q166 130 176 146Z"
        fill={palette.soil}
      />
      <Curve d="M136 80L116 80M182 76L204 72" color={palette.soil} width={4} />
      <Curve d="M162 108v14M158 128v10" color={palette.soilDark} opacity={0.5} />
      <Ball x={158} y={75} radius={11.5} hasShadow={false} />
    </>
  );
}

/** A ball wedged between exposed roots. */
export function TreeRootsScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <Ellipse cx={162} cy={128} rx={96} ry={22} fill={palette.rough} />
      <Path
        d="M136 10C140 70 140 94 116 108Q98 118 72 122Q104 128 134 114Q128 132 108 146Q140 140 152 114Q164 106 176 116Q186 140 216 146Q198 132 196 116Q222 128 252 124Q222 118 204 104C184 90 184 60 188 10Z"
        fill={palette.soil}
      />
      <Curve
        d="M152 56Q153 84 142 102M172 50Q170 80 182 102M162 76v18M140 116q-3 12 -12 20M186 116q3 12 10 19"
        color={palette.soilDark}
        opacity={0.5}
      />
      <Foliage x={124} y={8} scale={1.1} />
      <Foliage x={196} y={6} scale={1.15} isMirrored />
      <Ball x={163} y={123} radius={12.5} />
    </>
  );
}
