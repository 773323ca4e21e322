// Brute-force geometry that shares no code with src/domain/relief, so that it can check it.

/** Allowance for curves that are approximated by polygons, in diagram units. */
export const TOLERANCE = 0.5;

/** Returns the distance between two points. */
export function measureDistance(first, second) {
  return Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);
}

/** Returns the distance of `point` from the line through `start` and `end`, signed by side. */
export function measureLineOffset(point, start, end) {
  const cross = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return cross / measureDistance(start, end);
}

/** Tests whether `point` is inside `polygon`, by its winding number. */
export function isInside(point, polygon) {
  const windingNumber = polygon.reduce((sum, start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y <= point.y === end.y <= point.y) return sum;
    const direction = end.y > start.y ? 1 : -1;
    return measureLineOffset(point, start, end) * direction > 0 ? sum + direction : sum;
  }, 0);
  return windingNumber !== 0;
}

/** Returns 16 points on the circle of `radius` around `center`. */
export function sampleCircle(center, radius) {
  return Array.from({ length: 16 }, (_, index) => ({
    x: center.x + radius * Math.cos((index * Math.PI) / 8),
    y: center.y + radius * Math.sin((index * Math.PI) / 8),
  }));
}

/** Tests whether `point` is within `TOLERANCE` of the edge of `polygon`. */
export function isOnEdge(point, polygon) {
  const results = sampleCircle(point, TOLERANCE).map((sample) => isInside(sample, polygon));
  return results.includes(true) && results.includes(false);
}

/** Returns points from `start` to `end`, at most `step` apart. */
export function sampleSegment(start, end, step = 1) {
  const stepCount = Math.max(1, Math.ceil(measureDistance(start, end) / step));
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    x: start.x + ((end.x - start.x) * index) / stepCount,
    y: start.y + ((end.y - start.y) * index) / stepCount,
  }));
}

/** Returns points along the edge of `polygon`, at most `step` apart. */
export function sampleOutline(polygon, step) {
  return polygon.flatMap((start, index) =>
    sampleSegment(start, polygon[(index + 1) % polygon.length], step),
  );
}

/** Returns a square grid of points, `step` apart, that extends `reach` from `center`. */
export function sampleGrid(center, reach, step) {
  const offsets = Array.from(
    { length: Math.floor((2 * reach) / step) + 1 },
    (_, index) => index * step - reach,
  );
  return offsets.flatMap((x) => offsets.map((y) => ({ x: center.x + x, y: center.y + y })));
}
