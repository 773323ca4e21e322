import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';

/** Returns the outline of a round-ended segment that tapers between two `{ x, y, radius }` joints. */
function buildSegmentPath(start, end) {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normalX = (start.y - end.y) / length;
  const normalY = (end.x - start.x) / length;
  const formatEdgePoint = ({ x, y, radius }, side) =>
    `${(x + normalX * radius * side).toFixed(2)} ${(y + normalY * radius * side).toFixed(2)}`;

  return [
    `M${formatEdgePoint(start, 1)}L${formatEdgePoint(end, 1)}`,
    `A${end.radius} ${end.radius} 0 0 0 ${formatEdgePoint(end, -1)}L${formatEdgePoint(start, -1)}`,
    `A${start.radius} ${start.radius} 0 0 0 ${formatEdgePoint(start, 1)}Z`,
  ].join('');
}

/** An arm or leg through the three x, y pairs in `joints`, with one of `radii` at each joint. */
export default function Limb({ joints, radii, color, sleeveColor }) {
  const [root, middle, tip] = radii.map((radius, index) => ({
    x: joints[index * 2],
    y: joints[index * 2 + 1],
    radius,
  }));
  const cuff = `${(root.x + middle.x) / 2} ${(root.y + middle.y) / 2}`;
  const sleeveRadius = root.radius + 0.8;

  return (
    <>
      <Path d={buildSegmentPath(root, middle) + buildSegmentPath(middle, tip)} fill={color} />
      {sleeveColor && (
        <>
          <Circle cx={root.x} cy={root.y} r={sleeveRadius} fill={sleeveColor} />
          <Path
            d={`M${root.x} ${root.y}L${cuff}`}
            stroke={sleeveColor}
            strokeWidth={sleeveRadius * 2}
          />
        </>
      )}
    </>
  );
}

Limb.propTypes = {
  joints: PropTypes.arrayOf(PropTypes.number).isRequired,
  radii: PropTypes.arrayOf(PropTypes.number).isRequired,
  color: PropTypes.string.isRequired,
  sleeveColor: PropTypes.string,
};
