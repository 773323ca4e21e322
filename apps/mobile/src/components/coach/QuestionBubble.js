import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Banner from '../../design-system/components/Banner';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import { useCoachActions } from '../../hooks/useCoachActions';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { selectIsCoachBusy } from '../../store/coach/coachSlice';
import { selectIsOnline } from '../../store/deviceSlice';
import { messagePropType } from '../propTypes';

/** The user's question, followed by a spinner while it is pending or by Retry if it failed. */
function QuestionBubble({ message }) {
  const { t } = useTranslation('coach');
  const { photos } = useServices();
  const { colors } = useTheme();
  const { retryMessage } = useCoachActions();
  const canRetry = useSelector(
    (state) => message.status === 'failed' && selectIsOnline(state) && !selectIsCoachBusy(state),
  );
  return (
    <Column gap="sm">
      <Card
        variant="hero"
        isPadded={false}
        style={[styles.bubble, message.photoFileName && styles.withPhoto]}
      >
        {message.photoFileName && (
          <Image
            accessible
            aria-label={t('photo.attached')}
            source={{ uri: photos.getUri(message.photoFileName) }}
            style={styles.photo}
          />
        )}
        {message.text !== '' && (
          <AppText color="onHero" selectable style={styles.text}>
            {message.text}
          </AppText>
        )}
      </Card>
      {message.status === 'pending' && (
        <Card style={styles.pending}>
          <Row>
            <ActivityIndicator color={colors.primary} />
            <AppText color="textMuted" style={layoutStyles.shrink}>
              {t('pending')}
            </AppText>
          </Row>
        </Card>
      )}
      {message.status === 'failed' && (
        <Banner
          tone="error"
          icon="alert-circle"
          message={getErrorMessage(t, message.errorCode)}
          action={
            canRetry
              ? { label: t('common:actions.retry'), onPress: () => retryMessage(message.id) }
              : undefined
          }
        />
      )}
    </Column>
  );
}

QuestionBubble.propTypes = { message: messagePropType.isRequired };

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-end', maxWidth: '82%', borderBottomRightRadius: spacing.xs },
  withPhoto: { width: '72%' },
  photo: { width: '100%', aspectRatio: 3 / 2 },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  pending: { alignSelf: 'flex-start', maxWidth: '90%', borderBottomLeftRadius: spacing.xs },
});

export default memo(QuestionBubble);
