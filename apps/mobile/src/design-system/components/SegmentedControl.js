import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createStyleHook } from '../createStyleHook';
import { radii, spacing } from '../tokens';
import Icon from './Icon';
import Segment from './Segment';

/**
 * A single choice among `segments`. Two share the width or, with `isScrollable`, keep
 * their own widths and scroll the selected one into view.
 */
export default function SegmentedControl({
  label,
  segments,
  value,
  onChange,
  isScrollable = false,
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const offsetsByValue = useRef({});

  const scrollToSelection = useCallback(() => {
    const x = Math.max(0, (offsetsByValue.current[value] ?? 0) - spacing.xxxl * 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [value, isMotionReduced]);
  useEffect(scrollToSelection, [scrollToSelection]);

  const items = segments.map((segment) => (
    <Segment
      key={segment.value}
      label={segment.label}
      leading={segment.leading}
      isSelected={segment.value === value}
      style={isScrollable ? undefined : styles.equalWidth}
      onLayout={({ nativeEvent }) => {
        offsetsByValue.current[segment.value] = nativeEvent.layout.x;
        if (segment.value === value) scrollToSelection();
      }}
      onPress={() => {
        haptics.trigger('selection');
        onChange(segment.value);
      }}
    />
  ));

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.scrollContent}
        >
          {items}
        </ScrollView>
      ) : (
        items
      )}
      {isScrollable && segments.length > 2 && (
        <View style={styles.overflowHint}>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </View>
      )}
    </View>
  );
}

SegmentedControl.propTypes = {
  label: PropTypes.string.isRequired,
  segments: PropTypes.arrayOf(
    PropTypes.shape({
      value: PropTypes.string.isRequired,
      label: PropTypes.string.isRequired,
      leading: PropTypes.node,
    }),
  ).isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
  isScrollable: PropTypes.bool,
};

const useStyles = createStyleHook(({ colors, outline }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radii.button,
    backgroundColor: colors.track,
    overflow: 'hidden',
    ...outline,
  },
  equalWidth: { minWidth: '45%', flexShrink: 1 },
  overflowHint: { justifyContent: 'center', paddingHorizontal: 2 },
  scrollContent: { flexGrow: 1 },
}));
