import { BALL_RADIUS } from '../dimensions';
import { createCircle } from '../geometry/curves';
import { parsePoint, parsePoints } from '../geometry/points';
import { containsPoint, sumConvexPolygons } from '../geometry/polygons';
import { findNearestEdgePoint } from '../referencePoints';
import { createEqualDistanceArc } from '../reliefAreas';
import { createArrow, createMarker } from './annotations';
import { buildDrop } from './dropping';

const ARROW_BEND = 0.35;
const ARC_HALF_LENGTH = 110;

function buildPlacement(origin, referencePoint, bend) {
  return {
    referencePoint,
    lines: [createArrow(origin, referencePoint, bend)],
    markers: [createMarker('formerBall', origin), createMarker('ballOnSpot', referencePoint)],
  };
}

/** Builds the placing of the ball on `referencePoint`, with the limit of no nearer the hole. */
export function buildPlacementNoNearer({ ball, hole }, referencePoint) {
  const placement = buildPlacement(ball, referencePoint, 0);
  const arc = createEqualDistanceArc(hole, ball, ARC_HALF_LENGTH);
  return { ...placement, lines: [{ kind: 'equalDistance', points: arc }, ...placement.lines] };
}

/** Builds a stroke towards the hole from where the ball lies (Rule 9.1a). */
export function buildPlayAsItLies({ ball, hole }) {
  return {
    lines: [createArrow(ball, hole)],
    markers: [createMarker('ballOnSpot', ball)],
    labelTargets: { playAsItLies: ball },
  };
}

/** Builds the placing of a ball on its own spot. */
export function buildPlaceAtBall({ ball }) {
  return { referencePoint: ball, markers: [createMarker('ballOnSpot', ball)] };
}

/** Builds the return of a ball from `movedTo` to its original spot (Rule 14.2c). */
export function buildReplacement({ ball }, { movedTo }) {
  return buildPlacement(parsePoint(movedTo), ball, ARROW_BEND);
}

/** Builds the return of a struck ball from `movedTo` to `otherBallSpot` (Rules 9.6 and 11.1). */
export function buildBallCollision({ ball }, { otherBallSpot, movedTo }) {
  const otherBall = parsePoint(otherBallSpot);
  const placement = buildPlacement(parsePoint(movedTo), otherBall, ARROW_BEND);
  return {
    ...placement,
    markers: [...placement.markers, createMarker('ballOnSpot', ball)],
    labelTargets: { playAsItLies: ball, otherBall },
  };
}

/** Builds the placing of a ball where the previous putt was made (Rule 14.6c). */
export function buildReplayedPutt({ ball, flight }) {
  return buildPlacement(ball, flight[0], ARROW_BEND);
}

/** Builds the placing of a ball on the nearest spot off the `slope` surface (Rule 14.2e). */
export function buildNearestStableSpot(course) {
  const { ball, hole, surfaces } = course;
  return buildPlacementNoNearer(course, findNearestEdgePoint(surfaces.slope, ball, hole));
}

/** Builds the placing of a ball on the nearest undamaged spot within a club-length (Rule 14.2d). */
export function buildSimilarLie(course) {
  const { ball, hole, surfaces } = course;
  const damagedLies = sumConvexPolygons(
    surfaces.dugSoil,
    createCircle({ x: 0, y: 0 }, BALL_RADIUS),
  );
  const placedBall = findNearestEdgePoint(damagedLies, ball, hole);
  return {
    ...buildDrop(course, { referencePoint: ball, excludedAreas: [damagedLies] }),
    markers: [createMarker('referencePoint', ball), createMarker('ballOnSpot', placedBall)],
    labelTargets: { placeHere: placedBall },
  };
}

/** Builds `drops`, each a landing point and a resting point, with their verdicts (Rule 14.3c). */
export function buildDropOutcomes(course, { drops }) {
  const area = buildDrop(course, { referencePoint: course.ball, clubLengths: 2 });
  const outcomes = drops.map(parsePoints).map(([landingPoint, restingPoint]) => ({
    landingPoint,
    restingPoint,
    isInside: area.reliefArea.some((polygon) => containsPoint(polygon, restingPoint)),
  }));
  return {
    ...area,
    lines: outcomes.map(({ landingPoint, restingPoint }) =>
      createArrow(landingPoint, restingPoint),
    ),
    markers: [
      createMarker('referencePoint', area.referencePoint),
      ...outcomes.flatMap(({ landingPoint, restingPoint, isInside }) => [
        createMarker('landingPoint', landingPoint),
        createMarker(isInside ? 'validBall' : 'invalidBall', restingPoint),
      ]),
    ],
    labelTargets: Object.fromEntries(
      outcomes.map(({ restingPoint, isInside }) => [
        isInside ? 'inPlay' : 'dropAgain',
        restingPoint,
      ]),
    ),
  };
}

/** Builds the placing of a ball where `secondDrop` landed before it rolled out (Rule 14.3c(2)). */
export function buildPlaceAfterSecondDrop(course, { secondDrop }) {
  const area = buildDrop(course, { referencePoint: course.ball, clubLengths: 2 });
  const [landingPoint, restingPoint] = parsePoints(secondDrop);
  const placement = buildPlacement(restingPoint, landingPoint, ARROW_BEND);
  return {
    ...area,
    lines: [{ kind: 'flight', points: [landingPoint, restingPoint] }, ...placement.lines],
    markers: [createMarker('referencePoint', area.referencePoint), ...placement.markers],
    labelTargets: { placeHere: landingPoint, secondDrop: restingPoint },
  };
}
