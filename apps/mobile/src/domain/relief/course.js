import { CLUB_LENGTH, DIAGRAM_HEIGHT, DIAGRAM_WIDTH } from './dimensions';
import { createCurve, roundPolygon } from './geometry/curves';
import { createStripes } from './geometry/hatching';
import { parsePoint, parsePoints } from './geometry/points';

/**
 * @typedef {object} Setting The part of a course that a diagram shows. A point is written `'x,y'`
 *   and a point list `'x,y x,y'`.
 * @property {string} hole
 * @property {Object<string, string>} surfaces Clockwise outlines by kind, in paint order. Their
 *   corners are rounded. Without a `green`, one is added around `hole`.
 * @property {Object<string, string>} [objects] Positions by kind, in paint order.
 * @property {string} [ball] Where the ball lies. Defaults to the end of `flight`.
 * @property {string} [leftHandedBall] Replaces `ball` for a left-handed golfer.
 * @property {boolean} [isBallLost] Whether the position of the ball is only an estimate.
 * @property {string} [flight] Start, control point and end of the previous stroke.
 * @property {string} [earlierFlight] The same for the stroke that entered the penalty area from
 *   which `flight` starts.
 * @property {number} [scale] Size of objects and club-lengths; below 1 for a distant view.
 */

const DEFAULT_GREEN = '-54,-12 -22,-28 26,-26 56,-8 50,20 8,30 -44,24';
const STRAIGHT_EDGED_KINDS = ['outOfBounds', 'boundaryLine', 'fence', 'teeingArea', 'straightPath'];
const STRIPED_KINDS = ['fairway', 'green'];
const FLIGHT_SEGMENT_COUNT = 16;
const VERTICES_PER_STAKE = 8;

function mapValues(object, transform) {
  return Object.fromEntries(Object.keys(object).map((key) => [key, transform(object[key], key)]));
}

function parseOutline(text, kind) {
  const corners = parsePoints(text);
  return STRAIGHT_EDGED_KINDS.includes(kind) ? corners : roundPolygon(corners);
}

function parseFlight(text) {
  const [start, control, end] = parsePoints(text);
  return createCurve(start, control, end, FLIGHT_SEGMENT_COUNT);
}

function createGreen(hole, scale) {
  return roundPolygon(
    parsePoints(DEFAULT_GREEN).map(({ x, y }) => ({
      x: hole.x + x * scale,
      y: hole.y + y * scale,
    })),
  );
}

function getStakePositions(outline = []) {
  return outline
    .filter((_, index) => (index + 1) % VERTICES_PER_STAKE === 0)
    .filter(({ x, y }) => x > 0 && x < DIAGRAM_WIDTH && y < DIAGRAM_HEIGHT);
}

/**
 * Converts `setting` into points and polygons.
 * @param {Setting} setting
 * @param {'right' | 'left'} handedness
 */
export function buildCourse(setting, handedness) {
  const { scale = 1, isBallLost = false, objects = {} } = setting;
  const hole = parsePoint(setting.hole);
  const surfaces = mapValues(setting.surfaces, parseOutline);
  const flight = setting.flight && parseFlight(setting.flight);
  const ball = (handedness === 'left' && setting.leftHandedBall) || setting.ball;
  const alternatingStakes = getStakePositions(surfaces.penaltyArea);
  return {
    hole,
    scale,
    clubLength: CLUB_LENGTH * scale,
    surfaces: { ...surfaces, green: surfaces.green ?? createGreen(hole, scale) },
    stripes: Object.fromEntries(
      STRIPED_KINDS.filter((kind) => surfaces[kind]).map((kind) => [
        kind,
        createStripes(surfaces[kind]),
      ]),
    ),
    objects: {
      ...mapValues(objects, parsePoints),
      redStake: [
        ...getStakePositions(surfaces.redPenaltyArea),
        ...alternatingStakes.filter((_, index) => index % 2 === 0),
      ],
      yellowStake: [
        ...getStakePositions(surfaces.yellowPenaltyArea),
        ...alternatingStakes.filter((_, index) => index % 2 === 1),
      ],
      flag: [hole],
    },
    ball: ball ? parsePoint(ball) : flight?.[FLIGHT_SEGMENT_COUNT],
    isBallLost,
    flight,
    earlierFlight: setting.earlierFlight && parseFlight(setting.earlierFlight),
  };
}
