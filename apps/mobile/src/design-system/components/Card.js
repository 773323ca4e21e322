import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook } from '../createStyleHook';
import { stylePropType } from '../propTypes';
import { radii, spacing } from '../tokens';
import Touchable from './Touchable';

/** A raised surface, which is a button when it has `onPress`. `hero` is the brand-green variant. */
export default function Card({
  variant = 'surface',
  isPadded = true,
  onPress,
  style,
  ...viewProps
}) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], isPadded && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

Card.propTypes = {
  variant: PropTypes.oneOf(['surface', 'highlighted', 'hero']),
  isPadded: PropTypes.bool,
  onPress: PropTypes.func,
  style: stylePropType,
};

const useStyles = createStyleHook(({ colors, border, shadow }) => ({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  surface: { backgroundColor: colors.surface, ...border, ...shadow },
  highlighted: {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
    borderWidth: border.borderWidth * 2,
  },
  hero: { backgroundColor: colors.hero },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
