import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import Deferred from '../../design-system/components/Deferred';
import { coursePalette } from '../../design-system/coursePalette';
import { ILLUSTRATION_SCENES } from './illustrationScenes';

/**
 * Draws the decorative scene `id`, cropped from the centre to fill its parent.
 * Every scene keeps its subject within x 75–245 and y 20–150, the area that all crops show.
 */
function Illustration({ id }) {
  const Scene = ILLUSTRATION_SCENES[id];

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.placeholder]}>
      <Deferred>
        <Svg width="100%" height="100%" viewBox="0 0 320 170" preserveAspectRatio="xMidYMid slice">
          <Scene />
        </Svg>
      </Deferred>
    </View>
  );
}

Illustration.propTypes = { id: PropTypes.oneOf(Object.keys(ILLUSTRATION_SCENES)).isRequired };

const styles = StyleSheet.create({ placeholder: { backgroundColor: coursePalette.fairway } });

export default memo(Illustration);
