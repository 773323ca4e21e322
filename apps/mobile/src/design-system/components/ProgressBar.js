import PropTypes from 'prop-types';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyleHook } from '../createStyleHook';
import { ANIMATION_DURATION_MS, radii } from '../tokens';

/** A bar that is filled to `fraction`, from 0 to 1. */
export default function ProgressBar({ fraction, label }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    if (isMotionReduced) {
      scaleX.setValue(fraction);
    } else {
      Animated.timing(scaleX, {
        toValue: fraction,
        duration: ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start();
    }
  }, [scaleX, fraction, isMotionReduced]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, { transform: [{ scaleX }] }]} />
    </View>
  );
}

ProgressBar.propTypes = {
  fraction: PropTypes.number.isRequired,
  label: PropTypes.string.isRequired,
};

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 7, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.primary, transformOrigin: 'left' },
}));
