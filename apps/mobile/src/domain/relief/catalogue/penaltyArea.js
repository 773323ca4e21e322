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

const WIDE_MARSH_SURFACES = {
  fairway: '110,-20 250,-20 280,120 80,120',
  marsh: WIDE_MARSH_OUTLINE,
  water: '296,92 340,76 420,80 420,160 330,150 300,126',
  redPenaltyArea: WIDE_MARSH_OUTLINE,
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
  'stroke-and-distance-inside-penalty-area': {
    setting: { ...createMarshSetting('redPenaltyArea'), flight: '204,160 214,110 262,90' },
    procedure: buildStrokeAndDistance,
    options: { within: 'redPenaltyArea' },
    labels: { oneClubLength: '96,196', previousStroke: '90,136', penaltyArea: '294,24 268,64' },
  },
  'last-stroke-outside-penalty-area': {
    setting: {
      ...createMarshSetting('redPenaltyArea'),
      earlierFlight: '76,166 130,140 196,136',
      flight: '196,136 214,100 262,90',
    },
    procedure: buildLastStrokeOutside,
    labels: { oneClubLength: '184,198', lastStrokeOutside: '78,114', penaltyArea: '294,24 268,64' },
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
    options: { condition: 'dangerZone', within: 'redPenaltyArea' },
    labels: { oneClubLength: '84,184', nearestPoint: '66,50', penaltyArea: '294,36 284,80' },
    leftHandedLabels: { oneClubLength: '274,184', nearestPoint: '292,50', penaltyArea: '66,100' },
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
    options: { condition: 'noPlayZone', within: 'redPenaltyArea' },
    labels: {
      oneClubLength: '294,200',
      nearestPoint: '294,60',
      noPlayZone: '76,190 160,190',
      penaltyArea: '76,100',
    },
    leftHandedLabels: {
      oneClubLength: '64,200',
      nearestPoint: '64,60',
      noPlayZone: '282,190 198,190',
      penaltyArea: '294,36 284,80',
    },
  },
};
