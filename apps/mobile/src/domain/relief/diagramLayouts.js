import { BUNKER_DIAGRAMS } from './catalogue/bunker';
import { COURSE_LAYOUT_DIAGRAMS } from './catalogue/courseLayout';
import { FREE_RELIEF_DIAGRAMS } from './catalogue/freeRelief';
import { LOCAL_RULE_DIAGRAMS } from './catalogue/localRules';
import { LOST_BALL_DIAGRAMS } from './catalogue/lostBall';
import { PENALTY_AREA_DIAGRAMS } from './catalogue/penaltyArea';
import { PLACEMENT_DIAGRAMS } from './catalogue/placement';
import { PUTTING_GREEN_DIAGRAMS } from './catalogue/puttingGreen';
import { UNPLAYABLE_DIAGRAMS } from './catalogue/unplayable';
import { buildCourse } from './course';
import { createHatchLines } from './geometry/hatching';
import { buildLabels, createRadiusLines } from './labels';
import { createMarker } from './procedures/annotations';

/**
 * @typedef {object} DiagramDefinition
 * @property {import('./course').Setting} setting
 * @property {Function} [procedure] Derives the ruling (reference point, relief area, lines and
 *   markers) from the course and `options`.
 * @property {object} [options]
 * @property {Object<string, string>} labels Label positions by translation key.
 * @property {Object<string, string>} [leftHandedLabels] Overrides `labels` for a left-hander.
 */

/** @type {Object<string, DiagramDefinition>} */
const DIAGRAMS = {
  ...PENALTY_AREA_DIAGRAMS,
  ...LOST_BALL_DIAGRAMS,
  ...UNPLAYABLE_DIAGRAMS,
  ...BUNKER_DIAGRAMS,
  ...FREE_RELIEF_DIAGRAMS,
  ...PLACEMENT_DIAGRAMS,
  ...PUTTING_GREEN_DIAGRAMS,
  ...COURSE_LAYOUT_DIAGRAMS,
  ...LOCAL_RULE_DIAGRAMS,
};

/** The ids that `getDiagramLayout` accepts. */
export const DIAGRAM_IDS = Object.keys(DIAGRAMS);

const layoutCache = new Map();

function buildLayout(definition, handedness) {
  const course = buildCourse(definition.setting, handedness);
  const ruling = {
    reliefArea: [],
    lines: [],
    markers: [],
    ...definition.procedure?.(course, { ...definition.options, handedness }),
  };
  const labelOverrides = handedness === 'left' ? definition.leftHandedLabels : undefined;
  const labels = buildLabels({ ...definition.labels, ...labelOverrides }, ruling);
  const flights = [course.earlierFlight, course.flight]
    .filter(Boolean)
    .map((points) => ({ kind: 'flight', points }));
  const formerBalls = course.earlierFlight ? [createMarker('formerBall', course.flight[0])] : [];
  const leaders = labels
    .filter((label) => label.target)
    .map(({ anchor, target }) => ({ kind: 'leader', points: [anchor, target] }));
  return {
    ...ruling,
    course,
    labels,
    markers: [...formerBalls, ...ruling.markers],
    hatchLines: ruling.reliefArea.flatMap(createHatchLines),
    lines: [...flights, ...ruling.lines, ...leaders, ...createRadiusLines(labels, ruling)],
  };
}

/**
 * Returns everything that the diagram `id` shows, in diagram units.
 * A layout is computed on first use and cached.
 * @param {string} id One of `DIAGRAM_IDS`.
 * @param {'right' | 'left'} handedness
 */
export function getDiagramLayout(id, handedness) {
  if (!DIAGRAMS[id]) throw new Error(`unknown diagram id=${id}`);
  const cacheKey = `${id}:${handedness}`;
  if (!layoutCache.has(cacheKey)) layoutCache.set(cacheKey, buildLayout(DIAGRAMS[id], handedness));
  return layoutCache.get(cacheKey);
}
