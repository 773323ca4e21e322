import { DIAGRAM_IDS, getDiagramLayout } from '../../../src/domain/relief/diagramLayouts';
import {
  BALL_RADIUS,
  CLOSE_UP_BALL_RADIUS,
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  LABEL_HEIGHT,
  LABEL_WIDTH,
} from '../../../src/domain/relief/dimensions';
import texts from '../../../src/i18n/locales/en/diagrams.json';
import { MEASURED_AREAS, createCases } from './expectedRulings';
import { isInside, sampleCircle, sampleOutline } from './referenceGeometry';

const MARKER_RADIUS = 10;
const CLUB_LENGTHS_BY_LABEL = { oneClubLength: 1, twoClubLengths: 2 };

function isWithin(first, second, width, height) {
  return Math.abs(first.x - second.x) < width && Math.abs(first.y - second.y) < height;
}

function getKeys(labels) {
  return labels.map((label) => label.key);
}

it.each(['titles', 'descriptions'])('has %s for exactly the diagram ids', (section) => {
  expect(Object.keys(texts[section]).sort()).toEqual([...DIAGRAM_IDS].sort());
});

it('has texts for exactly the labels in use', () => {
  const usedKeys = createCases(DIAGRAM_IDS).flatMap(({ layout }) => getKeys(layout.labels));

  expect(new Set(Object.keys(texts.labels))).toEqual(new Set(usedKeys));
});

it('states the size of the ruling in every size label', () => {
  const mislabelledIds = Object.keys(MEASURED_AREAS).filter((id) =>
    getKeys(getDiagramLayout(id, 'right').labels)
      .filter((key) => key in CLUB_LENGTHS_BY_LABEL)
      .some((key) => CLUB_LENGTHS_BY_LABEL[key] !== MEASURED_AREAS[id].clubLengths),
  );

  expect(mislabelledIds).toEqual([]);
});

it('computes a layout once per id and handedness', () => {
  expect(getDiagramLayout('lateral-red', 'left')).toBe(getDiagramLayout('lateral-red', 'left'));
});

it('names an unknown id in its error', () => {
  expect(() => getDiagramLayout('lateral-yellow', 'right')).toThrow('id=lateral-yellow');
});

it('marks a ball as out of bounds only when all of it is out', () => {
  const { markers, course } = getDiagramLayout('boundary-edge', 'right');

  const whollyOut = markers.filter(({ position }) =>
    sampleCircle(position, CLOSE_UP_BALL_RADIUS).every((point) =>
      isInside(point, course.surfaces.outOfBounds),
    ),
  );

  expect(markers.filter(({ kind }) => kind === 'invalidCloseUpBall')).toEqual(whollyOut);
});

it('marks a ball as in the teeing area when any part of it is', () => {
  const { markers, reliefArea } = getDiagramLayout('teeing-area-limits', 'right');

  const partlyInside = markers.filter(({ position }) =>
    sampleCircle(position, BALL_RADIUS).some((point) => isInside(point, reliefArea[0])),
  );

  expect(markers.filter(({ kind }) => kind === 'validBall')).toEqual(partlyInside);
});

describe.each(createCases(DIAGRAM_IDS))('label boxes of $id, $handedness-handed', ({ layout }) => {
  const { labels, markers, reliefArea, course } = layout;

  it('stay inside the diagram', () => {
    const middle = { x: DIAGRAM_WIDTH / 2, y: DIAGRAM_HEIGHT / 2 };

    const overflowing = labels.filter(
      ({ center }) =>
        !isWithin(center, middle, middle.x - LABEL_WIDTH / 2, middle.y - LABEL_HEIGHT / 2),
    );

    expect(getKeys(overflowing)).toEqual([]);
  });

  it('do not overlap each other', () => {
    const overlapping = labels.filter((label) =>
      labels.some(
        (other) =>
          other !== label && isWithin(label.center, other.center, LABEL_WIDTH, LABEL_HEIGHT),
      ),
    );

    expect(getKeys(overlapping)).toEqual([]);
  });

  it('do not cover the hole, a marker or the relief area', () => {
    const visiblePoints = [
      ...sampleCircle(course.hole, MARKER_RADIUS),
      ...markers.flatMap(({ position }) => sampleCircle(position, MARKER_RADIUS)),
      ...reliefArea.flatMap((polygon) => sampleOutline(polygon, 4)),
    ];

    const covering = labels.filter(
      ({ center }) =>
        reliefArea.some((polygon) => isInside(center, polygon)) ||
        visiblePoints.some((point) => isWithin(point, center, LABEL_WIDTH / 2, LABEL_HEIGHT / 2)),
    );

    expect(getKeys(covering)).toEqual([]);
  });
});
