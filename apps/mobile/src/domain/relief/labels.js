import { LABEL_WIDTH } from './dimensions';
import { findClosestPoint, getDistance, parsePoints } from './geometry/points';

/** Labels that state the radius of a relief area. */
const SIZE_LABEL_KEYS = ['oneClubLength', 'twoClubLengths', 'setByCourse'];

/** Labels that name the reference point. */
const REFERENCE_LABEL_KEYS = [
  'ballSpot',
  'behindBall',
  'belowBall',
  'dropOnLine',
  'estimatedSpot',
  'lastCrossing',
  'lastStrokeOutside',
  'nearestPoint',
  'originalSpot',
  'placeHere',
  'previousStroke',
];

const ARC_END_VERTEX_COUNT = 3;
const RADIUS_TOLERANCE = 1e-6;
const GOLFER_CLEARANCE = 28;
const LEADER_INSET = 10;

/** Returns the vertex on the outer arc of the relief area, clear of its ends, closest to `target`. */
function findRadiusEnd({ reliefArea, referencePoint, radius, golfer }, target) {
  const isOnArc = (point) => getDistance(referencePoint, point) > radius - RADIUS_TOLERANCE;
  const candidates = reliefArea.flatMap((polygon) => {
    const arcFlags = polygon.map(isOnArc);
    const vertexCount = polygon.length;
    return polygon.filter(
      (_, index) =>
        arcFlags[index] &&
        arcFlags[(index + ARC_END_VERTEX_COUNT) % vertexCount] &&
        arcFlags[(index + vertexCount - ARC_END_VERTEX_COUNT) % vertexCount],
    );
  });
  const isVisible = (point) => !golfer || point.y > referencePoint.y + GOLFER_CLEARANCE;
  return findClosestPoint(candidates.filter(isVisible), target);
}

function findRulingTarget(key, center, ruling) {
  if (ruling.labelTargets?.[key]) return ruling.labelTargets[key];
  if (SIZE_LABEL_KEYS.includes(key)) return findRadiusEnd(ruling, center);
  return REFERENCE_LABEL_KEYS.includes(key) ? ruling.referencePoint : undefined;
}

/** Aligns the text towards `target`. `anchor` lies beneath the text whatever its length. */
function alignLabel(center, target = center) {
  const reach = LABEL_WIDTH / 2 - LEADER_INSET;
  if (Math.abs(target.x - center.x) <= reach) return { alignment: 'center', anchor: center };
  return target.x < center.x
    ? { alignment: 'left', anchor: { x: center.x - reach, y: center.y } }
    : { alignment: 'right', anchor: { x: center.x + reach, y: center.y } };
}

/**
 * Positions the labels of a diagram. `positions` maps a translation key to the centre of its box.
 * A label of the ruling points at a derived `target`. Any other label describes the setting, and
 * points at the second point of its position, if there is one.
 */
export function buildLabels(positions, ruling) {
  return Object.keys(positions).map((key) => {
    const [center, settingTarget] = parsePoints(positions[key]);
    const rulingTarget = findRulingTarget(key, center, ruling);
    const target = rulingTarget ?? settingTarget;
    const kind = rulingTarget ? 'ruling' : 'setting';
    return { key, kind, center, target, ...alignLabel(center, target) };
  });
}

/** Returns a measuring line from the reference point towards each size label in `labels`. */
export function createRadiusLines(labels, { referencePoint, radius }) {
  if (!radius) return [];
  return labels
    .filter((label) => SIZE_LABEL_KEYS.includes(label.key))
    .map((label) => ({ kind: 'measure', points: [referencePoint, label.target] }));
}
