import { RAY_LENGTH } from '../dimensions';
import { getAngle, getDistance, interpolatePoint, movePoint } from '../geometry/points';
import {
  findEquidistantEdgePoints,
  findLastCrossing,
  findNearestEdgePoint,
} from '../referencePoints';
import { createNearerArea, excludeAreas } from '../reliefAreas';
import { createBallMarker, createMarker } from './annotations';
import { buildDrop, findBallSpot } from './dropping';

const MEASURE_DISTANCE_BEHIND = 34;

/** Returns the line from `hole` through `point`, and its parallel at the signed `offset`. */
function createWedgeSide(hole, point, offset) {
  const angle = getAngle(hole, point);
  const distance = getDistance(hole, point);
  const shiftPoint = (linePoint) => movePoint(linePoint, angle + Math.PI / 2, offset);
  const nearEnd = movePoint(hole, angle, distance / 2);
  const farEnd = movePoint(hole, angle, RAY_LENGTH);
  const measureStart = movePoint(point, angle, MEASURE_DISTANCE_BEHIND);
  return {
    guide: [hole, farEnd],
    measure: [measureStart, shiftPoint(measureStart)],
    nearCorner: shiftPoint(nearEnd),
    farCorner: shiftPoint(farEnd),
  };
}

/**
 * Builds Model Local Rule E-5 for a ball to the right of the fairway: the wedge between the lines
 * from the hole through the ball and fairway reference points, widened by two club-lengths.
 */
export function buildFairwayDrop(course, { crossed }) {
  const { hole, surfaces, clubLength } = course;
  const referencePoint = findBallSpot(course, crossed);
  const fairwayPoint = findNearestEdgePoint(surfaces.fairway, referencePoint, hole);
  const ballSide = createWedgeSide(hole, referencePoint, -2 * clubLength);
  const fairwaySide = createWedgeSide(hole, fairwayPoint, 2 * clubLength);
  const wedge = [
    ballSide.nearCorner,
    ballSide.farCorner,
    fairwaySide.farCorner,
    fairwaySide.nearCorner,
  ];
  const nearerArea = createNearerArea(hole, referencePoint);
  const markedPoints = crossed ? [referencePoint, fairwayPoint] : [fairwayPoint];
  return {
    referencePoint,
    reliefArea: excludeAreas([wedge], crossed ? [nearerArea, surfaces[crossed]] : [nearerArea]),
    lines: [
      ...[ballSide, fairwaySide].map((side) => ({ kind: 'guide', points: side.guide })),
      ...(crossed ? [fairwaySide] : [ballSide, fairwaySide]).map((side) => ({
        kind: 'measure',
        points: side.measure,
      })),
    ],
    markers: [
      createBallMarker(course),
      ...markedPoints.map((point) => createMarker('referencePoint', point)),
    ],
    labelTargets: { fairwayEdge: fairwayPoint, twoClubLengths: fairwaySide.measure[1] },
  };
}

/** Builds Model Local Rule E-1: the dropping zone itself is the relief area. */
export function buildDroppingZone(course) {
  const zone = course.surfaces.droppingZone;
  const center = interpolatePoint(zone[0], zone[zone.length / 2], 0.5);
  return {
    reliefArea: [zone],
    markers: [createBallMarker(course), createMarker('landingPoint', center)],
    labelTargets: { droppingZone: center },
  };
}

/** Builds Model Local Rule B-2: lateral relief from the equidistant point on the opposite edge. */
export function buildOppositeSideRelief(course) {
  const { hole, flight, surfaces } = course;
  const penaltyArea = surfaces.redPenaltyArea;
  const crossing = findLastCrossing(flight, penaltyArea);
  const [referencePoint] = findEquidistantEdgePoints(penaltyArea, crossing, hole).sort(
    (first, second) => getDistance(crossing, second) - getDistance(crossing, first),
  );
  const drop = buildDrop(course, { referencePoint, clubLengths: 2, excludedAreas: [penaltyArea] });
  const guides = [crossing, referencePoint].map((point) => ({
    kind: 'guide',
    points: [hole, point],
  }));
  return {
    ...drop,
    lines: [...drop.lines, ...guides],
    markers: [...drop.markers, createMarker('crossingPoint', crossing)],
    labelTargets: { lastCrossing: crossing, sameDistance: referencePoint },
  };
}
