import { coursePalette as palette } from '../../design-system/coursePalette';

/** Path props for each kind of surface. */
export const SURFACE_STYLES = {
  fairway: { fill: palette.fairway, stroke: palette.fairway, strokeWidth: 9, strokeOpacity: 0.35 },
  deepRough: { fill: palette.distantTree },
  slope: { fill: palette.treeLight, fillOpacity: 0.45 },
  teeBox: { fill: palette.fringe, stroke: palette.fairway, strokeWidth: 5 },
  teeingArea: { fill: palette.white, fillOpacity: 0.7, stroke: palette.white, strokeWidth: 1.5 },
  fringe: { fill: palette.fringe },
  green: { fill: palette.green, stroke: palette.fringe, strokeWidth: 4 },
  wrongGreen: { fill: palette.green, stroke: palette.rough, strokeWidth: 1.5 },
  bunker: { fill: palette.sand, stroke: palette.sandLip, strokeWidth: 3.5 },
  water: { fill: palette.water },
  deepWater: { fill: palette.deepWater },
  marsh: { fill: palette.distantHill },
  redPenaltyArea: { fill: 'none', stroke: palette.red, strokeWidth: 3 },
  yellowPenaltyArea: { fill: 'none', stroke: palette.yellow, strokeWidth: 3 },
  penaltyArea: { fill: 'none', stroke: palette.red, strokeWidth: 3 },
  outOfBounds: { fill: palette.outOfBounds },
  boundaryLine: { fill: palette.white, fillOpacity: 0.9 },
  fence: { fill: 'none', stroke: palette.white, strokeWidth: 3 },
  straightPath: { fill: palette.path },
  path: { fill: palette.path, stroke: palette.pathEdge, strokeWidth: 2 },
  sprinkler: { fill: palette.charcoal, stroke: palette.steel, strokeWidth: 3 },
  puddle: { fill: palette.puddle, stroke: palette.shallowWater, strokeWidth: 2 },
  groundUnderRepair: { fill: palette.wood, stroke: palette.white, strokeWidth: 3 },
  dugSoil: { fill: palette.soilLight, stroke: palette.soil, strokeWidth: 1.5 },
  noPlayZone: { fill: palette.treeLight, stroke: palette.white, strokeWidth: 2.5 },
  dangerZone: {
    fill: palette.orange,
    fillOpacity: 0.8,
    stroke: palette.soilDark,
    strokeWidth: 1.5,
    strokeDasharray: [4, 5],
  },
  droppingZone: { fill: 'none', stroke: palette.white, strokeWidth: 7 },
};

/** Path props of a second edge, by kind of surface. `penaltyArea` stands for red or yellow. */
export const EDGE_OVERLAY_STYLES = {
  penaltyArea: {
    ...SURFACE_STYLES.yellowPenaltyArea,
    strokeDasharray: [16, 16],
    strokeLinecap: 'butt',
  },
};

/** Colour of the mowing stripes, by kind of surface. */
export const STRIPE_COLORS = { fairway: palette.fairwayStripe, green: palette.greenStripe };
