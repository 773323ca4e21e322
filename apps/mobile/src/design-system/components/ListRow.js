import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook } from '../createStyleHook';
import { spacing, touchTarget } from '../tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row with a title and optional parts. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  overline,
  title,
  subtitle,
  subtitleLineCount,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={20} color="textMuted" />,
  isHighlighted = false,
  ...accessibilityProps
}) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress && (() => onPress())}
      style={[styles.row, isHighlighted && styles.highlighted]}
      {...accessibilityProps}
    >
      {leading}
      <View style={styles.texts}>
        {overline ? (
          <AppText variant="small" color="primary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="subheading">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Container>
  );
}

ListRow.propTypes = {
  overline: PropTypes.string,
  title: PropTypes.node.isRequired,
  subtitle: PropTypes.node,
  subtitleLineCount: PropTypes.number,
  leading: PropTypes.node,
  trailing: PropTypes.node,
  onPress: PropTypes.func,
  isHighlighted: PropTypes.bool,
};

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.large,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '45%' },
}));
