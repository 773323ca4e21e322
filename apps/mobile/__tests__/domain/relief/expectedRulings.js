import { getDiagramLayout } from '../../../src/domain/relief/diagramLayouts';
import { BALL_RADIUS } from '../../../src/domain/relief/dimensions';
import { STANCE_OUTLINE } from '../../../src/domain/relief/interference';
import { isInside, measureDistance, measureLineOffset, sampleOutline } from './referenceGeometry';

// The limits that the Rules set for each diagram. `within`, `outside` and `clearOf`
// name surfaces. `clearOf` applies to the lie, stance and swing, and with `clearLine` to the line.

/** Relief areas that are measured from a reference point and no nearer the hole than it. */
export const MEASURED_AREAS = {
  'lateral-red': { clubLengths: 2, outside: 'redPenaltyArea' },
  'lateral-lost-from-penalty-area': { clubLengths: 2, outside: 'redPenaltyArea' },
  'opposite-side-red': { clubLengths: 2, outside: 'redPenaltyArea' },
  'lateral-unplayable': { clubLengths: 2 },
  'lateral-tree': { clubLengths: 2 },
  'lateral-general': { clubLengths: 2 },
  'lateral-fence': { clubLengths: 2, outside: 'outOfBounds' },
  'lateral-in-bunker': { clubLengths: 2, within: 'bunker' },
  'drop-in-relief-area': { clubLengths: 2 },
  'place-after-second-drop': { clubLengths: 2 },
  'stroke-and-distance-red': { clubLengths: 1, outside: 'redPenaltyArea' },
  'stroke-and-distance-yellow': { clubLengths: 1, outside: 'yellowPenaltyArea' },
  'stroke-and-distance-inside-penalty-area': { clubLengths: 1, within: 'penaltyArea' },
  'stroke-and-distance-lost': { clubLengths: 1 },
  'stroke-and-distance-out-of-bounds': { clubLengths: 1, outside: 'outOfBounds' },
  'stroke-and-distance-general': { clubLengths: 1 },
  'stroke-and-distance-unplayable': { clubLengths: 1 },
  'stroke-and-distance-tree': { clubLengths: 1 },
  'stroke-and-distance-fence': { clubLengths: 1, outside: 'outOfBounds' },
  'stroke-and-distance-bunker': { clubLengths: 1, outside: 'bunker' },
  'stroke-and-distance-penalty-area': { clubLengths: 1, outside: 'penaltyArea' },
  'stroke-and-distance-lost-from-penalty-area': { clubLengths: 1, within: 'penaltyArea' },
  'stroke-and-distance-ball-not-found': { clubLengths: 1 },
  'last-stroke-outside-penalty-area': { clubLengths: 1, outside: 'penaltyArea' },
  'last-stroke-outside-lost-from-penalty-area': { clubLengths: 1, outside: 'penaltyArea' },
  'replay-general': { clubLengths: 1 },
  'embedded-relief': { clubLengths: 1, outside: 'green' },
  'beneath-movable-obstruction': { clubLengths: 1, outside: 'green' },
  'estimated-spot-general': { clubLengths: 1, outside: 'green' },
  'nearest-relief-path': { clubLengths: 1, clearOf: 'path' },
  'nearest-relief-ground-under-repair': { clubLengths: 1, clearOf: 'groundUnderRepair' },
  'nearest-relief-ball-not-found': { clubLengths: 1, clearOf: 'groundUnderRepair' },
  'nearest-relief-puddle': { clubLengths: 1, clearOf: 'puddle' },
  'nearest-relief-animal-hole': { clubLengths: 1, clearOf: 'dugSoil' },
  'nearest-relief-dangerous-animal': { clubLengths: 1, clearOf: 'dangerZone' },
  'nearest-relief-no-play-zone': { clubLengths: 1, clearOf: 'noPlayZone' },
  'nearest-relief-no-play-zone-stance': { clubLengths: 1, clearOf: 'noPlayZone' },
  'nearest-relief-wrong-green': { clubLengths: 1, clearOf: 'wrongGreen' },
  'nearest-relief-sprinkler': { clubLengths: 1, clearOf: 'sprinkler', clearLine: true },
  'nearest-relief-flooded-bunker': { clubLengths: 1, clearOf: 'puddle', within: 'bunker' },
  'nearest-relief-animal-in-bunker': { clubLengths: 1, clearOf: 'dangerZone', within: 'bunker' },
  'nearest-relief-no-play-zone-in-bunker': {
    clubLengths: 1,
    clearOf: 'noPlayZone',
    within: 'bunker',
  },
  'nearest-relief-animal-in-penalty-area': {
    clubLengths: 1,
    clearOf: 'dangerZone',
    within: 'penaltyArea',
  },
  'nearest-relief-no-play-zone-in-penalty-area': {
    clubLengths: 1,
    clearOf: 'noPlayZone',
    within: 'penaltyArea',
  },
};

/** Back-on-the-line relief. */
export const BACK_ON_LINE_AREAS = {
  'back-on-line-red': { outside: 'redPenaltyArea' },
  'back-on-line-yellow': { outside: 'yellowPenaltyArea' },
  'back-on-line-penalty-area': { outside: 'penaltyArea' },
  'back-on-line-lost-from-penalty-area': { outside: 'penaltyArea' },
  'back-on-line-unplayable': {},
  'back-on-line-tree': {},
  'back-on-line-general': {},
  'back-on-line-fence': { outside: 'outOfBounds' },
  'back-on-line-in-bunker': { within: 'bunker' },
  'back-on-line-behind-bunker': { outside: 'bunker' },
  'back-on-line-animal-in-bunker': { outside: 'bunker' },
  'back-on-line-no-play-zone-in-bunker': { outside: 'bunker' },
  'back-on-line-behind-flooded-bunker': { outside: 'bunker' },
};

/** Relief on the putting green, where the ball is placed. */
const GREEN_PLACEMENTS = {
  'nearest-relief-on-green': { clearOf: 'puddle', clearLine: true },
  'nearest-relief-no-play-zone-on-green': { clearOf: 'noPlayZone', clearLine: true },
  'nearest-relief-animal-on-green': { clearOf: 'dangerZone' },
};

/** Returns a test case for each of `ids` and each hand, with its limits and its layout. */
export function createCases(ids) {
  const limits = { ...MEASURED_AREAS, ...BACK_ON_LINE_AREAS, ...GREEN_PLACEMENTS };
  return ids.flatMap((id) =>
    ['right', 'left'].map((handedness) => ({
      id,
      handedness,
      ...limits[id],
      layout: getDiagramLayout(id, handedness),
    })),
  );
}

/** Returns the position of the first marker of `kind`. */
export function findMarker(layout, kind) {
  return layout.markers.find((marker) => marker.kind === kind)?.position;
}

/** Tests whether `point` is in the area of the course that the ruling requires. */
export function isInRequiredArea(point, { layout, within, outside }) {
  const { surfaces } = layout.course;
  if (within && !isInside(point, surfaces[within])) return false;
  return !outside || !isInside(point, surfaces[outside]);
}

/** Returns a predicate: whether a ball at a point has complete relief from `clearOf`. */
export function createReliefPredicate({ layout, handedness, clearOf, clearLine }) {
  if (!clearOf) return () => true;
  const { hole, ball, surfaces } = layout.course;
  const condition = surfaces[clearOf];
  const spot = findMarker(layout, 'crossingPoint') ?? ball;
  const holeDistance = measureDistance(spot, hole);
  const aim = { x: (hole.x - spot.x) / holeDistance, y: (hole.y - spot.y) / holeDistance };
  const corners = STANCE_OUTLINE.split(' ').map((text) => {
    const [x, backwards] = text.split(',').map(Number);
    const rightwards = handedness === 'right' ? x : -x;
    return {
      x: -aim.y * rightwards - aim.x * backwards,
      y: aim.x * rightwards - aim.y * backwards,
    };
  });
  const stanceOffsets = sampleOutline(corners, 3);
  const isLineBlocked = (point) =>
    condition.some(
      (vertex) =>
        Math.abs(measureLineOffset(vertex, point, hole)) < BALL_RADIUS &&
        measureDistance(vertex, hole) < measureDistance(point, hole),
    );
  return (point) =>
    !(clearLine && isLineBlocked(point)) &&
    !stanceOffsets.some(({ x, y }) => isInside({ x: point.x + x, y: point.y + y }, condition));
}
