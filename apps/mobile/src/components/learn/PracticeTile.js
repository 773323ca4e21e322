import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import Row from '../../design-system/components/Row';
import { spacing } from '../../design-system/tokens';

/** A small card that starts one kind of practice. */
export default function PracticeTile({
  icon,
  title,
  subtitle,
  isLocked = false,
  isWide = false,
  onPress,
}) {
  const { t } = useTranslation('learn');
  const label = [title, subtitle, ...(isLocked ? [t('locked')] : [])].join(', ');
  return (
    <Card
      isPadded={false}
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wide]}
    >
      <Row justify="space-between" style={styles.icons}>
        <Icon name={icon} size={24} color="primary" />
        {isLocked && <Icon name="lock-closed" size={16} color="textMuted" />}
      </Row>
      <AppText variant="captionStrong">{title}</AppText>
      <AppText variant="small" color="textMuted">
        {subtitle}
      </AppText>
    </Card>
  );
}

PracticeTile.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string.isRequired,
  isLocked: PropTypes.bool,
  isWide: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '29%',
    maxWidth: '100%',
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  wide: { minWidth: '48%' },
  icons: { marginBottom: spacing.sm },
});
