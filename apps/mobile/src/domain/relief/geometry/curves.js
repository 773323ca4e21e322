import { interpolatePoint, movePoint } from './points';

const CIRCLE_VERTEX_COUNT = 48;
const SEGMENTS_PER_CORNER = 8;

/** Returns the integers from 0 to `count` - 1. */
export function createRange(count) {
  return new Array(count).fill(0).map((_, index) => index);
}

/** Returns the regular polygon inscribed in the circle of `radius` around `center`. */
export function createCircle(center, radius) {
  // The half step keeps vertices off the axes through `center`, where clipping edges often run.
  return createRange(CIRCLE_VERTEX_COUNT).map((index) =>
    movePoint(center, ((index + 0.5) / CIRCLE_VERTEX_COUNT) * 2 * Math.PI, radius),
  );
}

/** Returns a polyline of `segmentCount` segments along a quadratic Bézier curve. */
export function createCurve(start, control, end, segmentCount) {
  return createRange(segmentCount + 1).map((index) => {
    const ratio = index / segmentCount;
    return interpolatePoint(
      interpolatePoint(start, control, ratio),
      interpolatePoint(control, end, ratio),
      ratio,
    );
  });
}

/** Rounds each corner of `polygon` between the midpoints of its edges. Convexity is preserved. */
export function roundPolygon(polygon) {
  return polygon.flatMap((corner, index) => {
    const previous = polygon[(index + polygon.length - 1) % polygon.length];
    const next = polygon[(index + 1) % polygon.length];
    const start = interpolatePoint(previous, corner, 0.5);
    const end = interpolatePoint(corner, next, 0.5);
    return createCurve(start, corner, end, SEGMENTS_PER_CORNER).slice(1);
  });
}
