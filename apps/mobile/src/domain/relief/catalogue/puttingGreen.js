import { buildNearestRelief, buildReliefOnGreen } from '../procedures/nearestRelief';
import {
  buildBallCollision,
  buildPlaceAtBall,
  buildPlayAsItLies,
  buildReplacement,
  buildReplayedPutt,
} from '../procedures/placing';

function createGreenSetting({ surfaces, ...overrides }) {
  return {
    hole: '179,44',
    surfaces: {
      fringe: '10,40 110,-16 260,-12 356,50 350,180 240,240 90,234 0,160',
      green: '24,46 114,-2 256,2 342,56 336,174 236,226 94,220 14,156',
      ...surfaces,
    },
    ...overrides,
  };
}

const APPROACH_FAIRWAY = '10,-40 348,-40 366,110 330,270 30,270 -8,110';
const DEEP_GREEN = '40,-30 318,-30 326,90 250,142 110,142 32,90';

const SPRINKLER_ON_LINE = {
  hole: '179,36',
  surfaces: {
    fairway: APPROACH_FAIRWAY,
    green: '50,-30 308,-30 316,60 240,102 120,102 42,60',
    sprinkler: '173,109 191,109 191,127 173,127',
  },
  ball: '182,164',
};

/** Diagrams for a ball on or beside the putting green (Rules 13, 14.6c, 15.2a and 16.1d). */
export const PUTTING_GREEN_DIAGRAMS = {
  'replace-green': {
    setting: createGreenSetting({ ball: '140,134' }),
    procedure: buildReplacement,
    options: { movedTo: '222,138' },
    labels: { originalSpot: '140,178' },
  },
  'replace-on-lip': {
    setting: createGreenSetting({ hole: '179,128', scale: 4, ball: '160,134' }),
    procedure: buildPlaceAtBall,
    labels: { placeHere: '140,180' },
  },
  'replay-putt': {
    setting: createGreenSetting({
      objects: { towel: '186,82' },
      flight: '220,180 210,136 194,106',
    }),
    procedure: buildReplayedPutt,
    labels: { previousStroke: '130,196' },
  },
  'putt-hits-ball': {
    setting: createGreenSetting({ flight: '190,200 214,66 122,96' }),
    procedure: buildBallCollision,
    options: { otherBallSpot: '194,102', movedTo: '262,76' },
    labels: { playAsItLies: '90,140', otherBall: '274,134' },
  },
  'shot-hits-ball': {
    setting: {
      hole: '179,36',
      surfaces: { fairway: APPROACH_FAIRWAY, green: DEEP_GREEN },
      flight: '190,226 214,50 122,84',
    },
    procedure: buildBallCollision,
    options: { otherBallSpot: '193,96', movedTo: '262,70' },
    labels: { playAsItLies: '90,128', otherBall: '274,128' },
  },
  'beneath-movable-obstruction-on-green': {
    setting: createGreenSetting({
      objects: { removedObject: '160,136', towel: '82,112' },
      ball: '160,136',
    }),
    procedure: buildPlaceAtBall,
    labels: { placeHere: '262,150' },
  },
  'nearest-relief-on-green': {
    setting: createGreenSetting({
      surfaces: { puddle: '162,90 200,86 220,104 206,126 168,128 154,108' },
      objects: { ripple: '200,100 196,116' },
      ball: '186,176',
      // Keeps the original spot visible beside the golfer rather than beneath them.
      leftHandedBall: '200,175',
    }),
    procedure: buildReliefOnGreen,
    options: { condition: 'puddle', includesLineOfPlay: true },
    labels: { placeHere: '72,126', temporaryWater: '292,144 208,112' },
    leftHandedLabels: { placeHere: '286,186', temporaryWater: '90,108 176,108' },
  },
  'nearest-relief-animal-on-green': {
    setting: createGreenSetting({
      surfaces: { dangerZone: '162,100 198,100 224,126 224,162 198,188 162,188 136,162 136,126' },
      objects: { snake: '180,164' },
      ball: '178,132',
    }),
    procedure: buildReliefOnGreen,
    options: { condition: 'dangerZone' },
    labels: { placeHere: '74,178', danger: '294,144 206,144' },
    leftHandedLabels: { placeHere: '286,178', danger: '66,144 154,144' },
  },
  'nearest-relief-no-play-zone-on-green': {
    setting: createGreenSetting({
      surfaces: { noPlayZone: '158,104 202,104 216,136 204,184 156,184 144,136' },
      objects: { flowers: '164,120 196,124 168,166 194,162' },
      ball: '178,142',
    }),
    procedure: buildReliefOnGreen,
    options: { condition: 'noPlayZone', includesLineOfPlay: true },
    labels: { placeHere: '78,182', noPlayZone: '290,146 202,146' },
    leftHandedLabels: { placeHere: '282,182', noPlayZone: '70,146 158,146' },
  },
  'play-puddle-on-line': {
    setting: {
      hole: '179,36',
      surfaces: {
        fairway: APPROACH_FAIRWAY,
        green: DEEP_GREEN,
        puddle: '156,76 198,72 218,90 204,112 162,114 146,94',
      },
      objects: { ripple: '198,88 166,100' },
      ball: '184,176',
    },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '274,190', temporaryWater: '290,98 204,98', puttingGreen: '96,50' },
  },
  'play-sprinkler-on-line': {
    setting: SPRINKLER_ON_LINE,
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '272,182', sprinkler: '268,120 188,118' },
  },
  'nearest-relief-sprinkler': {
    setting: SPRINKLER_ON_LINE,
    procedure: buildNearestRelief,
    options: { condition: 'sprinkler', includesLineOfPlay: true },
    labels: { oneClubLength: '226,200', nearestPoint: '84,114', sprinkler: '268,120 188,118' },
  },
};
