import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';
import Shadow from './Shadow';

const DRAWN_RADIUS = 10;
const MIN_DIMPLED_RADIUS = 8;
const DIMPLE_CENTERS = [
  [5.5, -4],
  [3, -1],
  [6.6, -0.4],
  [0.4, 2],
  [4, 2.6],
  [-3, 4.6],
  [1, 5.6],
  [2, -4.6],
  [-0.8, -1.6],
  [-3.4, 1],
];
const DIMPLES_PATH = DIMPLE_CENTERS.map(
  ([x, y]) => `M${x - 0.8} ${y}a0.8 0.8 0 1 0 1.6 0a0.8 0.8 0 1 0 -1.6 0Z`,
).join('');

/** A golf ball centred on (`x`, `y`). Dimples are omitted where `radius` is too small for them. */
export default function Ball({ x, y, radius = 9, hasShadow = true }) {
  return (
    <Placement x={x} y={y} scale={radius / DRAWN_RADIUS}>
      {hasShadow && <Shadow x={2.5} y={9.4} radius={10} />}
      <Circle r={DRAWN_RADIUS} fill={palette.ballShade} />
      <Path d="M-7.07 7.07A10 10 0 1 1 8.66 -5A10.5 10.5 0 0 1 -7.07 7.07Z" fill={palette.white} />
      {radius >= MIN_DIMPLED_RADIUS && <Path d={DIMPLES_PATH} fill={palette.ballShade} />}
    </Placement>
  );
}

Ball.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  radius: PropTypes.number,
  hasShadow: PropTypes.bool,
};
