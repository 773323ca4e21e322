const STANDING = {
  hip: [0, -49],
  lean: 0,
  headTilt: 0,
  nearArm: [-6.5, -75, -10, -61, -9, -47],
  farArm: [6, -75, 9, -61, 11, -48],
  nearLeg: [-2.5, -49, -4, -26, -6, -5],
  farLeg: [2.5, -49, 5, -26, 5, -5],
};
const WIDE_STANCE = {
  ...STANDING,
  nearLeg: [-2.5, -49, -7, -26, -12, -5],
  farLeg: [2.5, -49, 8, -26, 10, -5],
};
const BENT_FORWARD = {
  hip: [-8, -47],
  lean: 36,
  headTilt: 0,
  nearLeg: [-9, -47, -2, -26, -6, -5],
  farLeg: [-7, -47, 3, -27, 0, -6],
};
const HAND_ON_HIP = [-6.5, -75, -17, -64, -8, -54];

/**
 * Joint positions of a golfer who faces right, with the origin on the ground between the feet.
 * An arm lists x and y of the shoulder, elbow and hand; a leg, of the hip, knee and ankle.
 * `lean`, `headTilt` and `heelLift` are in clockwise degrees. `club` holds the props of `Club`.
 */
export const GOLFER_POSES = {
  standing: STANDING,
  waiting: {
    ...STANDING,
    nearArm: HAND_ON_HIP,
    farArm: [6, -75, 11, -61, 21, -51],
    club: { shaft: [21, -54, 26, -3] },
  },
  pointing: { ...STANDING, nearArm: HAND_ON_HIP, farArm: [6, -75, 20, -74, 34, -79] },
  ruling: {
    ...STANDING,
    headTilt: 10,
    nearArm: [-6.5, -75, -14, -61, -5, -54],
    farArm: [6, -75, 17, -65, 27, -54],
  },
  shrugging: {
    ...STANDING,
    headTilt: -6,
    nearArm: [-6.5, -75, -13, -62, -25, -68],
    farArm: [6, -75, 13, -62, 26, -68],
  },
  shakingHands: {
    ...STANDING,
    lean: 4,
    nearArm: [-5, -75, -9, -61, -8, -47],
    farArm: [7, -75, 14, -62, 28, -59],
  },
  cheering: {
    ...STANDING,
    headTilt: -8,
    nearArm: HAND_ON_HIP,
    farArm: [6, -76, 16, -86, 18, -101],
  },
  shouting: {
    ...WIDE_STANCE,
    lean: 4,
    headTilt: -10,
    nearArm: [-5, -76, -16, -86, -19, -101],
    farArm: [7, -75, 19, -72, 14, -85],
  },
  ducking: {
    hip: [-8, -40],
    lean: 42,
    headTilt: 10,
    nearArm: [7, -60, 5, -76, 19, -80],
    farArm: [11, -59, 29, -62, 27, -77],
    nearLeg: [-9, -40, 3, -24, -7, -5],
    farLeg: [-7, -40, 10, -25, 3, -5],
  },
  phoning: {
    ...STANDING,
    headTilt: -4,
    nearArm: [-6.5, -75, -15, -68, -4, -84],
    farArm: [6, -75, 12, -62, 25, -66],
  },
  sighting: {
    ...STANDING,
    nearArm: [-2, -75, 12, -72, 13, -86],
    farArm: [6, -75, 19, -73, 18, -86],
  },
  walking: {
    ...STANDING,
    lean: 4,
    heelLift: 28,
    nearArm: [-3, -75, -9, -62, -9, -48],
    farArm: [6, -75, 11, -62, 21, -53],
    nearLeg: [-2, -49, -6, -27, -17, -9],
    farLeg: [2, -49, 10, -27, 13, -5],
  },
  searching: {
    ...BENT_FORWARD,
    nearLeg: [-9, -47, -8, -26, -15, -5],
    nearArm: [5, -68, -2, -55, 1, -40],
    farArm: [9, -67, 18, -56, 30, -48],
    club: { shaft: [28, -50, 54, -8] },
  },
  dropping: {
    hip: [-10, -48],
    lean: 62,
    headTilt: -18,
    nearArm: [13, -60, 15, -46, 17, -32],
    farArm: [9, -61, 3, -49, -3, -37],
    nearLeg: [-11, -48, -10, -26, -14, -5],
    farLeg: [-9, -48, -3, -26, -5, -5],
  },
  raking: {
    ...WIDE_STANCE,
    lean: 18,
    headTilt: 6,
    nearArm: [3, -75, -3, -62, 8, -56],
    farArm: [12, -72, 17, -58, 24, -45],
  },
  addressing: {
    ...BENT_FORWARD,
    nearArm: [6, -68, 8, -54, 14, -41],
    farArm: [9, -68, 12, -54, 16, -39],
    club: { shaft: [12, -44, 44, -3] },
  },
  putting: {
    ...WIDE_STANCE,
    lean: 14,
    headTilt: 24,
    nearArm: [0, -75, 1, -60, 10, -47],
    farArm: [12, -72, 15, -59, 11, -48],
    club: { shaft: [10, -52, 19, 2], type: 'putter' },
  },
  backswing: {
    ...WIDE_STANCE,
    lean: -2,
    headTilt: 20,
    farLeg: [2.5, -49, 5, -26, 11, -5],
    nearArm: [4, -74, -10, -76, -22, -86],
    farArm: [-6, -74, -20, -70, -22, -85],
    club: { shaft: [-24, -84, 10, -114], headRotation: -100 },
  },
  followThrough: {
    hip: [3, -49],
    lean: -7,
    headTilt: 2,
    heelLift: 58,
    nearArm: [0, -75, 15, -75, 15, -90],
    farArm: [3, -76, 20, -80, 15, -92],
    nearLeg: [1, -49, 0, -27, -15, -12],
    farLeg: [5, -49, 7, -26, 7, -5],
    club: { shaft: [18, -93, -34, -78], headRotation: 110 },
  },
  driving: {
    hip: [0, -30],
    lean: 2,
    headTilt: 0,
    nearArm: [-1, -56, 8, -45, 22, -47],
    farArm: [5, -56, 14, -48, 25, -51],
    nearLeg: [0, -29, 21, -27, 26, -5],
    farLeg: [2, -30, 24, -28, 31, -6],
  },
  seatedAddressing: {
    hip: [-6, -44],
    lean: 24,
    headTilt: 8,
    nearArm: [3, -68, 12, -56, 23, -46],
    farArm: [7, -68, 16, -56, 25, -45],
    nearLeg: [-6, -44, 11, -33, 9, -13],
    farLeg: [-4, -44, 14, -34, 13, -14],
    club: { shaft: [21, -49, 58, -3] },
  },
};
