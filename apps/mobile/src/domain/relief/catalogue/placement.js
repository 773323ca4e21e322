import { buildDropAtEstimatedSpot } from '../procedures/dropping';
import {
  buildDropOutcomes,
  buildNearestStableSpot,
  buildPlaceAfterSecondDrop,
  buildPlayAsItLies,
  buildReplacement,
  buildSimilarLie,
} from '../procedures/placing';
import { OPEN_HOLE, WIDE_FAIRWAY } from './commonSettings';

/** Diagrams for playing, placing and replacing a ball, and for the outcome of a drop (Rule 14). */
export const PLACEMENT_DIAGRAMS = {
  'play-general': {
    setting: { ...OPEN_HOLE, ball: '150,156' },
    procedure: buildPlayAsItLies,
    labels: { playAsItLies: '240,166' },
  },
  'replace-general': {
    setting: { ...OPEN_HOLE, ball: '146,130' },
    procedure: buildReplacement,
    options: { movedTo: '228,138' },
    labels: { originalSpot: '146,176' },
  },
  'drop-in-relief-area': {
    setting: { ...OPEN_HOLE, ball: '176,122' },
    procedure: buildDropOutcomes,
    options: { drops: ['172,150 132,154', '214,146 284,152'] },
    labels: {
      inPlay: '62,198',
      dropAgain: '296,198',
      landsHere: '292,62 214,146',
      reliefArea: '66,58 112,112',
    },
  },
  'place-after-second-drop': {
    setting: { ...OPEN_HOLE, ball: '176,122' },
    procedure: buildPlaceAfterSecondDrop,
    options: { secondDrop: '196,160 286,160' },
    labels: { placeHere: '62,198', secondDrop: '296,198', reliefArea: '66,58 112,112' },
  },
  'nearest-stable-spot': {
    setting: {
      ...OPEN_HOLE,
      surfaces: { fairway: WIDE_FAIRWAY, slope: '100,76 250,72 290,116 250,166 120,168 70,124' },
      objects: { ...OPEN_HOLE.objects, downhillMark: '112,112 142,96 216,96 246,120 216,140' },
      ball: '172,116',
    },
    procedure: buildNearestStableSpot,
    labels: { nearestPoint: '250,194', slope: '294,68 256,98' },
  },
  'estimated-spot-general': {
    setting: { ...OPEN_HOLE, ball: '172,126' },
    procedure: buildDropAtEstimatedSpot,
    labels: { oneClubLength: '250,190', estimatedSpot: '266,98' },
  },
  'similar-lie-general': {
    setting: {
      ...OPEN_HOLE,
      surfaces: { fairway: WIDE_FAIRWAY, dugSoil: '165,90 183,90 190,118 186,140 164,140 157,118' },
      ball: '173,124',
    },
    procedure: buildSimilarLie,
    labels: { oneClubLength: '250,190', originalSpot: '272,98', placeHere: '72,176' },
  },
};
