import { buildBackOnLine, buildDropAtBall, buildStrokeAndDistance } from '../procedures/dropping';
import { buildPlayAsItLies } from '../procedures/placing';

const DOGLEG_FAIRWAY = '110,-20 240,-20 236,54 160,96 140,170 150,290 20,290 24,150 76,70';
const FENCE_OUTLINE = '300,-10 380,-10 380,226 202,96';

function createRoughSetting(objects) {
  return {
    hole: '166,34',
    surfaces: { fairway: DOGLEG_FAIRWAY },
    objects: { tree: '22,34 334,28', smallTree: '10,76 302,12', ...objects },
    ball: '196,104',
  };
}

const BUSH = createRoughSetting({ bush: '198,98' });
const TREE = createRoughSetting({ largeTree: '208,90' });
const BAD_LIE = createRoughSetting({ bareGround: '196,102', tallGrass: '172,96 220,88' });

const FENCE = {
  hole: '176,34',
  surfaces: { fairway: DOGLEG_FAIRWAY, outOfBounds: FENCE_OUTLINE, fence: FENCE_OUTLINE },
  objects: {
    tree: '22,38',
    smallTree: '46,14 12,82',
    fencePost: '281,11 261,32 241,54 222,75 203,96 226,113 249,130 273,148 297,165 320,182 344,200',
  },
  ball: '192,98',
};

/** Diagrams for an unplayable ball in the general area (Rule 19.2). */
export const UNPLAYABLE_DIAGRAMS = {
  'play-unplayable': {
    setting: { ...createRoughSetting({ bush: '220,140' }), ball: '210,140' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '116,160' },
  },
  'stroke-and-distance-unplayable': {
    setting: { ...BUSH, flight: '84,166 120,120 196,104' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,199', previousStroke: '192,158' },
  },
  'back-on-line-unplayable': {
    setting: BUSH,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '112,190', ballSpot: '100,104', dropOnLine: '294,106' },
  },
  'lateral-unplayable': {
    setting: BUSH,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '290,199', ballSpot: '90,84' },
  },
  'back-on-line-tree': {
    setting: TREE,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '112,190', belowBall: '100,104', dropOnLine: '294,106' },
  },
  'lateral-tree': {
    setting: TREE,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '290,199', belowBall: '90,84' },
  },
  'back-on-line-fence': {
    setting: FENCE,
    procedure: buildBackOnLine,
    options: { distanceBack: 70 },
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
    labels: { twoClubLengths: '110,196', ballSpot: '70,62', outOfBounds: '296,70' },
  },
  'back-on-line-general': {
    setting: BAD_LIE,
    procedure: buildBackOnLine,
    options: { distanceBack: 68 },
    labels: { oneClubLength: '112,190', ballSpot: '100,104', dropOnLine: '294,106' },
  },
  'lateral-general': {
    setting: BAD_LIE,
    procedure: buildDropAtBall,
    options: { clubLengths: 2 },
    labels: { twoClubLengths: '290,199', ballSpot: '90,84' },
  },
  'stroke-and-distance-tree': {
    setting: { ...TREE, flight: '84,166 120,120 196,104' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,199', previousStroke: '192,158' },
  },
  'stroke-and-distance-fence': {
    setting: { ...FENCE, flight: '84,166 120,116 192,98' },
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '192,199', previousStroke: '192,158', outOfBounds: '296,70' },
  },
};
