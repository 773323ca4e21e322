import { createRange } from './curves';
import { containsPoint, findCrossings, getEdges } from './polygons';

function getNextElement(elements, element) {
  return elements[(elements.indexOf(element) + 1) % elements.length];
}

function getVerticesBetween(polygon, startOffset, endOffset) {
  const startIndex = Math.floor(startOffset);
  const endIndex = Math.floor(endOffset) + (endOffset < startOffset ? polygon.length : 0);
  return createRange(endIndex - startIndex).map(
    (index) => polygon[(startIndex + index + 1) % polygon.length],
  );
}

/**
 * Weiler–Atherton clipping: follows `subject` from an entry to the next exit, then `clip` to the
 * next entry, until the outline closes. Returns no polygons when the outlines do not cross.
 */
function traceOutlines(subject, clip) {
  const alongSubject = findCrossings(getEdges(subject), getEdges(clip));
  const alongClip = [...alongSubject].sort((first, second) => first.edgeOffset - second.edgeOffset);
  const unvisitedEntries = new Set(alongSubject.filter((crossing) => crossing.isEntry));
  const polygons = [];
  unvisitedEntries.forEach((firstEntry) => {
    let polygon = [];
    let entry = firstEntry;
    while (unvisitedEntries.delete(entry)) {
      const exit = getNextElement(alongSubject, entry);
      const nextEntry = getNextElement(alongClip, exit);
      polygon = polygon.concat(
        entry.point,
        getVerticesBetween(subject, entry.segmentOffset, exit.segmentOffset),
        exit.point,
        getVerticesBetween(clip, exit.edgeOffset, nextEntry.edgeOffset),
      );
      entry = nextEntry;
    }
    polygons.push(polygon);
  });
  return polygons;
}

/** Returns the polygons that cover the part of `subject` inside `clip`. */
export function intersectPolygons(subject, clip) {
  const polygons = traceOutlines(subject, clip);
  if (polygons.length > 0) return polygons;
  if (containsPoint(clip, subject[0])) return [subject];
  return containsPoint(subject, clip[0]) ? [clip] : [];
}

/** Returns the polygons that cover the part of `subject` outside `clip`. */
export function subtractPolygon(subject, clip) {
  const polygons = traceOutlines(subject, clip.slice().reverse());
  if (polygons.length > 0) return polygons;
  if (containsPoint(subject, clip[0])) {
    throw new Error('clip is wholly inside subject; polygons with holes are not supported');
  }
  return containsPoint(clip, subject[0]) ? [] : [subject];
}
