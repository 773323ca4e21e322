import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import { Backdrop, Ball, Cloud, DistantGreen, Flag, Green, Tree, Trophy } from '../parts';

/** A flag on a remote hill under a cloud. */
export function NoSignalScene() {
  return (
    <>
      <Backdrop hills="valley" groundColor={palette.rough} />
      <Path d="M0 170C70 164 100 116 160 116S250 164 320 170Z" fill={palette.fairway} />
      <Path d="M112 129Q160 103 208 129Q160 144 112 129Z" fill={palette.green} />
      <Cloud x={186} y={52} scale={1.2} />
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
