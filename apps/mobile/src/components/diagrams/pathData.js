function formatPoint({ x, y }) {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Returns SVG path data for open `polylines`. */
export function formatPolylines(polylines) {
  return polylines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

/** Returns SVG path data for closed `polygons`. */
export function formatPolygons(polygons) {
  return polygons.map((points) => `${formatPolylines([points])}Z`).join('');
}

/** Returns SVG path data for an ellipse around (`x`, `y`), a circle without `radiusY`. */
export function formatEllipse(x, y, radiusX, radiusY = radiusX) {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}
