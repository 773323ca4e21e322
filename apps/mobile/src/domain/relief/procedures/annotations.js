import { createCurve } from '../geometry/curves';
import { getAngle, getDistance, interpolatePoint, movePoint } from '../geometry/points';

const ARROW_GAP = 12;
const ARROW_SEGMENT_COUNT = 10;

/** Returns a symbol of `kind` at `position`. */
export function createMarker(kind, position) {
  return { kind, position };
}

/** Returns the marker for the original ball of `course`. */
export function createBallMarker(course) {
  return createMarker(course.isBallLost ? 'lostBall' : 'ball', course.ball);
}

/** Returns an arrow between the markers at `start` and `end`. A `bend` of 0 is straight. */
export function createArrow(start, end, bend = 0) {
  const control = movePoint(
    interpolatePoint(start, end, 0.5),
    getAngle(start, end) + Math.PI / 2,
    getDistance(start, end) * bend,
  );
  const insetPoint = (point) => movePoint(point, getAngle(point, control), ARROW_GAP);
  return {
    kind: 'arrow',
    points: createCurve(insetPoint(start), control, insetPoint(end), ARROW_SEGMENT_COUNT),
  };
}
