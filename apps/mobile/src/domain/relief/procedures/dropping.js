import { BALL_RADIUS, DIAGRAM_HEIGHT } from '../dimensions';
import { createCircle } from '../geometry/curves';
import { getAngle, interpolatePoint, movePoint } from '../geometry/points';
import { findLastCrossing } from '../referencePoints';
import { createEqualDistanceArc, createReliefArea } from '../reliefAreas';
import { createBallMarker, createMarker } from './annotations';

// The options `crossed`, `within` and `excluded` each name a surface of the course.

const ARC_OVERHANG = 22;
const BACK_LINE_END_Y = DIAGRAM_HEIGHT - 3;

/** Returns the spot of the ball, or the point where it last crossed into `crossed`. */
export function findBallSpot(course, crossed) {
  if (!crossed) return course.ball;
  return findLastCrossing(course.earlierFlight ?? course.flight, course.surfaces[crossed]);
}

/** Builds a relief area of `clubLengths` around `referencePoint`, no nearer the hole. */
export function buildDrop(course, { referencePoint, clubLengths = 1, within, excludedAreas }) {
  const { hole } = course;
  const radius = clubLengths * course.clubLength;
  const requiredArea = course.surfaces[within];
  const arc = createEqualDistanceArc(hole, referencePoint, radius + ARC_OVERHANG);
  return {
    referencePoint,
    radius,
    reliefArea: createReliefArea({ hole, referencePoint, radius, requiredArea, excludedAreas }),
    lines: [{ kind: 'equalDistance', points: arc }],
    markers: [createBallMarker(course), createMarker('referencePoint', referencePoint)],
  };
}

/** Builds a relief area around the spot of the ball itself (Rules 15.2a, 19.2c and 19.3a). */
export function buildDropAtBall(course, { clubLengths, within, excluded }) {
  const excludedAreas = excluded ? [course.surfaces[excluded]] : [];
  return {
    ...buildDrop(course, { referencePoint: course.ball, clubLengths, within, excludedAreas }),
    markers: [createMarker('ballOnSpot', course.ball)],
  };
}

/** Builds lateral relief from the red penalty area (Rule 17.1d(3)). */
export function buildLateralRelief(course) {
  const penaltyArea = course.surfaces.redPenaltyArea;
  const referencePoint = findBallSpot(course, 'redPenaltyArea');
  return buildDrop(course, { referencePoint, clubLengths: 2, excludedAreas: [penaltyArea] });
}

/** Builds the drop where the previous stroke was made (Rule 14.6b). */
export function buildStrokeAndDistance(course, { within }) {
  return buildDrop(course, { referencePoint: course.flight[0], within });
}

/** Builds the drop where the last stroke outside a penalty area was made (Rule 17.2a(2)). */
export function buildLastStrokeOutside(course) {
  return buildDrop(course, { referencePoint: course.earlierFlight[0] });
}

/** Builds back-on-the-line relief for a drop `distanceBack` behind the spot (Rule 14.3b(3)). */
export function buildBackOnLine(course, { crossed, within, excluded, distanceBack }) {
  const { hole, clubLength } = course;
  const spot = findBallSpot(course, crossed);
  const dropPoint = movePoint(spot, getAngle(hole, spot), distanceBack);
  const farEnd = interpolatePoint(hole, spot, (BACK_LINE_END_Y - hole.y) / (spot.y - hole.y));
  const findExit = (kind) => findLastCrossing([spot, farEnd], course.surfaces[kind]);
  const lineStart = excluded ? findExit(excluded) : spot;
  const lineEnd = within ? findExit(within) : farEnd;
  const spotMarkers = crossed
    ? [createBallMarker(course), createMarker('referencePoint', spot)]
    : [createMarker('ballOnSpot', spot)];
  return {
    referencePoint: dropPoint,
    radius: clubLength,
    reliefArea: [createCircle(dropPoint, clubLength)],
    lines: [
      { kind: 'guide', points: [hole, lineStart] },
      { kind: 'backLine', points: [lineStart, lineEnd] },
    ],
    markers: [...spotMarkers, createMarker('landingPoint', dropPoint)],
    labelTargets: { lastCrossing: spot, ballSpot: spot, belowBall: spot },
  };
}

/** Builds the drop from the spot right behind an embedded ball (Rule 16.3b). */
export function buildEmbeddedRelief(course) {
  const { ball, hole } = course;
  const referencePoint = movePoint(ball, getAngle(hole, ball), 2.5 * BALL_RADIUS);
  return buildDrop(course, { referencePoint });
}

/** Builds the drop from an estimated point, where no ball is shown (Rules 11.1b and 11.2c). */
export function buildDropAtEstimatedSpot(course) {
  return {
    ...buildDrop(course, { referencePoint: course.ball }),
    markers: [createMarker('referencePoint', course.ball)],
  };
}
