import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import {
  Backdrop,
  Ball,
  Curve,
  DistantGreen,
  Golfer,
  Shadow,
  TeeBox,
  TeeMarker,
  TeePeg,
  Trail,
} from '../parts';

/** A teed ball between two tee markers. */
export function TeeingAreaScene() {
  return (
    <>
      <Backdrop />
      <DistantGreen x={204} y={83} scale={0.7} />
      <TeeBox x={160} y={122} />
      <TeeMarker x={98} y={122} scale={1.2} />
      <TeeMarker x={222} y={122} scale={1.2} />
      <Shadow x={163} y={136} radius={11} />
      <TeePeg x={160} y={136} scale={1.3} />
      <Ball x={160} y={103} radius={13} hasShadow={false} />
    </>
  );
}

/** A ball that has fallen beside its tee. */
export function BallOffTeeScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <TeeBox x={160} y={124} scale={1.3} />
      <TeeMarker x={52} y={110} />
      <TeeMarker x={268} y={110} />
      <Shadow x={130} y={136} radius={9} />
      <TeePeg x={128} y={136} scale={2.1} />
      <Circle
        cx={128}
        cy={86}
        r={16}
        fill={palette.white}
        fillOpacity={0.3}
        stroke={palette.white}
        strokeWidth={2}
        strokeDasharray="5 5"
      />
      <Trail d="M151 82Q176 82 184 100" />
      <Ball x={190} y={122} radius={16} />
    </>
  );
}

/** A golfer who has swung over the teed ball. */
export function MissedSwingScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <TeeBox x={160} y={130} />
      <TeeMarker x={216} y={117} scale={0.6} />
      <TeeMarker x={234} y={148} scale={0.7} />
      <Curve
        d="M112 92C136 128 200 128 214 72M128 114C152 128 186 126 204 108"
        color={palette.white}
        opacity={0.8}
      />
      <Golfer x={150} y={135} scale={1.08} pose="followThrough" outfit="red" />
      <TeePeg x={178} y={149} scale={0.6} />
      <Ball x={178} y={134} radius={6.5} hasShadow={false} />
    </>
  );
}

/** A ball teed on the hole side of the line between the tee markers. */
export function OutsideTeeMarkersScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={196} y={77} scale={0.85} />
      <TeeBox x={160} y={124} scale={1.1} />
      <Path d="M112 138H208" stroke={palette.white} strokeWidth={2.5} strokeDasharray="7 5" />
      <TeeMarker x={96} y={143} scale={1.3} />
      <TeeMarker x={224} y={143} scale={1.3} />
      <Shadow x={158} y={113} radius={9} />
      <TeePeg x={156} y={113} />
      <Ball x={156} y={88} radius={10} hasShadow={false} />
    </>
  );
}

/** A golfer by the clock at the first tee. */
export function TeeTimeScene() {
  return (
    <>
      <Backdrop hills="valley" />
      <TeeBox x={246} y={132} scale={0.8} />
      <TeeMarker x={252} y={124} scale={0.6} />
      <TeeMarker x={266} y={146} scale={0.7} />
      <Shadow x={124} y={144} radius={16} />
      <Path d="M119 84H125V130L131 145H113L119 130Z" fill={palette.clubGreen} />
      <Circle
        cx={122}
        cy={58}
        r={29}
        fill={palette.white}
        stroke={palette.clubGreen}
        strokeWidth={6}
      />
      <Curve d="M122 36v3M122 77v3M100 58h3M141 58h3" color={palette.steel} />
      <Curve d="M110 51L122 58L136 44" color={palette.ink} width={3} />
      <Circle cx={122} cy={58} r={3} fill={palette.red} />
      <Golfer x={204} y={142} pose="waiting" outfit="coral" isMirrored />
    </>
  );
}

/** Two golfers whose balls lie at different distances from the hole. */
export function OrderOfPlayScene() {
  return (
    <>
      <Backdrop hills="ridge" />
      <DistantGreen x={226} y={90} scale={1.1} />
      <Trail d="M138 139Q200 132 224 95" />
      <Trail d="M196 103L220 93" />
      <Golfer x={158} y={110} scale={0.7} pose="waiting" outfit="plum" />
      <Ball x={191} y={106} radius={4.5} />
      <Golfer x={92} y={145} scale={1.02} pose="waiting" outfit="yellow" />
      <Ball x={137} y={140} radius={6} />
    </>
  );
}
