import { getAngle, interpolatePoint } from './points';

// A polygon is an array of points in clockwise order on screen. A polyline is an open array.

/** Returns the `{ start, end }` segments of the open `polyline`. */
export function getSegments(polyline) {
  return polyline.slice(1).map((end, index) => ({ start: polyline[index], end }));
}

/** Returns the `{ start, end }` edges of `polygon`, including the closing edge. */
export function getEdges(polygon) {
  return getSegments(polygon.concat(polygon[0]));
}

/** Returns the axis-aligned bounding box of `points`. */
export function getBounds(points) {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: Math.min(...xValues),
    right: Math.max(...xValues),
    top: Math.min(...yValues),
    bottom: Math.max(...yValues),
  };
}

/** Tests whether `point` is inside `polygon`, by the even-odd rule. */
export function containsPoint(polygon, { x, y }) {
  const crossedEdges = getEdges(polygon).filter(
    ({ start, end }) =>
      start.y > y !== end.y > y &&
      x < start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x),
  );
  return crossedEdges.length % 2 === 1;
}

/**
 * Returns the intersections of `segments` with `edges`, ordered along `segments`.
 * `segmentOffset` and `edgeOffset` are an index plus the fraction along that segment or edge.
 * `isEntry` is true where the segment passes to the inner side of a clockwise edge.
 */
export function findCrossings(segments, edges) {
  const crossings = [];
  segments.forEach(({ start, end }, segmentIndex) => {
    const { x, y } = start;
    const width = end.x - x;
    const height = end.y - y;
    // This is the innermost loop of all clipping; an indexed loop avoids a call per edge.
    for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex += 1) {
      const edge = edges[edgeIndex];
      const startSide = width * (edge.start.y - y) - height * (edge.start.x - x);
      const endSide = width * (edge.end.y - y) - height * (edge.end.x - x);
      if (startSide > 0 !== endSide > 0) {
        const edgeRatio = startSide / (startSide - endSide);
        const point = interpolatePoint(edge.start, edge.end, edgeRatio);
        const ratio = ((point.x - x) * width + (point.y - y) * height) / (width ** 2 + height ** 2);
        if (ratio >= 0 && ratio < 1) {
          crossings.push({
            point,
            segmentOffset: segmentIndex + ratio,
            edgeOffset: edgeIndex + edgeRatio,
            isEntry: startSide > 0,
          });
        }
      }
    }
  });
  return crossings.sort((first, second) => first.segmentOffset - second.segmentOffset);
}

function getEdgesByAngle(polygon) {
  return getEdges(polygon)
    .map(({ start, end }) => ({ start, end, angle: getAngle(start, end) }))
    .sort((first, second) => first.angle - second.angle);
}

/** Returns the Minkowski sum of two convex polygons, by merging their edges in order of angle. */
export function sumConvexPolygons(firstPolygon, secondPolygon) {
  const firstEdges = getEdgesByAngle(firstPolygon);
  const secondEdges = getEdgesByAngle(secondPolygon);
  let x = firstEdges[0].start.x + secondEdges[0].start.x;
  let y = firstEdges[0].start.y + secondEdges[0].start.y;
  return firstEdges
    .concat(secondEdges)
    .sort((first, second) => first.angle - second.angle)
    .map(({ start, end }) => {
      x += end.x - start.x;
      y += end.y - start.y;
      return { x, y };
    });
}
