import PropTypes from 'prop-types';
import { G } from 'react-native-svg';

/**
 * Moves the origin of `children` to (`x`, `y`), then mirrors, scales and rotates them about it.
 * `rotation` is in clockwise degrees. Parts forward their `placement` props to this component.
 */
export default function Placement({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  isMirrored = false,
  children,
}) {
  const scaleX = isMirrored ? -scale : scale;

  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})`}>
      {children}
    </G>
  );
}

Placement.propTypes = {
  x: PropTypes.number,
  y: PropTypes.number,
  scale: PropTypes.number,
  rotation: PropTypes.number,
  isMirrored: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
