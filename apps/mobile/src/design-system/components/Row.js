import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacingPropType, stylePropType } from '../propTypes';
import { spacing } from '../tokens';

/** Lays out its children horizontally, separated by a spacing token. */
export default function Row({
  gap = 'md',
  align = 'center',
  justify = 'flex-start',
  wraps = false,
  style,
  ...viewProps
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        wraps && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

Row.propTypes = {
  gap: spacingPropType,
  align: PropTypes.string,
  justify: PropTypes.string,
  wraps: PropTypes.bool,
  style: stylePropType,
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
