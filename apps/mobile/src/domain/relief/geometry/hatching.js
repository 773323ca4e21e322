import { intersectPolygons } from './clipping';
import { createRange } from './curves';
import { findCrossings, getBounds, getEdges } from './polygons';

const HATCH_SPACING = 8;
const HATCH_SLANT = 1;
const STRIPE_WIDTH = 26;
const STRIPE_SLANT = -0.7;

/** Returns parallel segments across `polygon`. `slant` is their change in x per unit of y. */
function createParallelSegments(polygon, spacing, slant) {
  const { left, right, top, bottom } = getBounds(polygon);
  const shift = (bottom - top + 2) * slant;
  const firstX = left - Math.max(0, shift);
  return createRange(Math.ceil((right - left + Math.abs(shift)) / spacing)).map((index) => ({
    start: { x: firstX + index * spacing, y: top - 1 },
    end: { x: firstX + index * spacing + shift, y: bottom + 1 },
  }));
}

/** Returns the diagonal two-point polylines that hatch `polygon`. */
export function createHatchLines(polygon) {
  const segments = createParallelSegments(polygon, HATCH_SPACING, HATCH_SLANT);
  const crossings = findCrossings(segments, getEdges(polygon));
  return createRange(crossings.length / 2).map((index) => [
    crossings[2 * index].point,
    crossings[2 * index + 1].point,
  ]);
}

/** Returns the polygons of the mowing stripes inside `polygon`. */
export function createStripes(polygon) {
  const shiftPoint = ({ x, y }) => ({ x: x + STRIPE_WIDTH, y });
  return createParallelSegments(polygon, 2 * STRIPE_WIDTH, STRIPE_SLANT).flatMap(({ start, end }) =>
    intersectPolygons([start, shiftPoint(start), shiftPoint(end), end], polygon),
  );
}
