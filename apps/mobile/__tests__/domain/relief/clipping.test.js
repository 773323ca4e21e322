import { intersectPolygons, subtractPolygon } from '../../../src/domain/relief/geometry/clipping';
import { parsePoints } from '../../../src/domain/relief/geometry/points';
import { getBounds } from '../../../src/domain/relief/geometry/polygons';

const SQUARE = parsePoints('0,0 8,0 8,8 0,8');
const CROSSING_STRIP = parsePoints('2,-4 6,-4 6,12 2,12');
const INNER_SQUARE = parsePoints('2,2 4,2 4,4 2,4');

it('intersects crossing polygons', () => {
  expect(intersectPolygons(SQUARE, CROSSING_STRIP).map(getBounds)).toEqual([
    { left: 2, right: 6, top: 0, bottom: 8 },
  ]);
});

it('returns both parts when a subtraction splits the subject', () => {
  expect(subtractPolygon(SQUARE, CROSSING_STRIP).map(getBounds)).toEqual([
    { left: 6, right: 8, top: 0, bottom: 8 },
    { left: 0, right: 2, top: 0, bottom: 8 },
  ]);
});

it('returns nothing when the subtracted polygon covers the subject', () => {
  expect(subtractPolygon(INNER_SQUARE, SQUARE)).toEqual([]);
});

it('rejects a subtraction that would leave a hole', () => {
  expect(() => subtractPolygon(SQUARE, INNER_SQUARE)).toThrow('holes are not supported');
});
