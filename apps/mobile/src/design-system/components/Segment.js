import PropTypes from 'prop-types';
import { createStyleHook } from '../createStyleHook';
import { layoutStyles } from '../layoutStyles';
import { stylePropType } from '../propTypes';
import { radii, spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import Row from './Row';
import Touchable from './Touchable';

/** One choice of a SegmentedControl. */
export default function Segment({ label, leading, isSelected, style, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <Row gap="sm" justify="center" style={[styles.fill, isSelected && styles.selectedFill]}>
        {leading}
        <AppText
          variant="label"
          color={isSelected ? 'onSelected' : 'textMuted'}
          isCentered
          style={layoutStyles.shrink}
        >
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

Segment.propTypes = {
  label: PropTypes.string.isRequired,
  leading: PropTypes.node,
  isSelected: PropTypes.bool.isRequired,
  style: stylePropType,
};

const useStyles = createStyleHook(({ colors, shadow }) => ({
  target: { flexGrow: 1, minHeight: touchTarget.large, padding: spacing.xs },
  fill: { flexGrow: 1, paddingHorizontal: spacing.md, borderRadius: radii.chip },
  selectedFill: { backgroundColor: colors.selected, ...shadow },
}));
