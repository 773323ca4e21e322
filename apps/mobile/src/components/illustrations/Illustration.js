import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg from 'react-native-svg';
import { ILLUSTRATION_SCENES } from './illustrationScenes';

/**
 * Draws the decorative scene `id`, cropped from the centre to fill its parent.
 * Every scene keeps its subject within x 75–245 and y 20–150, the area that all crops show.
 */
function Illustration({ id, style }) {
  const Scene = ILLUSTRATION_SCENES[id];

  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 320 170"
      preserveAspectRatio="xMidYMid slice"
      style={style}
      aria-hidden
    >
      {Scene && <Scene />}
    </Svg>
  );
}

Illustration.propTypes = {
  id: PropTypes.oneOf(Object.keys(ILLUSTRATION_SCENES)).isRequired,
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
};

export default memo(Illustration);
