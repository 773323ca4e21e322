import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook } from '../createStyleHook';
import { radii } from '../tokens';

/**
 * Draws item `index` of `itemCount` as a slice of one card, so that a virtualised list looks like a
 * single grouped surface.
 */
export default function ListItem({ index, itemCount, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        index === 0 ? styles.first : styles.following,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

ListItem.propTypes = {
  index: PropTypes.number.isRequired,
  itemCount: PropTypes.number.isRequired,
  children: PropTypes.node.isRequired,
};

const useStyles = createStyleHook(({ colors, border }) => ({
  item: { backgroundColor: colors.surface, overflow: 'hidden', ...border },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  following: { borderTopWidth: 0 },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
