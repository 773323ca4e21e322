import { BALL_RADIUS, RAY_LENGTH } from './dimensions';
import { getAngle, getDistance, movePoint, parsePoints, rotatePoint } from './geometry/points';
import { sumConvexPolygons } from './geometry/polygons';

/**
 * Convex outline of the stance and swing of a right-handed golfer who aims up the diagram at a
 * ball on the origin, and therefore stands to its left.
 */
export const STANCE_OUTLINE = '4,-8 4,8 -8,17 -47,17 -54,9 -54,-9 -47,-17 -8,-17';

/**
 * Returns the clockwise rotation of `STANCE_OUTLINE`, in radians, for a stroke from `ball` to
 * `hole`. Relief is judged for the stroke from the original spot, so it applies at every point.
 */
export function getStanceRotation(ball, hole) {
  return getAngle(ball, hole) + Math.PI / 2;
}

/** Returns the ball positions at which the convex `condition` touches the lie, stance or swing. */
export function createInterferenceZone(condition, rotation, handedness) {
  const rightHandedOutline = parsePoints(STANCE_OUTLINE);
  const outline =
    handedness === 'left'
      ? rightHandedOutline.map(({ x, y }) => ({ x: -x, y })).reverse()
      : rightHandedOutline;
  const reflectedOutline = outline.map((point) => rotatePoint(point, rotation + Math.PI));
  return sumConvexPolygons(condition, reflectedOutline);
}

/**
 * Returns the wedge of ball positions from which a straight putt to `hole` touches `condition`.
 * `condition` must lie below `hole` in the diagram, so that its angles do not wrap.
 */
export function createBlockedLineZone(condition, hole) {
  const angles = condition.flatMap((vertex) => {
    const angle = getAngle(hole, vertex);
    const clearance = Math.asin(BALL_RADIUS / getDistance(hole, vertex));
    return [angle - clearance, angle + clearance];
  });
  return [
    hole,
    movePoint(hole, Math.min(...angles), RAY_LENGTH),
    movePoint(hole, Math.max(...angles), RAY_LENGTH),
  ];
}
