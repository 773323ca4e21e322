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
    setting: { ...OPEN_HOLE, ball: '176,104' },
    procedure: buildDropOutcomes,
    options: { drops: ['166,128 128,150', '218,132 282,156'] },
    labels: { inPlay: '66,194', dropAgain: '290,194', reliefArea: '66,62 116,108' },
  },
  'place-after-second-drop': {
    setting: { ...OPEN_HOLE, ball: '176,104' },
    procedure: buildPlaceAfterSecondDrop,
    options: { secondDrop: '200,150 286,160' },
    labels: { placeHere: '76,198', secondDrop: '290,196', reliefArea: '66,62 116,108' },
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
      surfaces: { fairway: WIDE_FAIRWAY, dugSoil: '164,92 184,92 192,120 187,142 163,142 155,120' },
      ball: '173,124',
    },
    procedure: buildSimilarLie,
    labels: { oneClubLength: '250,190', originalSpot: '272,98', placeHere: '72,176' },
  },
};
