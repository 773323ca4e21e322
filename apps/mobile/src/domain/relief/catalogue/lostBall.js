import { buildStrokeAndDistance } from '../procedures/dropping';
import {
  buildBoundaryVerdicts,
  buildProvisionalLimit,
  buildSecondBallInPlay,
} from '../procedures/limits';
import { LEFT_FAIRWAY, createCreekSetting } from './commonSettings';

const STROKE_AND_DISTANCE_LABELS = { oneClubLength: '204,199', previousStroke: '204,158' };

const WOODED_HOLE = {
  hole: '146,36',
  surfaces: { fairway: LEFT_FAIRWAY, deepRough: '236,30 300,-20 420,0 420,170 300,150 226,100' },
  objects: {
    tallGrass: '250,62 292,100 258,112 312,128 296,62',
    tree: '326,34 340,92 22,38',
    smallTree: '286,22 12,82',
  },
  isBallLost: true,
};

const BOUNDED_HOLE = {
  hole: '146,36',
  surfaces: { fairway: LEFT_FAIRWAY, outOfBounds: '240,-10 370,-10 370,230 300,230' },
  objects: {
    tree: '22,38',
    smallTree: '46,14 12,82',
    whiteStake: '259,60 271,108 283,156 295,204',
  },
};

const REPLAYED_STROKE = {
  setting: {
    hole: '146,36',
    surfaces: { fairway: LEFT_FAIRWAY },
    objects: { tree: '22,38 326,40 336,176', smallTree: '12,82 296,18 344,78' },
    flight: '96,166 150,104 246,88',
  },
  procedure: buildStrokeAndDistance,
  labels: STROKE_AND_DISTANCE_LABELS,
};

/** Diagrams for stroke and distance, out of bounds and the provisional ball (Rule 18). */
export const LOST_BALL_DIAGRAMS = {
  'stroke-and-distance-lost': {
    setting: { ...WOODED_HOLE, flight: '96,166 150,96 272,82' },
    procedure: buildStrokeAndDistance,
    labels: STROKE_AND_DISTANCE_LABELS,
  },
  'stroke-and-distance-out-of-bounds': {
    setting: { ...BOUNDED_HOLE, flight: '96,166 160,92 310,80' },
    procedure: buildStrokeAndDistance,
    labels: { ...STROKE_AND_DISTANCE_LABELS, outOfBounds: '296,24' },
  },
  'stroke-and-distance-general': REPLAYED_STROKE,
  'replay-general': REPLAYED_STROKE,
  'boundary-edge': {
    setting: {
      hole: '58,36',
      surfaces: {
        outOfBounds: '190,-10 370,-10 370,230 190,230',
        boundaryLine: '190,122 218,122 218,230 190,230',
      },
      objects: { closeUpStake: '197,12 197,106' },
    },
    procedure: buildBoundaryVerdicts,
    options: { exampleBalls: '194,44 204,80 150,100 187,152 204,194' },
    labels: { inBounds: '66,112', outOfBounds: '294,112' },
  },
  'play-provisional': {
    setting: { ...WOODED_HOLE, ball: '272,82' },
    procedure: buildSecondBallInPlay,
    options: { secondBall: '120,150' },
    labels: { inPlay: '206,166', firstBall: '270,124 272,82' },
  },
  'play-provisional-out-of-bounds': {
    setting: { ...BOUNDED_HOLE, ball: '310,80' },
    procedure: buildSecondBallInPlay,
    options: { secondBall: '120,150' },
    labels: { inPlay: '206,166', firstBall: '296,126 310,80', outOfBounds: '296,24' },
  },
  'play-second-ball': {
    setting: { ...WOODED_HOLE, ball: '272,82', isBallLost: false },
    procedure: buildSecondBallInPlay,
    options: { secondBall: '120,150' },
    labels: { inPlay: '206,166', firstBall: '270,124 272,82' },
  },
  'play-second-ball-penalty-area': {
    setting: createCreekSetting('penaltyArea'),
    procedure: buildSecondBallInPlay,
    options: { secondBall: '150,180' },
    labels: { inPlay: '236,194', firstBall: '280,142 212,92', redOrYellow: '294,42' },
  },
  'provisional-in-play': {
    setting: { ...WOODED_HOLE, ball: '250,88' },
    procedure: buildProvisionalLimit,
    options: { fartherBall: '110,186', nearerBall: '150,112' },
    labels: { estimatedSpot: '294,146', stillProvisional: '194,192', inPlayOnceHit: '76,90' },
  },
};
