import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { pointType } from './propTypes';

/** Draws `layers`, the props of one path per name in paint order, with their origin at `position`. */
export default function Sprite({ layers, position, transform = '' }) {
  return (
    <G transform={`translate(${position.x} ${position.y}) ${transform}`.trim()}>
      {Object.keys(layers).map((name) => (
        <Path key={name} fill="none" {...layers[name]} />
      ))}
    </G>
  );
}

Sprite.propTypes = {
  layers: PropTypes.objectOf(PropTypes.shape({ d: PropTypes.string.isRequired })).isRequired,
  position: pointType.isRequired,
  transform: PropTypes.string,
};
