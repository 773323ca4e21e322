import { intersectPolygons, subtractPolygon } from './geometry/clipping';
import { createCircle, createRange } from './geometry/curves';
import { getAngle, getDistance, interpolatePoint, movePoint } from './geometry/points';

// An odd count puts the midpoint of a segment on the reference point. A vertex there could lie
// exactly on the edge of an excluded area, which is a degenerate case for clipping.
const ARC_SEGMENT_COUNT = 21;
const MAX_ARC_HALF_ANGLE = Math.PI / 2;

/**
 * Returns the arc of points as far from `hole` as `point`, for `halfLength` to each side of it.
 * The segments are tangents of the true arc, so no part of it is nearer the hole than `point`.
 */
export function createEqualDistanceArc(hole, point, halfLength = Infinity) {
  const distance = getDistance(hole, point);
  const halfAngle = Math.min(MAX_ARC_HALF_ANGLE, halfLength / distance);
  const startAngle = getAngle(hole, point) - halfAngle;
  const angleStep = (2 * halfAngle) / ARC_SEGMENT_COUNT;
  const vertexDistance = distance / Math.cos(angleStep / 2);
  return createRange(ARC_SEGMENT_COUNT + 1).map((index) =>
    movePoint(hole, startAngle + index * angleStep, vertexDistance),
  );
}

/** Returns the polygon of ground nearer `hole` than `point`, for `halfLength` to each side. */
export function createNearerArea(hole, point, halfLength = Infinity) {
  const oppositePoint = interpolatePoint(point, hole, 2);
  return createEqualDistanceArc(hole, point, halfLength).concat(oppositePoint);
}

/** Returns the polygons that cover `polygons` outside all of `excludedAreas`. */
export function excludeAreas(polygons, excludedAreas) {
  return excludedAreas.reduce(
    (remaining, area) => remaining.flatMap((polygon) => subtractPolygon(polygon, area)),
    polygons,
  );
}

/**
 * Returns the polygons within `radius` of `referencePoint` that are no nearer `hole` than it,
 * inside the optional `requiredArea` and outside `excludedAreas`.
 */
export function createReliefArea({
  hole,
  referencePoint,
  radius,
  requiredArea,
  excludedAreas = [],
}) {
  const circle = createCircle(referencePoint, radius);
  const nearerArea = createNearerArea(hole, referencePoint, 2 * radius);
  return excludeAreas(requiredArea ? intersectPolygons(circle, requiredArea) : [circle], [
    nearerArea,
    ...excludedAreas,
  ]);
}
