import { createBlockedLineZone, createInterferenceZone, getStanceRotation } from '../interference';
import { findNearestClearPoint } from '../referencePoints';
import { createMarker } from './annotations';
import { buildDrop, findBallSpot } from './dropping';
import { buildPlacementNoNearer } from './placing';

/**
 * Finds the nearest point of complete relief from the convex surface `condition`.
 * With `includesLineOfPlay`, the condition also interferes when it lies between ball and hole.
 */
function findCompleteRelief(course, { condition, crossed, includesLineOfPlay, handedness }) {
  const { hole } = course;
  const outline = course.surfaces[condition];
  const spot = findBallSpot(course, crossed);
  const rotation = getStanceRotation(spot, hole);
  const excludedAreas = [
    ...(includesLineOfPlay ? [createBlockedLineZone(outline, hole)] : []),
    createInterferenceZone(outline, rotation, handedness),
  ];
  const position = findNearestClearPoint(excludedAreas, spot, hole);
  const linesOfPlay = [
    { kind: 'flight', points: [spot, hole] },
    { kind: 'guide', points: [position, hole] },
  ];
  return {
    spot,
    excludedAreas,
    lines: includesLineOfPlay ? linesOfPlay : [],
    golfer: { position, rotation, handedness },
  };
}

/** Builds the drop at the nearest point of complete relief (Rules 16.1b and 16.1c). */
export function buildNearestRelief(course, options) {
  const { crossed, within } = options;
  const { spot, excludedAreas, lines, golfer } = findCompleteRelief(course, options);
  const drop = buildDrop(course, { referencePoint: golfer.position, within, excludedAreas });
  return {
    ...drop,
    golfer,
    lines: [...lines, ...drop.lines],
    markers: crossed ? [createMarker('crossingPoint', spot), ...drop.markers] : drop.markers,
    labelTargets: { lastCrossing: spot },
  };
}

/** Builds the placing of the ball on the nearest point of complete relief (Rule 16.1d). */
export function buildReliefOnGreen(course, options) {
  const { lines, golfer } = findCompleteRelief(course, options);
  const placement = buildPlacementNoNearer(course, golfer.position);
  return { ...placement, golfer, lines: [...lines, ...placement.lines] };
}
