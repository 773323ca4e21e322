import { DIAGRAM_IDS, getDiagramLayout } from '../../../src/domain/relief/diagramLayouts';
import { CLUB_LENGTH } from '../../../src/domain/relief/dimensions';
import {
  BACK_ON_LINE_AREAS,
  MEASURED_AREAS,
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
  measureLineOffset,
  sampleGrid,
} from './referenceGeometry';

const FAIRWAY_DROP_IDS = ['fairway-drop-lost', 'fairway-drop-out-of-bounds'];
const PLACEMENT_AREA_IDS = ['similar-lie-general', 'preferred-lies'];
const TEEING_AREA_IDS = ['stroke-and-distance-tee', 'teeing-area-limits'];

/** Returns the `points` that are hatched but not allowed, or allowed but not hatched. */
function findWronglyHatchedPoints({ reliefArea }, points, isAllowed) {
  return points
    .filter((point) => reliefArea.some((polygon) => isInside(point, polygon)) !== isAllowed(point))
    .filter((point) => !reliefArea.some((polygon) => isOnEdge(point, polygon)));
}

it('has expected limits for every diagram with a relief area', () => {
  const checkedIds = [
    ...Object.keys(MEASURED_AREAS),
    ...Object.keys(BACK_ON_LINE_AREAS),
    ...FAIRWAY_DROP_IDS,
    ...PLACEMENT_AREA_IDS,
    ...TEEING_AREA_IDS,
    'dropping-zone',
    'dropping-zone-yellow',
  ];

  const hatchedIds = DIAGRAM_IDS.filter(
    (id) => getDiagramLayout(id, 'right').reliefArea.length > 0,
  );

  expect(hatchedIds.sort()).toEqual(checkedIds.sort());
});

describe.each(createCases(Object.keys(MEASURED_AREAS)))('$id, $handedness-handed', (testCase) => {
  const { layout, clubLengths } = testCase;
  const { referencePoint, course } = layout;

  it('hatches exactly the ground that the ruling allows', () => {
    const radius = clubLengths * CLUB_LENGTH;
    const hasCompleteRelief = createReliefPredicate(testCase);
    const isAllowed = (point) =>
      measureDistance(point, referencePoint) <= radius &&
      measureDistance(point, course.hole) >= measureDistance(referencePoint, course.hole) &&
      isInRequiredArea(point, testCase) &&
      hasCompleteRelief(point);
    const points = sampleGrid(referencePoint, radius + 7, 3);

    expect(findWronglyHatchedPoints(layout, points, isAllowed)).toEqual([]);
  });

  it('has one connected relief area', () => {
    expect(layout.reliefArea).toHaveLength(1);
  });

  it('keeps the relief area off the putting green', () => {
    expect(
      layout.reliefArea.flat().filter((point) => isInside(point, course.surfaces.green)),
    ).toEqual([]);
  });
});

describe.each(createCases(Object.keys(BACK_ON_LINE_AREAS)))(
  '$id, $handedness-handed',
  (testCase) => {
    const { referencePoint: dropPoint, course, reliefArea } = testCase.layout;
    const spot = findMarker(testCase.layout, 'referencePoint') ?? course.ball;

    it('drops on the line from the hole through the spot', () => {
      expect(measureLineOffset(dropPoint, course.hole, spot)).toBeCloseTo(0);
    });

    it('hatches a full circle of one club-length', () => {
      const isAllowed = (point) => measureDistance(point, dropPoint) <= CLUB_LENGTH;
      const points = sampleGrid(dropPoint, CLUB_LENGTH + 7, 3);

      expect(findWronglyHatchedPoints(testCase.layout, points, isAllowed)).toEqual([]);
    });

    it('keeps the circle no nearer the hole than the spot', () => {
      const distances = reliefArea.flat().map((point) => measureDistance(point, course.hole));

      expect(Math.min(...distances)).toBeGreaterThan(measureDistance(spot, course.hole));
    });

    it('keeps the circle in the required area of the course', () => {
      expect(reliefArea.flat().filter((point) => !isInRequiredArea(point, testCase))).toEqual([]);
    });
  },
);

it.each(createCases(FAIRWAY_DROP_IDS))(
  '$id, $handedness-handed: hatches the wedge widened by two club-lengths, in bounds',
  ({ layout }) => {
    const { hole, clubLength, surfaces } = layout.course;
    const isAllowed = (point) =>
      measureLineOffset(point, hole, layout.referencePoint) >= -2 * clubLength &&
      measureLineOffset(point, hole, layout.labelTargets.fairwayEdge) <= 2 * clubLength &&
      measureDistance(point, hole) >= measureDistance(layout.referencePoint, hole) &&
      !isInside(point, surfaces.outOfBounds ?? []);
    const points = sampleGrid({ x: 179, y: 179 }, 179, 4);

    expect(findWronglyHatchedPoints(layout, points, isAllowed)).toEqual([]);
  },
);

it.each(createCases(PLACEMENT_AREA_IDS))(
  '$id, $handedness-handed: hatches nothing nearer the hole than the ball',
  ({ layout }) => {
    const { hole, ball } = layout.course;

    const distances = layout.reliefArea.flat().map((point) => measureDistance(point, hole));

    expect(Math.min(...distances)).toBeGreaterThan(measureDistance(ball, hole) - TOLERANCE);
  },
);

it.each(createCases(TEEING_AREA_IDS))(
  '$id, $handedness-handed: is two club-lengths deep',
  ({ layout }) => {
    const yValues = layout.reliefArea.flat().map((point) => point.y);

    expect(Math.max(...yValues) - Math.min(...yValues)).toBe(2 * CLUB_LENGTH);
  },
);

it.each([
  ['dropping-zone', 'redPenaltyArea'],
  ['dropping-zone-yellow', 'yellowPenaltyArea'],
])('%s keeps the zone outside %s', (id, surfaceKind) => {
  const { reliefArea, course } = getDiagramLayout(id, 'right');

  expect(
    reliefArea.flat().filter((point) => isInside(point, course.surfaces[surfaceKind])),
  ).toEqual([]);
});
