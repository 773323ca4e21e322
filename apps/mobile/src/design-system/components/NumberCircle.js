import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { layoutStyles } from '../layoutStyles';
import { radii, spacing } from '../tokens';
import AppText from './AppText';

/** An option number, choice letter or rank in a circle. The colours are values, not roles. */
export default function NumberCircle({ value, color, backgroundColor }) {
  return (
    <View style={[styles.circle, layoutStyles.centered, { backgroundColor }]}>
      <AppText variant="subheading" style={{ color }}>
        {value}
      </AppText>
    </View>
  );
}

NumberCircle.propTypes = {
  value: PropTypes.node.isRequired,
  color: PropTypes.string.isRequired,
  backgroundColor: PropTypes.string,
};

const styles = StyleSheet.create({
  circle: { minWidth: 30, minHeight: 30, paddingHorizontal: spacing.xs, borderRadius: radii.pill },
});
