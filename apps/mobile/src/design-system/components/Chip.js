import PropTypes from 'prop-types';
import { createStyleHook } from '../createStyleHook';
import { layoutStyles } from '../layoutStyles';
import { radii, spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A compact button. Its touch target is taller than the visible fill. */
export default function Chip({ label, icon, onPress, accessibilityLabel = label }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <Row gap="sm" style={styles.fill}>
        {icon && <Icon name={icon} size={16} color="primary" />}
        <AppText variant="captionStrong" color="primary" style={layoutStyles.shrink}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  onPress: PropTypes.func.isRequired,
  accessibilityLabel: PropTypes.string,
};

const useStyles = createStyleHook(({ colors, outline }) => ({
  target: {
    justifyContent: 'center',
    minWidth: touchTarget.regular,
    maxWidth: '100%',
    minHeight: touchTarget.regular,
    paddingVertical: spacing.xs,
  },
  fill: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.primaryContainer,
    ...outline,
  },
}));
