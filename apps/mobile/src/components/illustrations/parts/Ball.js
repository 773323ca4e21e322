import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { coursePalette as palette } from '../../../design-system/coursePalette';
import Placement from './Placement';
import Shadow from './Shadow';

const DRAWN_RADIUS = 10;
const MIN_DIMPLED_RADIUS = 8;
const DIMPLE_RINGS = [
  { count: 1, distance: 0, radius: 0.85 },
  { count: 6, distance: 3, radius: 0.8 },
  { count: 12, distance: 5.8, radius: 0.7 },
  { count: 18, distance: 8.2, radius: 0.5 },
];

/** Returns one path of `count` circles of `radius`, evenly spaced at `distance` from the origin. */
function buildDimpleRingPath({ count, distance, radius }) {
  return Array.from({ length: count }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.3)) / count;
    const left = (distance * Math.cos(angle) - radius).toFixed(2);
    const y = (distance * Math.sin(angle)).toFixed(2);
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${left} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }).join('');
}

const DIMPLES_PATH = DIMPLE_RINGS.map(buildDimpleRingPath).join('');

/** A golf ball centred on (`x`, `y`). Dimples are omitted where `radius` is too small for them. */
export default function Ball({ x, y, radius = 9, hasShadow = true }) {
  return (
    <Placement x={x} y={y} scale={radius / DRAWN_RADIUS}>
      {hasShadow && <Shadow x={2.5} y={9.4} radius={10} />}
      <Circle r={DRAWN_RADIUS} fill={palette.ballShade} />
      <Path d="M-7.07 7.07A10 10 0 1 1 8.66 -5A10.5 10.5 0 0 1 -7.07 7.07Z" fill={palette.white} />
      {radius >= MIN_DIMPLED_RADIUS && (
        <Path d={DIMPLES_PATH} fill={palette.steel} fillOpacity={0.22} />
      )}
    </Placement>
  );
}

Ball.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  radius: PropTypes.number,
  hasShadow: PropTypes.bool,
};
