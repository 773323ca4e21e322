import { coursePalette as palette } from '../../design-system/coursePalette';
import { BALL_RADIUS, CLOSE_UP_BALL_RADIUS } from '../../domain/relief/dimensions';
import { STANCE_OUTLINE } from '../../domain/relief/interference';
import { formatEllipse } from './pathData';

const WHITE_LINE = { stroke: palette.white, strokeWidth: 1.8 };

function createBall(radius) {
  return {
    shadow: { d: formatEllipse(1, 1.6, radius), fill: palette.ink, fillOpacity: 0.25 },
    ball: {
      d: formatEllipse(0, 0, radius),
      fill: palette.white,
      stroke: palette.ink,
      strokeWidth: 1,
    },
  };
}

/** A ball with a tick to its upper left, or a no-entry sign to its upper right. */
function createVerdictBall(radius, isValid) {
  const x = (radius + 6) * (isValid ? -1 : 1);
  const y = -radius - 3;
  return {
    ...createBall(radius),
    badge: {
      d: formatEllipse(x, y, 7),
      fill: isValid ? palette.clubGreen : palette.redShade,
      stroke: palette.white,
    },
    symbol: { d: isValid ? `M${x - 3} ${y}l2.2 2.4 4-4.8` : `M${x - 3.2} ${y}h6.4`, ...WHITE_LINE },
  };
}

/** Sprite layers for each kind of marker in a ruling. */
export const MARKER_SPRITES = {
  ball: createBall(BALL_RADIUS),
  validBall: createVerdictBall(BALL_RADIUS, true),
  invalidBall: createVerdictBall(BALL_RADIUS, false),
  validCloseUpBall: createVerdictBall(CLOSE_UP_BALL_RADIUS, true),
  invalidCloseUpBall: createVerdictBall(CLOSE_UP_BALL_RADIUS, false),
  ballOnSpot: {
    ring: { d: formatEllipse(0, 0, BALL_RADIUS + 3.5), fill: palette.ink, ...WHITE_LINE },
    ball: { d: formatEllipse(0, 0, BALL_RADIUS), fill: palette.white },
  },
  formerBall: {
    ball: {
      d: formatEllipse(0, 0, BALL_RADIUS),
      fill: palette.white,
      fillOpacity: 0.7,
      stroke: palette.ink,
      strokeDasharray: [2, 2.3],
    },
  },
  lostBall: {
    ball: {
      d: formatEllipse(0, 0, 9),
      fill: palette.white,
      stroke: palette.ink,
      strokeDasharray: [2, 2.7],
    },
    questionMark: {
      d: 'M-2.8-2.4C-2.8-6 3-6 3-2.6 3-0.6 0-0.6 0 1.6M0 4.8V4.9',
      stroke: palette.ink,
      strokeWidth: 1.9,
    },
  },
  referencePoint: {
    disc: { d: formatEllipse(0, 0, 7), fill: palette.ink, ...WHITE_LINE },
    cross: { d: 'M-2.5-2.5L2.5 2.5M2.5-2.5L-2.5 2.5', ...WHITE_LINE },
  },
  crossingPoint: { diamond: { d: 'M0-6L6 0 0 6-6 0Z', fill: palette.ink, ...WHITE_LINE } },
  landingPoint: { dot: { d: formatEllipse(0, 0, 5), fill: palette.ink, ...WHITE_LINE } },
};

/** A right-handed golfer from above who aims up the diagram, with the ball at the origin. */
export const GOLFER_SPRITE = {
  stanceArea: { d: `M${STANCE_OUTLINE}Z`, fill: palette.white, fillOpacity: 0.2 },
  shoes: { d: 'M-45-11L-37-13.5M-45 11L-37 13.5', stroke: palette.charcoal, strokeWidth: 4.6 },
  club: { d: 'M-30 0H-4', stroke: palette.charcoal, strokeWidth: 1.6 },
  arms: { d: 'M-43-8.5L-29 0-43 8.5', stroke: palette.skinTan, strokeWidth: 3.2 },
  shoulders: { d: 'M-43-8Q-51-9-50 0-51 9-43 8', stroke: palette.blue, strokeWidth: 7.5 },
  capPeak: { d: formatEllipse(-41, 0, 4.4, 4), fill: palette.charcoal },
  cap: {
    d: formatEllipse(-45.5, 0, 5.2),
    fill: palette.navy,
    stroke: palette.white,
    strokeWidth: 0.8,
  },
};
