import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../tokens';

/** Wraps chips over several lines. Their touch targets already separate the lines. */
export default function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

ChipGroup.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
