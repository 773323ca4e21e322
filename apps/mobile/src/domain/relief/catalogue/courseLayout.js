import { buildTeeingArea } from '../procedures/limits';

const TEE = {
  hole: '150,32',
  surfaces: {
    fairway: '80,-20 220,-20 232,50 190,76 110,76 68,50',
    teeBox: '60,86 100,86 200,86 240,86 240,126 240,260 60,260 60,126',
  },
  objects: { tree: '22,34 330,36', smallTree: '12,76 344,78 298,16', teeMarker: '102,126 198,126' },
};

const POND_OUTLINE = '170,150 230,132 290,146 280,186 210,190 164,180';

/** Diagrams of the teeing area and the other areas of the course (Rules 2.2 and 6.2). */
export const COURSE_LAYOUT_DIAGRAMS = {
  'stroke-and-distance-tee': {
    setting: { ...TEE, flight: '150,132 170,70 278,58' },
    procedure: buildTeeingArea,
    labels: { twoClubLengths: '288,160', teeingArea: '66,92 122,146' },
  },
  'teeing-area-limits': {
    setting: TEE,
    procedure: buildTeeingArea,
    options: { exampleBalls: '160,160 93,186 148,106 72,150' },
    labels: { twoClubLengths: '288,160', teeingArea: '272,96 168,134' },
  },
  'course-areas': {
    setting: {
      hole: '300,74',
      scale: 0.8,
      surfaces: {
        fairway: '84,110 140,66 230,56 300,30 366,56 346,116 250,118 170,130 104,156',
        teeBox:
          '14,136 26,136 56,136 68,136 68,148 68,168 68,180 56,180 26,180 14,180 14,168 14,148',
        teeingArea: '30,142 60,142 60,174 30,174',
        bunker: '196,52 226,46 252,54 246,78 220,74 194,80',
        water: POND_OUTLINE,
        redPenaltyArea: POND_OUTLINE,
      },
      objects: { tree: '22,26 338,196', smallTree: '50,14 10,60', teeMarker: '55,147 55,169' },
    },
    labels: {
      teeingArea: '66,200 42,164',
      generalArea: '76,72 132,106',
      bunker: '170,22 216,62',
      penaltyArea: '226,200 226,166',
      puttingGreen: '296,124 296,88',
    },
  },
};
