import {
  buildBackOnLine,
  buildLastStrokeOutside,
  buildLateralRelief,
  buildStrokeAndDistance,
} from '../procedures/dropping';
import { buildNearestRelief } from '../procedures/nearestRelief';
import { buildPlayAsItLies } from '../procedures/placing';
import { LEFT_FAIRWAY, createCreekSetting } from './commonSettings';

const POND_OUTLINE = '220,58 246,4 420,-20 420,190 300,190 236,160 205,116';
const MARSH_OUTLINE = '190,84 270,46 420,40 420,250 240,250 160,200 156,130';
const WIDE_MARSH_OUTLINE = '-50,84 70,72 180,70 290,64 420,66 440,290 -70,290';
const NARROW_MARSH_OUTLINE = '130,70 260,66 420,60 420,124 280,124 140,116 84,94';

const RED_POND = {
  hole: '146,36',
  surfaces: {
    fairway: LEFT_FAIRWAY,
    water: POND_OUTLINE,
    deepWater: '244,70 268,28 420,8 420,168 306,168 256,146 234,116',
    redPenaltyArea: POND_OUTLINE,
  },
  objects: { tree: '22,38', smallTree: '46,14 12,82' },
  flight: '-4,180 120,116 296,84',
};

function createMarshSetting(penaltyAreaKind) {
  return {
    hole: '146,36',
    surfaces: {
      fairway: LEFT_FAIRWAY,
      marsh: MARSH_OUTLINE,
      water: '236,84 290,60 420,56 420,150 310,140 250,122',
      deepWater: '272,88 310,74 420,72 420,130 320,124 280,112',
      [penaltyAreaKind]: MARSH_OUTLINE,
    },
    objects: { tree: '22,38', smallTree: '46,14 12,82', reeds: '226,108 268,140 338,158 346,210' },
  };
}

/** Returns a hole where the ball was played from the surface `penaltyAreaKind` and then lost. */
function createLostFromMarshSetting(penaltyAreaKind) {
  return {
    hole: '172,34',
    surfaces: {
      fairway: '110,-20 236,-20 240,90 280,290 10,290 20,150 90,70',
      deepRough: '262,-20 400,-20 400,50 300,58 256,36',
      marsh: NARROW_MARSH_OUTLINE,
      water: '300,80 420,70 420,114 320,116 290,102',
      [penaltyAreaKind]: NARROW_MARSH_OUTLINE,
    },
    objects: { tree: '28,28 342,14', tallGrass: '278,20 300,10 328,42', reeds: '136,98 166,90' },
    earlierFlight: '66,170 140,140 212,92',
    flight: '212,92 240,44 304,32',
    isBallLost: true,
  };
}

const WIDE_MARSH_SURFACES = {
  fairway: '110,-20 250,-20 280,120 80,120',
  marsh: WIDE_MARSH_OUTLINE,
  water: '296,92 340,76 420,80 420,160 330,150 300,126',
  penaltyArea: WIDE_MARSH_OUTLINE,
};

/** Diagrams for a ball in a red or yellow penalty area (Rule 17). */
export const PENALTY_AREA_DIAGRAMS = {
  'lateral-red': {
    setting: RED_POND,
    procedure: buildLateralRelief,
    labels: { twoClubLengths: '100,198', lastCrossing: '294,126', redStakes: '294,200' },
  },
  'back-on-line-red': {
    setting: createCreekSetting('redPenaltyArea'),
    procedure: buildBackOnLine,
    options: { crossed: 'redPenaltyArea', distanceBack: 56 },
    labels: {
      oneClubLength: '294,186',
      lastCrossing: '294,134',
      dropOnLine: '76,196',
      redStakes: '294,42',
    },
  },
  'back-on-line-yellow': {
    setting: createCreekSetting('yellowPenaltyArea'),
    procedure: buildBackOnLine,
    options: { crossed: 'yellowPenaltyArea', distanceBack: 56 },
    labels: {
      oneClubLength: '294,186',
      lastCrossing: '294,134',
      dropOnLine: '76,196',
      yellowStakes: '294,42',
    },
  },
  'back-on-line-penalty-area': {
    setting: createCreekSetting('penaltyArea'),
    procedure: buildBackOnLine,
    options: { crossed: 'penaltyArea', distanceBack: 56 },
    labels: {
      oneClubLength: '294,186',
      lastCrossing: '294,134',
      dropOnLine: '76,196',
      redOrYellow: '294,42',
    },
  },
  'stroke-and-distance-red': {
    setting: { ...RED_POND, flight: '80,166 150,108 296,84' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '186,199', previousStroke: '186,158', redStakes: '296,40' },
  },
  'stroke-and-distance-yellow': {
    setting: { ...createCreekSetting('yellowPenaltyArea'), flight: '66,170 130,116 212,92' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '174,199', previousStroke: '182,158', yellowStakes: '294,42' },
  },
  'stroke-and-distance-penalty-area': {
    setting: { ...createCreekSetting('penaltyArea'), flight: '66,170 130,116 212,92' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '174,199', previousStroke: '182,158', redOrYellow: '294,42' },
  },
  'play-red': {
    setting: { ...createMarshSetting('redPenaltyArea'), ball: '204,160' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '284,180', redStakes: '294,24' },
  },
  'play-yellow': {
    setting: { ...createMarshSetting('yellowPenaltyArea'), ball: '204,160' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '284,180', yellowStakes: '294,24' },
  },
  'play-penalty-area': {
    setting: { ...createMarshSetting('penaltyArea'), ball: '204,160' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '284,180', redOrYellow: '294,24' },
  },
  'stroke-and-distance-inside-penalty-area': {
    setting: { ...createMarshSetting('penaltyArea'), flight: '204,160 214,110 262,90' },
    procedure: buildStrokeAndDistance,
    options: { within: 'penaltyArea' },
    labels: { oneClubLength: '96,196', previousStroke: '90,136', redOrYellow: '294,24' },
  },
  'last-stroke-outside-penalty-area': {
    setting: {
      ...createMarshSetting('penaltyArea'),
      earlierFlight: '76,166 130,140 196,136',
      flight: '196,136 214,100 262,90',
    },
    procedure: buildLastStrokeOutside,
    labels: { oneClubLength: '184,198', lastStrokeOutside: '78,114', redOrYellow: '294,24' },
  },
  'stroke-and-distance-lost-from-penalty-area': {
    setting: createLostFromMarshSetting('penaltyArea'),
    procedure: buildStrokeAndDistance,
    options: { within: 'penaltyArea' },
    labels: { oneClubLength: '294,166', previousStroke: '160,186', redOrYellow: '64,70 104,94' },
  },
  'lateral-lost-from-penalty-area': {
    setting: createLostFromMarshSetting('redPenaltyArea'),
    procedure: buildLateralRelief,
    labels: { twoClubLengths: '296,201', lastCrossing: '296,101', redStakes: '64,54 104,88' },
  },
  'back-on-line-lost-from-penalty-area': {
    setting: createLostFromMarshSetting('penaltyArea'),
    procedure: buildBackOnLine,
    options: { crossed: 'penaltyArea', distanceBack: 52 },
    labels: {
      oneClubLength: '296,196',
      lastCrossing: '296,152',
      dropOnLine: '68,198',
      redOrYellow: '64,70 104,94',
    },
  },
  'last-stroke-outside-lost-from-penalty-area': {
    setting: createLostFromMarshSetting('penaltyArea'),
    procedure: buildLastStrokeOutside,
    labels: {
      oneClubLength: '174,199',
      lastStrokeOutside: '64,106',
      redOrYellow: '294,156 294,124',
    },
  },
  'nearest-relief-animal-in-penalty-area': {
    setting: {
      hole: '179,34',
      surfaces: {
        ...WIDE_MARSH_SURFACES,
        dangerZone: '162,88 196,88 220,112 220,146 196,170 162,170 138,146 138,112',
      },
      objects: { reeds: '24,112 40,150 292,150 340,170', snake: '180,146' },
      ball: '176,118',
    },
    procedure: buildNearestRelief,
    options: { condition: 'dangerZone', within: 'penaltyArea' },
    labels: { oneClubLength: '84,184', nearestPoint: '66,50', redOrYellow: '294,36 284,66' },
    leftHandedLabels: {
      oneClubLength: '274,184',
      nearestPoint: '292,50',
      redOrYellow: '66,40 66,74',
    },
  },
  'nearest-relief-no-play-zone-in-penalty-area': {
    setting: {
      hole: '179,34',
      surfaces: {
        ...WIDE_MARSH_SURFACES,
        noPlayZone: '160,88 198,88 208,150 204,250 154,250 150,150',
      },
      objects: {
        reeds: '24,112 340,170',
        flowers: '176,112 190,134 168,150 188,172 172,204',
      },
      // Only the stance is in the zone, so the ball lies on the side that the golfer faces.
      ball: '238,140',
      leftHandedBall: '120,141',
    },
    procedure: buildNearestRelief,
    options: { condition: 'noPlayZone', within: 'penaltyArea' },
    labels: {
      oneClubLength: '294,200',
      nearestPoint: '294,60',
      noPlayZone: '76,190 160,190',
      redOrYellow: '66,40 66,74',
    },
    leftHandedLabels: {
      oneClubLength: '64,200',
      nearestPoint: '64,60',
      noPlayZone: '282,190 198,190',
      redOrYellow: '294,36 284,66',
    },
  },
};
