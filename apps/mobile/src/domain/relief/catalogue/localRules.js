import { buildDropAtBall } from '../procedures/dropping';
import {
  buildDroppingZone,
  buildFairwayDrop,
  buildOppositeSideRelief,
} from '../procedures/localRules';
import { OPEN_HOLE, createCreekSetting } from './commonSettings';

const DISTANT_FAIRWAY = '150,8 216,8 212,70 190,130 186,290 60,290 76,140 116,70';
const LONG_POND_OUTLINE = '140,72 214,72 228,130 226,200 232,290 126,290 132,200 128,130';

/** Defines a dropping zone short of a creek that is marked as the surface `penaltyAreaKind`. */
function defineDroppingZone(penaltyAreaKind) {
  const creek = createCreekSetting(penaltyAreaKind);
  return {
    setting: {
      ...creek,
      surfaces: {
        ...creek.surfaces,
        droppingZone: '170,134 198,134 218,154 218,182 198,202 170,202 150,182 150,154',
      },
    },
    procedure: buildDroppingZone,
    labels: { droppingZone: '292,168', penaltyArea: '294,42 294,86' },
  };
}

/** Diagrams for Model Local Rules B-2, E-1, E-3 and E-5. */
export const LOCAL_RULE_DIAGRAMS = {
  'fairway-drop-lost': {
    setting: {
      hole: '180,34',
      scale: 0.5,
      surfaces: { fairway: DISTANT_FAIRWAY },
      objects: {
        tree: '18,22 40,40 16,58 300,16 342,18 342,92',
        tallGrass: '246,96 262,100 234,106',
      },
      ball: '250,116',
      isBallLost: true,
    },
    procedure: buildFairwayDrop,
    labels: { estimatedSpot: '284,52', fairwayEdge: '100,108', twoClubLengths: '80,180' },
  },
  'fairway-drop-out-of-bounds': {
    setting: {
      hole: '180,34',
      scale: 0.5,
      surfaces: { fairway: DISTANT_FAIRWAY, outOfBounds: '240,-10 370,-10 370,230 300,230' },
      objects: {
        tree: '18,22 40,40 16,58 62,16',
        whiteStake: '258,58 266,90 280,146 288,178 296,210',
      },
      flight: '206,230 226,140 320,104',
    },
    procedure: buildFairwayDrop,
    options: { crossed: 'outOfBounds' },
    labels: {
      lastCrossing: '296,62',
      fairwayEdge: '96,126',
      twoClubLengths: '80,192',
      outOfBounds: '296,22',
    },
  },
  'dropping-zone': defineDroppingZone('redPenaltyArea'),
  'dropping-zone-yellow': defineDroppingZone('yellowPenaltyArea'),
  'opposite-side-red': {
    setting: {
      hole: '182,32',
      surfaces: {
        fairway: '120,-20 250,-20 250,60 130,90 116,290 10,290 20,140 70,60',
        water: LONG_POND_OUTLINE,
        deepWater: '158,92 198,92 208,140 206,290 150,290 148,140',
        redPenaltyArea: LONG_POND_OUTLINE,
      },
      objects: { tree: '22,30 340,200', smallTree: '50,12' },
      flight: '56,230 90,146 172,106',
    },
    procedure: buildOppositeSideRelief,
    labels: {
      lastCrossing: '64,96',
      sameDistance: '296,50',
      twoClubLengths: '160,199',
      redStakes: '64,160 130,160',
    },
  },
  'preferred-lies': {
    setting: { ...OPEN_HOLE, ball: '172,124' },
    procedure: buildDropAtBall,
    // The Local Rule sets the size, so the drawn radius is neither one nor two club-lengths.
    options: { clubLengths: 0.85 },
    labels: { setByCourse: '254,184', ballSpot: '266,90' },
  },
};
