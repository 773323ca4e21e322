import { Circle, Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Cloud, DistantGreen, Flag, Green, Tree, Trophy } from '../parts';

/** A flag on a remote hill under a cloud. */
export function NoSignalScene() {
  return (
    <>
      <Rect width={320} height={170} fill={palette.sky} />
      <Path d="M0 118Q50 96 120 122T320 108V170H0Z" fill={palette.distantHill} />
      <Path d="M0 134Q70 124 150 140T320 128V170H0Z" fill={palette.rough} />
      <Tree x={40} y={138} scale={0.3} />
      <Tree x={282} y={146} scale={0.34} isMirrored />
      <Path d="M10 170C80 164 104 116 160 116S240 164 310 170Z" fill={palette.fairway} />
      <Path d="M119 129Q160 103 201 129Q160 142 119 129Z" fill={palette.green} />
      <Cloud x={54} y={64} scale={0.7} />
      <Cloud x={196} y={54} scale={1.2} />
      <Cloud x={152} y={60} scale={1.6} color={palette.stormSky} />
      <Flag x={158} y={126} scale={0.7} />
    </>
  );
}

/** A trophy on the green. */
export function TrophyScene() {
  return (
    <>
      <Backdrop />
      <Green x={160} y={132} scale={0.8} />
      <Trophy x={160} y={138} scale={1.75} />
      <Ball x={208} y={135} radius={8} />
      <Path
        d="M96 62q1 8 8 9q-7 1 -8 9q-1 -8 -8 -9q7 -1 8 -9ZM226 32q1 8 8 9q-7 1 -8 9q-1 -8 -8 -9q7 -1 8 -9ZM218 80q1 5 5 6q-4 1 -5 6q-1 -5 -5 -6q4 -1 5 -6Z"
        fill={palette.yellow}
      />
    </>
  );
}

/** A fairway with nobody on it. */
export function EmptyFairwayScene() {
  return (
    <>
      <Backdrop hills="valley" groundColor={palette.rough} />
      <Circle cx={120} cy={34} r={10} fill={palette.yellow} />
      <Path
        d="M50 170C60 130 140 126 124 102S140 80 170 80S222 88 208 104S250 140 256 170Z"
        fill={palette.fairway}
      />
      <Path
        d="M125 104H208L207 112H125ZM112 123H216L230 136H85ZM67 148H243L253 163H53Z"
        fill={palette.fairwayStripe}
      />
      <DistantGreen x={166} y={91} scale={1.15} />
      <Tree x={82} y={116} scale={0.6} />
      <Tree x={244} y={112} scale={0.5} isMirrored />
    </>
  );
}
