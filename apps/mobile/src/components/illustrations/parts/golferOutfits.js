import { coursePalette as palette } from '../../../design-system/coursePalette';

/** The appearance of each golfer, keyed by shirt colour or role. */
export const GOLFER_OUTFITS = {
  blue: {
    skin: palette.skinTan,
    hair: palette.soilDark,
    cap: palette.blueShade,
    shirt: palette.blue,
    legwear: palette.cream,
  },
  coral: {
    skin: palette.skinBrown,
    hair: palette.ink,
    cap: palette.yellow,
    shirt: palette.coral,
    legwear: palette.navy,
    hasPonytail: true,
    hasSkirt: true,
  },
  yellow: {
    skin: palette.skinDark,
    hair: palette.ink,
    cap: palette.navy,
    shirt: palette.yellow,
    legwear: palette.navy,
  },
  plum: {
    skin: palette.skinLight,
    hair: palette.yellowShade,
    cap: palette.plum,
    shirt: palette.plum,
    legwear: palette.white,
    hasPonytail: true,
    hasSkirt: true,
  },
  red: {
    skin: palette.skinLight,
    hair: palette.steel,
    cap: palette.charcoal,
    shirt: palette.red,
    legwear: palette.charcoal,
  },
  white: {
    skin: palette.skinDark,
    hair: palette.ink,
    cap: palette.coral,
    shirt: palette.white,
    legwear: palette.teal,
    hasPonytail: true,
  },
  referee: {
    skin: palette.skinTan,
    hair: palette.soilDark,
    cap: palette.navy,
    shirt: palette.navy,
    legwear: palette.stormCloud,
    hasPonytail: true,
  },
  caddie: {
    skin: palette.skinBrown,
    hair: palette.ink,
    cap: palette.clubGreen,
    shirt: palette.white,
    legwear: palette.white,
  },
};
