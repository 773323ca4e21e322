import { buildBackOnLine, buildDropAtBall, buildStrokeAndDistance } from '../procedures/dropping';
import { buildPlayAsItLies } from '../procedures/placing';

const DOGLEG_FAIRWAY = '110,-20 240,-20 236,54 160,96 140,170 150,290 20,290 24,150 76,70';
const FENCE_OUTLINE = '292,-10 380,-10 380,230 330,230 206,106';

function createRoughSetting(objects) {
  return {
    hole: '134,34',
    surfaces: { fairway: '70,-20 200,-20 200,54 150,100 140,170 150,290 20,290 24,150 56,70' },
    objects: { tree: '22,34 334,28', smallTree: '10,76 302,12', ...objects },
    ball: '206,114',
  };
}

const BUSH = createRoughSetting({ bush: '208,108' });
const TREE = createRoughSetting({ largeTree: '214,98' });
const BAD_LIE = createRoughSetting({ bareGround: '206,112', tallGrass: '180,108 206,88 230,98' });

const FENCE = {
  hole: '184,32',
  surfaces: { fairway: DOGLEG_FAIRWAY, outOfBounds: FENCE_OUTLINE, fence: FENCE_OUTLINE },
  objects: {
    tree: '22,38',
    smallTree: '46,14 12,82',
    fencePost: '275,13 258,36 240,60 223,83 207,106 227,127 248,148 269,169 290,190 311,211',
  },
  ball: '195,108',
};

/** Diagrams for an unplayable ball in the general area (Rule 19.2). */
export const UNPLAYABLE_DIAGRAMS = {
  'play-unplayable': {
    setting: { ...createRoughSetting({ bush: '220,140' }), ball: '210,140' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '116,160' },
  },
  'stroke-and-distance-unplayable': {
    setting: { ...BUSH, flight: '84,166 120,120 206,114' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,200', previousStroke: '192,162' },
  },
  'back-on-line-unplayable': {
    setting: BUSH,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '144,186', ballSpot: '108,120', dropOnLine: '296,98' },
  },
  'lateral-unplayable': {
    setting: BUSH,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '90,196', ballSpot: '84,98' },
  },
  'back-on-line-tree': {
    setting: TREE,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '144,186', belowBall: '108,120', dropOnLine: '296,98' },
  },
  'lateral-tree': {
    setting: TREE,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '90,196', belowBall: '84,98' },
  },
  'back-on-line-fence': {
    setting: FENCE,
    procedure: buildBackOnLine,
    options: { distanceBack: 62 },
    labels: {
      oneClubLength: '84,192',
      ballSpot: '96,92',
      dropOnLine: '84,142',
      outOfBounds: '296,70',
    },
  },
  'lateral-fence': {
    setting: FENCE,
    procedure: buildDropAtBall,
    options: { clubLengths: 2, excluded: 'outOfBounds' },
    labels: { twoClubLengths: '84,196', ballSpot: '70,52', outOfBounds: '296,70' },
  },
  'play-bad-lie': {
    setting: BAD_LIE,
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '220,162' },
  },
  'back-on-line-general': {
    setting: BAD_LIE,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '144,186', ballSpot: '108,120', dropOnLine: '296,98' },
  },
  'lateral-general': {
    setting: BAD_LIE,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '90,196', ballSpot: '84,98' },
  },
  'stroke-and-distance-tree': {
    setting: { ...TREE, flight: '84,166 120,120 206,114' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,200', previousStroke: '192,162' },
  },
  'stroke-and-distance-fence': {
    setting: { ...FENCE, flight: '84,166 120,116 195,108' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,199', previousStroke: '192,158', outOfBounds: '296,70' },
  },
};
