import { BALL_RADIUS, CLOSE_UP_BALL_RADIUS, TEE_MARKER_RADIUS } from '../dimensions';
import { createCircle } from '../geometry/curves';
import {
  getDistance,
  interpolatePoint,
  parsePoint,
  parsePoints,
  projectOntoSegment,
} from '../geometry/points';
import { containsPoint, getBounds, getEdges } from '../geometry/polygons';
import { createArrow, createBallMarker, createMarker } from './annotations';

const MEASURE_OFFSET = 10;

function touchesEdge(polygon, center, radius) {
  return getEdges(polygon).some(
    (edge) => getDistance(center, projectOntoSegment(center, edge)) < radius,
  );
}

/**
 * Builds the teeing area: two club-lengths deep from the front and outer points of the tee
 * markers. Each of `exampleBalls` is inside when any part of it is (Rule 6.2a).
 */
export function buildTeeingArea(course, { exampleBalls }) {
  const markerBounds = getBounds(course.objects.teeMarker);
  const left = markerBounds.left - TEE_MARKER_RADIUS;
  const right = markerBounds.right + TEE_MARKER_RADIUS;
  const front = markerBounds.top - TEE_MARKER_RADIUS;
  const back = front + 2 * course.clubLength;
  const area = [
    { x: left, y: front },
    { x: right, y: front },
    { x: right, y: back },
    { x: left, y: back },
  ];
  const measure = [front, back].map((y) => ({ x: right + MEASURE_OFFSET, y }));
  const createVerdict = (ball) => {
    const isInside = containsPoint(area, ball) || touchesEdge(area, ball, BALL_RADIUS);
    return createMarker(isInside ? 'validBall' : 'invalidBall', ball);
  };
  return {
    reliefArea: [area],
    lines: [{ kind: 'measure', points: measure }],
    markers: exampleBalls
      ? parsePoints(exampleBalls).map(createVerdict)
      : [createBallMarker(course)],
    labelTargets: { twoClubLengths: interpolatePoint(measure[0], measure[1], 0.5) },
  };
}

/** Builds verdicts for `exampleBalls`: a ball is out only when all of it is (Rule 18.2a(2)). */
export function buildBoundaryVerdicts({ surfaces: { outOfBounds } }, { exampleBalls }) {
  return {
    markers: parsePoints(exampleBalls).map((ball) => {
      const isOut =
        containsPoint(outOfBounds, ball) && !touchesEdge(outOfBounds, ball, CLOSE_UP_BALL_RADIUS);
      return createMarker(isOut ? 'invalidCloseUpBall' : 'validCloseUpBall', ball);
    }),
  };
}

/**
 * Builds the limit for a provisional ball: it becomes the ball in play when it is played from
 * nearer the hole than the estimated spot of the original ball (Rule 18.3c).
 */
export function buildProvisionalLimit(course, { fartherBall, nearerBall }) {
  const stillProvisional = parsePoint(fartherBall);
  const inPlayOnceHit = parsePoint(nearerBall);
  const limit = createCircle(course.hole, getDistance(course.hole, course.ball));
  return {
    referencePoint: course.ball,
    lines: [{ kind: 'limit', points: limit.concat(limit[0]) }],
    markers: [
      createBallMarker(course),
      createMarker('ball', stillProvisional),
      createMarker('ballOnSpot', inPlayOnceHit),
    ],
    labelTargets: { stillProvisional, inPlayOnceHit },
  };
}

/** Builds the next stroke with `secondBall` once it is the ball in play (Rules 18.1 and 18.3c). */
export function buildSecondBallInPlay(course, { secondBall }) {
  const inPlay = parsePoint(secondBall);
  return {
    lines: [createArrow(inPlay, course.hole)],
    markers: [createBallMarker(course), createMarker('ballOnSpot', inPlay)],
    labelTargets: { inPlay },
  };
}
