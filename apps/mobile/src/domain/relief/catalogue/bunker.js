import { buildBackOnLine, buildDropAtBall, buildStrokeAndDistance } from '../procedures/dropping';
import { buildNearestRelief } from '../procedures/nearestRelief';
import { buildPlayAsItLies, buildReplacement } from '../procedures/placing';
import { OPEN_HOLE, WIDE_FAIRWAY } from './commonSettings';

const SMALL_BUNKER = '124,74 170,72 226,64 266,80 256,116 200,118 150,124 112,104';
const MEDIUM_BUNKER = '96,78 170,76 250,64 296,100 270,156 196,152 120,172 66,130';
const LARGE_BUNKER = '70,74 170,74 270,62 322,116 290,196 190,208 90,206 36,144';

function createBunkerSetting(surfaces, overrides) {
  return { ...OPEN_HOLE, surfaces: { fairway: WIDE_FAIRWAY, ...surfaces }, ...overrides };
}

/** Defines free relief inside a bunker from the surface `condition`, which holds the ball. */
function defineNearestRelief(condition, objects) {
  return {
    setting: createBunkerSetting(
      { bunker: LARGE_BUNKER, [condition]: '158,86 204,84 220,124 208,176 164,182 142,134' },
      { ball: '178,120', objects: { ...OPEN_HOLE.objects, ...objects } },
    ),
    procedure: buildNearestRelief,
    options: { condition, within: 'bunker' },
    labels: { oneClubLength: '84,186', nearestPoint: '66,60' },
    leftHandedLabels: { oneClubLength: '280,186', nearestPoint: '292,60' },
  };
}

/** Defines back-on-the-line relief outside a bunker from the surface `condition` inside it. */
function defineReliefBehindBunker(condition, objects) {
  return {
    setting: createBunkerSetting(
      { bunker: SMALL_BUNKER, [condition]: '140,80 220,72 250,86 236,108 156,114 128,100' },
      { ball: '183,92', objects: { ...OPEN_HOLE.objects, ...objects } },
    ),
    procedure: buildBackOnLine,
    options: { distanceBack: 75, excluded: 'bunker' },
    labels: { oneClubLength: '296,176', ballSpot: '66,120', dropOnLine: '80,168' },
  };
}

/** Diagrams for a ball in a bunker (Rules 12, 16.1c and 19.3). */
export const BUNKER_DIAGRAMS = {
  'play-bunker': {
    setting: createBunkerSetting({ bunker: MEDIUM_BUNKER }, { ball: '160,126' }),
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '160,190' },
  },
  'play-beside-bunker': {
    setting: createBunkerSetting({ bunker: MEDIUM_BUNKER }, { ball: '196,168' }),
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '280,194', bunker: '66,186 112,138' },
  },
  'stroke-and-distance-bunker': {
    setting: createBunkerSetting({ bunker: SMALL_BUNKER }, { flight: '104,166 140,116 206,94' }),
    procedure: buildStrokeAndDistance,
    labels: { oneClubLength: '212,199', previousStroke: '212,158' },
  },
  'back-on-line-in-bunker': {
    setting: createBunkerSetting({ bunker: LARGE_BUNKER }, { ball: '184,90' }),
    procedure: buildBackOnLine,
    options: { distanceBack: 60, within: 'bunker' },
    labels: { oneClubLength: '296,160', ballSpot: '270,96', dropOnLine: '80,150' },
  },
  'lateral-in-bunker': {
    setting: createBunkerSetting({ bunker: MEDIUM_BUNKER }, { ball: '166,114' }),
    procedure: buildDropAtBall,
    options: { clubLengths: 2, within: 'bunker' },
    labels: { twoClubLengths: '294,180', ballSpot: '294,54' },
  },
  'back-on-line-behind-bunker': {
    setting: createBunkerSetting({ bunker: SMALL_BUNKER }, { ball: '183,90' }),
    procedure: buildBackOnLine,
    options: { distanceBack: 77, excluded: 'bunker' },
    labels: { oneClubLength: '296,176', ballSpot: '294,108', dropOnLine: '80,168' },
  },
  'nearest-relief-flooded-bunker': defineNearestRelief('puddle', {
    ripple: '190,102 170,152 194,162',
  }),
  'nearest-relief-animal-in-bunker': defineNearestRelief('dangerZone', { snake: '180,152' }),
  'nearest-relief-no-play-zone-in-bunker': defineNearestRelief('noPlayZone', {
    flowers: '186,100 200,134 168,146 190,162',
  }),
  'back-on-line-behind-flooded-bunker': defineReliefBehindBunker('puddle'),
  'back-on-line-animal-in-bunker': defineReliefBehindBunker('dangerZone', { snake: '218,92' }),
  'back-on-line-no-play-zone-in-bunker': defineReliefBehindBunker('noPlayZone', {
    flowers: '146,96 164,88 208,84 230,88',
  }),
  'replace-bunker': {
    setting: createBunkerSetting({ bunker: MEDIUM_BUNKER }, { ball: '146,124' }),
    procedure: buildReplacement,
    options: { movedTo: '226,126' },
    labels: { originalSpot: '146,190' },
  },
};
