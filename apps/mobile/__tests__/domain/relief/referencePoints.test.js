import { DIAGRAM_IDS, getDiagramLayout } from '../../../src/domain/relief/diagramLayouts';
import {
  createCases,
  createReliefPredicate,
  findMarker,
  isInRequiredArea,
} from './expectedRulings';
import {
  TOLERANCE,
  isInside,
  isOnEdge,
  measureDistance,
  sampleCircle,
  sampleGrid,
  sampleSegment,
} from './referenceGeometry';

const NEAREST_RELIEF_IDS = DIAGRAM_IDS.filter((id) => id.startsWith('nearest-relief'));
const REPLAYED_DROP_IDS = DIAGRAM_IDS.filter((id) => /^stroke-and-distance-(?!tee)/.test(id));

/** Returns grid points that are closer to `spot` than `chosenPoint` is, and no nearer `hole`. */
function sampleCloserPoints(spot, chosenPoint, hole) {
  const reach = measureDistance(spot, chosenPoint) - TOLERANCE;
  return sampleGrid(spot, reach, 1.5)
    .filter((point) => measureDistance(point, spot) < reach)
    .filter((point) => measureDistance(point, hole) >= measureDistance(spot, hole));
}

/** Returns the last sampled point of `flight` that is outside `area`. */
function findLastPointOutside(flight, area) {
  return flight
    .slice(1)
    .flatMap((end, index) => sampleSegment(flight[index], end, TOLERANCE / 2))
    .findLast((point) => !isInside(point, area));
}

describe.each(createCases(NEAREST_RELIEF_IDS))('$id, $handedness-handed', (testCase) => {
  const { referencePoint, course, golfer } = testCase.layout;
  const spot = findMarker(testCase.layout, 'crossingPoint') ?? course.ball;
  const hasCompleteRelief = createReliefPredicate(testCase);

  it('has interference at the original spot', () => {
    expect(hasCompleteRelief(spot)).toBe(false);
  });

  it('has complete relief at the reference point', () => {
    expect(sampleCircle(referencePoint, TOLERANCE).some(hasCompleteRelief)).toBe(true);
  });

  it('has no closer point with complete relief', () => {
    expect(sampleCloserPoints(spot, referencePoint, course.hole).filter(hasCompleteRelief)).toEqual(
      [],
    );
  });

  it('keeps the reference point no nearer the hole', () => {
    expect(measureDistance(referencePoint, course.hole)).toBeGreaterThanOrEqual(
      measureDistance(spot, course.hole),
    );
  });

  it('keeps the reference point in the required area of the course', () => {
    expect(isInRequiredArea(referencePoint, testCase)).toBe(true);
  });

  it('shows the golfer at the reference point', () => {
    expect(golfer).toMatchObject({ position: referencePoint, handedness: testCase.handedness });
  });
});

it('gives right- and left-handers opposite sides of the path', () => {
  const rightHanded = getDiagramLayout('nearest-relief-path', 'right');
  const leftHanded = getDiagramLayout('nearest-relief-path', 'left');

  expect(rightHanded.referencePoint.x).toBeLessThan(rightHanded.course.ball.x);
  expect(leftHanded.referencePoint.x).toBeGreaterThan(rightHanded.course.ball.x);
});

it.each([
  ['lateral-red', 'redPenaltyArea'],
  ['back-on-line-red', 'redPenaltyArea'],
  ['back-on-line-yellow', 'yellowPenaltyArea'],
  ['opposite-side-red', 'redPenaltyArea'],
  ['fairway-drop-out-of-bounds', 'outOfBounds'],
  ['nearest-relief-ball-not-found', 'groundUnderRepair'],
])('%s labels the point where the flight last enters %s', (id, surfaceKind) => {
  const { course, labels } = getDiagramLayout(id, 'right');
  const lastPointOutside = findLastPointOutside(course.flight, course.surfaces[surfaceKind]);

  const { target } = labels.find((label) => label.key === 'lastCrossing');

  expect(measureDistance(target, lastPointOutside)).toBeLessThan(TOLERANCE);
});

it.each([
  ['lateral-lost-from-penalty-area', 'redPenaltyArea'],
  ['back-on-line-lost-from-penalty-area', 'penaltyArea'],
])('%s labels the entry into %s, not the exit of the lost ball', (id, surfaceKind) => {
  const { course, labels } = getDiagramLayout(id, 'right');
  const penaltyArea = course.surfaces[surfaceKind];
  const lastPointOutside = findLastPointOutside(course.earlierFlight, penaltyArea);

  const { target } = labels.find((label) => label.key === 'lastCrossing');

  expect(isInside(course.ball, penaltyArea)).toBe(false);
  expect(measureDistance(target, lastPointOutside)).toBeLessThan(TOLERANCE);
});

it.each(
  createCases([
    'nearest-relief-no-play-zone-stance',
    'nearest-relief-no-play-zone-in-penalty-area',
  ]),
)('$id, $handedness-handed: shows the ball outside the no play zone', ({ layout: { course } }) => {
  expect(isInside(course.ball, course.surfaces.noPlayZone)).toBe(false);
});

it.each(REPLAYED_DROP_IDS)('%s measures from the start of the flight', (id) => {
  const { referencePoint, course } = getDiagramLayout(id, 'right');

  expect(referencePoint).toEqual(course.flight[0]);
});

it.each(['fairway-drop-lost', 'fairway-drop-out-of-bounds'])(
  '%s uses the nearest fairway point',
  (id) => {
    const { referencePoint, labelTargets, course } = getDiagramLayout(id, 'right');

    const closerPoints = sampleCloserPoints(referencePoint, labelTargets.fairwayEdge, course.hole);

    expect(isOnEdge(labelTargets.fairwayEdge, course.surfaces.fairway)).toBe(true);
    expect(closerPoints.filter((point) => isInside(point, course.surfaces.fairway))).toEqual([]);
  },
);

it('puts the opposite-side point on the edge, as far from the hole as the last crossing', () => {
  const layout = getDiagramLayout('opposite-side-red', 'right');
  const { hole, surfaces } = layout.course;

  expect(isOnEdge(layout.referencePoint, surfaces.redPenaltyArea)).toBe(true);
  expect(measureDistance(layout.referencePoint, hole)).toBeCloseTo(
    measureDistance(findMarker(layout, 'crossingPoint'), hole),
    0,
  );
});

it('measures embedded-ball relief from behind the ball', () => {
  const { referencePoint, course } = getDiagramLayout('embedded-relief', 'right');

  expect(measureDistance(course.hole, referencePoint)).toBeCloseTo(
    measureDistance(course.hole, course.ball) + measureDistance(course.ball, referencePoint),
  );
});
