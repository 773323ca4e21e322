import {
  buildDropAtBall,
  buildEmbeddedRelief,
  buildStrokeAndDistance,
} from '../procedures/dropping';
import { buildNearestRelief } from '../procedures/nearestRelief';
import { buildPlayAsItLies } from '../procedures/placing';
import { OPEN_HOLE, WIDE_FAIRWAY } from './commonSettings';

const CONDITION_OUTLINE = '156,84 206,80 226,122 214,176 162,182 138,134';
const RIGHT_HANDED_LABELS = { oneClubLength: '76,188', nearestPoint: '70,56' };
const LEFT_HANDED_LABELS = { oneClubLength: '286,188', nearestPoint: '290,56' };

const CART_PATH = {
  hole: '172,32',
  surfaces: {
    fairway: '110,-20 240,-20 236,50 140,70 128,160 134,290 10,290 16,150 60,60',
    // The convex part of `path` beside the ball. The bend above it is nearer the hole.
    straightPath: '160,118 200,118 200,260 160,260',
    path: '160,300 160,166 160,70 290,64 420,58 420,94 290,98 200,100 200,136 200,300',
  },
  objects: { tree: '22,30 334,24', smallTree: '50,12 302,14' },
  ball: '183,140',
};

const BALL_NOT_FOUND = {
  ...OPEN_HOLE,
  surfaces: {
    fairway: WIDE_FAIRWAY,
    groundUnderRepair: '110,76 250,72 284,106 256,140 104,142 78,108',
  },
  objects: { ...OPEN_HOLE.objects, soil: '124,100 160,92 236,112' },
  flight: '130,230 160,150 200,102',
  isBallLost: true,
};

/** Defines relief from the surface `condition`, which lies in the fairway and holds the ball. */
function defineNearestRelief({ condition, outline = CONDITION_OUTLINE, objects, labelKey }) {
  return {
    setting: {
      ...OPEN_HOLE,
      surfaces: { fairway: WIDE_FAIRWAY, [condition]: outline },
      objects: { ...OPEN_HOLE.objects, ...objects },
      ball: '178,122',
    },
    procedure: buildNearestRelief,
    options: { condition },
    labels: { ...RIGHT_HANDED_LABELS, [labelKey]: '294,138 198,138' },
    leftHandedLabels: { ...LEFT_HANDED_LABELS, [labelKey]: '68,138 162,138' },
  };
}

/** Diagrams for a free drop in the general area (Rules 13.1f, 15.2 and 16). */
export const FREE_RELIEF_DIAGRAMS = {
  'play-path': {
    setting: CART_PATH,
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '276,160' },
  },
  'play-obstruction-on-line': {
    setting: {
      ...OPEN_HOLE,
      objects: { ...OPEN_HOLE.objects, building: '168,100' },
      ball: '154,184',
    },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '244,192', building: '276,108 190,108' },
  },
  'nearest-relief-path': {
    setting: CART_PATH,
    procedure: buildNearestRelief,
    options: { condition: 'straightPath' },
    labels: { oneClubLength: '64,200', nearestPoint: '90,96' },
    leftHandedLabels: { oneClubLength: '296,200', nearestPoint: '274,96' },
  },
  'nearest-relief-ground-under-repair': defineNearestRelief({
    condition: 'groundUnderRepair',
    objects: { soil: '190,102 164,146 192,160' },
    labelKey: 'groundUnderRepair',
  }),
  'nearest-relief-puddle': defineNearestRelief({
    condition: 'puddle',
    objects: { ripple: '190,102 170,152 194,162' },
    labelKey: 'temporaryWater',
  }),
  'nearest-relief-animal-hole': defineNearestRelief({
    condition: 'dugSoil',
    outline: '166,104 194,102 206,130 198,164 166,166 154,134',
    objects: { burrow: '180,144' },
    labelKey: 'animalHole',
  }),
  'nearest-relief-dangerous-animal': defineNearestRelief({
    condition: 'dangerZone',
    outline: '163,92 197,92 221,116 221,150 197,174 163,174 139,150 139,116',
    objects: { snake: '180,152' },
    labelKey: 'danger',
  }),
  'nearest-relief-no-play-zone': defineNearestRelief({
    condition: 'noPlayZone',
    objects: { flowers: '172,100 200,108 158,128 202,152 174,158' },
    labelKey: 'noPlayZone',
  }),
  'nearest-relief-no-play-zone-stance': {
    setting: {
      ...OPEN_HOLE,
      surfaces: {
        fairway: WIDE_FAIRWAY,
        noPlayZone: '160,88 198,88 208,150 204,250 154,250 150,150',
      },
      objects: { ...OPEN_HOLE.objects, flowers: '176,112 190,134 168,150 188,172 172,204' },
      ball: '232,140',
      leftHandedBall: '126,141',
    },
    procedure: buildNearestRelief,
    options: { condition: 'noPlayZone' },
    labels: { oneClubLength: '294,200', nearestPoint: '294,66', noPlayZone: '76,190 160,190' },
    leftHandedLabels: {
      oneClubLength: '64,200',
      nearestPoint: '64,66',
      noPlayZone: '282,190 198,190',
    },
  },
  'nearest-relief-wrong-green': defineNearestRelief({
    condition: 'wrongGreen',
    outline: '148,86 212,84 236,132 220,198 146,200 124,138',
    objects: { otherFlag: '182,176' },
    labelKey: 'wrongGreen',
  }),
  'nearest-relief-ball-not-found': {
    setting: BALL_NOT_FOUND,
    procedure: buildNearestRelief,
    options: { condition: 'groundUnderRepair', crossed: 'groundUnderRepair' },
    labels: { oneClubLength: '276,200', nearestPoint: '290,158', lastCrossing: '76,112' },
    leftHandedLabels: { nearestPoint: '64,158' },
  },
  'stroke-and-distance-ball-not-found': {
    setting: { ...BALL_NOT_FOUND, flight: '60,172 130,120 200,102' },
    procedure: buildStrokeAndDistance,
    labels: {
      oneClubLength: '170,200',
      previousStroke: '180,162',
      groundUnderRepair: '294,68 260,96',
    },
  },
  'embedded-relief': {
    setting: {
      ...OPEN_HOLE,
      objects: { ...OPEN_HOLE.objects, pitchMark: '172,116' },
      ball: '172,116',
    },
    procedure: buildEmbeddedRelief,
    labels: { oneClubLength: '250,192', behindBall: '274,104' },
  },
  'beneath-movable-obstruction': {
    setting: {
      ...OPEN_HOLE,
      objects: { ...OPEN_HOLE.objects, removedObject: '172,120', towel: '92,92' },
      ball: '172,126',
    },
    procedure: buildDropAtBall,
    labels: { oneClubLength: '250,190', belowBall: '274,100' },
  },
};
