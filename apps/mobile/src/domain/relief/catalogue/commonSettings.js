/** Outline of a fairway that fills most of the diagram, for a hole at the top centre. */
export const WIDE_FAIRWAY = '120,-20 240,-20 290,70 320,170 300,300 60,300 36,170 70,70';

/** Outline of a fairway in the left half of the diagram. */
export const LEFT_FAIRWAY = '90,-14 200,-14 212,70 180,150 186,290 30,290 26,150 66,80';

/** A hole with no hazards. */
export const OPEN_HOLE = {
  hole: '179,36',
  surfaces: { fairway: WIDE_FAIRWAY },
  objects: { tree: '22,30 338,26', smallTree: '50,12 10,66' },
};

const CREEK_OUTLINE = '-60,68 40,78 150,66 270,74 420,60 420,114 290,114 170,108 50,120 -60,110';

/** Returns a hole with a creek in front of the green, marked as the surface `penaltyAreaKind`. */
export function createCreekSetting(penaltyAreaKind) {
  return {
    hole: '172,34',
    surfaces: {
      fairway: '110,-20 236,-20 262,90 280,290 10,290 20,150 90,70',
      water: CREEK_OUTLINE,
      deepWater: '-60,84 40,91 150,80 270,87 420,76 420,98 290,101 170,95 50,106 -60,96',
      [penaltyAreaKind]: CREEK_OUTLINE,
    },
    objects: { tree: '28,28', smallTree: '58,14' },
    flight: '-4,176 120,150 212,92',
  };
}
