import PropTypes from 'prop-types';
import { Path, Rect } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Cloud from './Cloud';
import Placement from './Placement';

const HILL_VARIANTS = {
  rolling: {
    far: 'M0 52Q60 38 130 50T250 40T320 38V110H0Z',
    middle: 'M0 60C40 42 84 42 134 56S250 72 320 50V110H0Z',
    near: 'M0 80C60 62 110 66 170 73S280 80 320 72V170H0Z',
    clouds: [
      { x: 60, y: 30, scale: 0.5 },
      { x: 274, y: 29, scale: 0.75 },
    ],
    groves: [
      { x: 34, y: 58 },
      { x: 292, y: 66, scale: 0.8, isMirrored: true },
    ],
  },
  valley: {
    far: 'M0 42Q50 34 110 48T220 48T320 46V110H0Z',
    middle: 'M0 48C60 46 90 66 160 65S260 42 320 50V110H0Z',
    near: 'M0 70C60 70 100 80 170 76S270 66 320 76V170H0Z',
    clouds: [
      { x: 46, y: 29, scale: 0.75 },
      { x: 296, y: 26, scale: 0.5 },
    ],
    groves: [
      { x: 22, y: 58, scale: 0.8 },
      { x: 284, y: 58 },
    ],
  },
  ridge: {
    far: 'M0 48Q50 30 120 46T320 44V110H0Z',
    middle: 'M0 62C70 70 120 60 180 52S280 44 320 58V110H0Z',
    near: 'M0 76C70 84 130 72 200 68S290 70 320 78V170H0Z',
    clouds: [
      { x: 30, y: 28, scale: 0.55 },
      { x: 286, y: 33, scale: 0.8 },
    ],
    groves: [
      { x: 44, y: 71, isMirrored: true },
      { x: 270, y: 57, scale: 0.7 },
    ],
  },
};

/** The sky, three layers of hills and mown ground. The ground covers everything below y 80. */
export default function Backdrop({
  hills = 'rolling',
  groundColor = palette.fairway,
  skyColor = palette.sky,
  cloudColor = palette.white,
}) {
  const { far, middle, near, clouds, groves } = HILL_VARIANTS[hills];

  return (
    <>
      <Rect width={320} height={110} fill={skyColor} />
      {clouds.map((cloud) => (
        <Cloud key={cloud.x} color={cloudColor} {...cloud} />
      ))}
      <Path d={far} fill={palette.distantHill} />
      <Path d={middle} fill={palette.rough} />
      {groves.map((grove) => (
        <Placement key={grove.x} {...grove}>
          <Path d="M-16 0a6 6 0 1 1 7 0ZM7 0a7 7 0 1 1 9 0Z" fill={palette.distantTree} />
          <Path d="M-5 1C-12 -4 -7 -22 0 -22S12 -4 5 1Z" fill={palette.treeLight} />
        </Placement>
      ))}
      <Path d={near} fill={groundColor} />
      <Path
        d="M0 94Q150 78 320 88V97Q150 87 0 105ZM0 120Q150 100 320 110V125Q150 115 0 138ZM0 160Q150 135 320 144V170Q150 158 70 170H0Z"
        fill={palette.white}
        fillOpacity={0.09}
      />
    </>
  );
}

Backdrop.propTypes = {
  hills: PropTypes.oneOf(Object.keys(HILL_VARIANTS)),
  groundColor: PropTypes.string,
  skyColor: PropTypes.string,
  cloudColor: PropTypes.string,
};
