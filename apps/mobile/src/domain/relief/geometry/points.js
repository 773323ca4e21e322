/** @typedef {{ x: number, y: number }} Point */

/** Parses `'x,y'` into a point. */
export function parsePoint(text) {
  const coordinates = text.split(',');
  return { x: Number(coordinates[0]), y: Number(coordinates[1]) };
}

/** Parses the SVG point list syntax, `'x,y x,y'`, into points. */
export function parsePoints(text) {
  return text.split(' ').map(parsePoint);
}

/** Returns the Euclidean distance from `start` to `end`. */
export function getDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the direction from `start` to `end`, in radians clockwise from the x axis. */
export function getAngle(start, end) {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

/** Returns the point at `distance` from `origin` in the direction `angle`. */
export function movePoint(origin, angle, distance) {
  return { x: origin.x + Math.cos(angle) * distance, y: origin.y + Math.sin(angle) * distance };
}

/** Returns the point at `ratio` (0 to 1) of the way from `start` to `end`. */
export function interpolatePoint(start, end, ratio) {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

/** Rotates `point` clockwise around the origin by `angle` radians. */
export function rotatePoint({ x, y }, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the point of the segment from `start` to `end` that is closest to `point`. */
export function projectOntoSegment(point, { start, end }) {
  const width = end.x - start.x;
  const height = end.y - start.y;
  const ratio =
    ((point.x - start.x) * width + (point.y - start.y) * height) / (width ** 2 + height ** 2);
  return interpolatePoint(start, end, Math.min(1, Math.max(0, ratio)));
}

/** Returns the element of `points` that is closest to `target`. */
export function findClosestPoint(points, target) {
  const distances = points.map((point) => getDistance(point, target));
  return points[distances.indexOf(Math.min(...distances))];
}
