import { findClosestPoint, getDistance, projectOntoSegment } from './geometry/points';
import { findCrossings, getEdges, getSegments } from './geometry/polygons';
import { createEqualDistanceArc, createReliefArea } from './reliefAreas';

const SEARCH_RADIUS = 90;

/** Returns the point where `flight` last crosses the edge of `area`. */
export function findLastCrossing(flight, area) {
  return findCrossings(getSegments(flight), getEdges(area)).pop().point;
}

/** Returns the points on the edge of `area` that are as far from `hole` as `point` is. */
export function findEquidistantEdgePoints(area, point, hole) {
  const arc = createEqualDistanceArc(hole, point);
  return findCrossings(getSegments(arc), getEdges(area)).map((crossing) => crossing.point);
}

/** Returns the point on the edge of `area` closest to `spot` that is no nearer `hole` than it. */
export function findNearestEdgePoint(area, spot, hole) {
  const minHoleDistance = getDistance(hole, spot);
  const candidates = getEdges(area)
    .map((edge) => projectOntoSegment(spot, edge))
    .filter((point) => getDistance(hole, point) >= minHoleDistance)
    .concat(findEquidistantEdgePoints(area, spot, hole));
  return findClosestPoint(candidates, spot);
}

/** Returns the point outside all `excludedAreas` closest to `spot` that is no nearer `hole`. */
export function findNearestClearPoint(excludedAreas, spot, hole) {
  const clearArea = createReliefArea({
    hole,
    referencePoint: spot,
    radius: SEARCH_RADIUS,
    excludedAreas,
  });
  const candidates = clearArea.flatMap(getEdges).map((edge) => projectOntoSegment(spot, edge));
  return findClosestPoint(candidates, spot);
}
