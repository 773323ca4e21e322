import { coursePalette as palette } from '../../design-system/coursePalette';
import { TEE_MARKER_RADIUS } from '../../domain/relief/dimensions';
import { createRange } from '../../domain/relief/geometry/curves';
import { movePoint } from '../../domain/relief/geometry/points';
import { formatEllipse } from './pathData';

const SHADOW = { fill: palette.ink, fillOpacity: 0.16 };
const TOWEL_OUTLINE = 'M-27-12L21-19 27 12-21 19Z';
const SNAKE_BODY = 'M-22 4C-16 12-10 8-8 1S0-8 3 0 13 8 16-2';

function formatCircles(circles) {
  return circles.map(([x, y, radius]) => formatEllipse(x, y, radius)).join('');
}

function formatRing(circleCount, ringRadius, circleRadius) {
  return createRange(circleCount)
    .map((index) => movePoint({ x: 0, y: 0 }, (2 * Math.PI * index) / circleCount, ringRadius))
    .map(({ x, y }) => formatEllipse(Math.round(x), Math.round(y), circleRadius))
    .join('');
}

function createTree(radius) {
  return {
    shadow: { d: formatEllipse(radius / 6, radius / 5, radius), ...SHADOW },
    crown: { d: formatEllipse(0, 0, radius), fill: palette.treeDark },
    top: { d: formatEllipse(-radius / 5, -radius / 5, radius * 0.62), fill: palette.treeLight },
  };
}

function createStake(fill) {
  return {
    shadow: { d: formatEllipse(2, 0.5, 4.5, 1.8), ...SHADOW },
    post: { d: 'M-2.2 0V-10Q0-12.5 2.2-10V0Z', fill, stroke: palette.white, strokeWidth: 0.8 },
  };
}

function createFlag(fill) {
  return {
    hole: { d: formatEllipse(0, 0, 5, 3.4), fill: palette.ink },
    cloth: { d: 'M0-28L18-21.5 0-15Z', fill },
    pole: { d: 'M0-0.5V-28', stroke: palette.white, strokeWidth: 2.2 },
  };
}

/** Sprite layers for each kind of object on the course. */
export const OBJECT_SPRITES = {
  flag: createFlag(palette.red),
  otherFlag: createFlag(palette.blue),
  smallTree: createTree(14),
  tree: createTree(19),
  largeTree: {
    shadow: { d: formatEllipse(6, 8, 38), ...SHADOW },
    crown: { d: formatRing(8, 24, 14) + formatEllipse(0, 0, 24), fill: palette.treeDark },
    top: { d: formatRing(6, 14, 10) + formatEllipse(0, 0, 14), fill: palette.treeLight },
    highlight: { d: formatEllipse(-5, -7, 8), fill: palette.treeHighlight },
  },
  redStake: createStake(palette.red),
  yellowStake: createStake(palette.yellow),
  whiteStake: createStake(palette.white),
  fencePost: { top: { d: formatEllipse(0, 0, 3), fill: palette.white, stroke: palette.steel } },
  closeUpStake: {
    shadow: { d: 'M-4-4H10V10H-4Z', ...SHADOW },
    top: { d: 'M-7-7H7V7H-7Z', fill: palette.white, stroke: palette.steel },
  },
  teeMarker: {
    base: { d: formatEllipse(0, 0, TEE_MARKER_RADIUS), fill: palette.blue, stroke: palette.navy },
    highlight: { d: formatEllipse(-1.6, -1.6, 1.8), fill: palette.shallowWater },
  },
  building: {
    shadow: { d: 'M-24-11H32V21H-24Z', ...SHADOW },
    farRoof: { d: 'M-28-16H28V0H-28Z', fill: palette.wood, stroke: palette.soilDark },
    nearRoof: { d: 'M-28 0H28V16H-28Z', fill: palette.soilLight, stroke: palette.soilDark },
    chimney: { d: 'M13-11H21V-4H13Z', fill: palette.steel, stroke: palette.soilDark },
  },
  bush: {
    shadow: { d: formatEllipse(3, 5, 30, 19), ...SHADOW },
    leaves: {
      d: formatCircles([
        [-17, 2, 13],
        [-4, -9, 15],
        [15, -4, 14],
        [4, 8, 14],
      ]),
      fill: palette.treeDark,
    },
    tops: {
      d: formatCircles([
        [-19, -1, 7],
        [-6, -13, 8],
        [14, -8, 7],
      ]),
      fill: palette.treeLight,
    },
  },
  tallGrass: {
    blades: { d: 'M-3 6Q-4-1-9-4M0 6V-8M3 6Q4-1 9-5', stroke: palette.treeDark, strokeWidth: 2.2 },
  },
  reeds: {
    stems: { d: 'M-3 7L-6-4M0 7V-7M3 7L6-3', stroke: palette.treeLight, strokeWidth: 1.5 },
    heads: { d: 'M-6-4L-7-8M0-7V-11M6-3L7-7', stroke: palette.soil, strokeWidth: 3 },
  },
  flowers: {
    petals: {
      d: formatRing(4, 3, 2.5),
      fill: palette.coral,
    },
    center: { d: formatEllipse(0, 0, 1.8), fill: palette.yellow },
  },
  bareGround: {
    patch: { d: 'M-20 0C-20-12-6-16 6-14S22-6 20 3 6 14-4 13-20 9-20 0Z', fill: palette.soilLight },
  },
  soil: {
    clods: {
      d: formatCircles([
        [-5, 1, 4],
        [3, -3, 3],
        [6, 4, 2],
      ]),
      fill: palette.soil,
    },
  },
  burrow: {
    rim: { d: formatEllipse(0, 0, 13, 11), fill: palette.soil },
    opening: { d: formatEllipse(0, 1, 9, 7), fill: palette.soilDark },
  },
  pitchMark: {
    rim: { d: formatEllipse(0, -2, 11, 10), fill: palette.soilLight },
    hollow: { d: formatEllipse(0, -0.5, 7.5), fill: palette.soilDark },
  },
  ripple: {
    wave: { d: 'M-8 0Q-4-3 0 0T8 0', stroke: palette.white, strokeWidth: 1.4, strokeOpacity: 0.8 },
  },
  downhillMark: {
    chevrons: { d: 'M-6-6L0-1 6-6M-6 1L0 6 6 1', stroke: palette.treeDark, strokeWidth: 2 },
  },
  removedObject: {
    outline: {
      d: TOWEL_OUTLINE,
      stroke: palette.blueShade,
      strokeWidth: 1.6,
      strokeDasharray: [4, 4],
    },
  },
  towel: {
    cloth: {
      d: TOWEL_OUTLINE,
      fill: palette.blue,
      stroke: palette.blue,
      strokeWidth: 3,
    },
    stripes: { d: 'M-20-13L-14 18M14-18L20 13', stroke: palette.white, strokeWidth: 2.5 },
  },
  snake: {
    tongue: { d: 'M18-8L20-14', stroke: palette.red, strokeWidth: 1.4 },
    body: { d: SNAKE_BODY, stroke: palette.soilDark, strokeWidth: 5.5 },
    pattern: { d: SNAKE_BODY, stroke: palette.yellow, strokeWidth: 2, strokeDasharray: [0.5, 5] },
    head: { d: formatEllipse(17, -5, 4.2, 5), fill: palette.soilDark },
  },
};
