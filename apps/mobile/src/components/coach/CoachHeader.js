import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Badge from '../../design-system/components/Badge';
import IconButton from '../../design-system/components/IconButton';
import Row from '../../design-system/components/Row';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { layoutStyles } from '../../design-system/layoutStyles';
import { getRemainingQuestionCount } from '../../domain/coachQuota';
import { useIsPremium } from '../../hooks/useAccess';
import { useDialogs } from '../../hooks/useDialogs';
import { useNow } from '../../hooks/useNow';
import { selectMessages } from '../../store/coach/coachSlice';
import { clearHistory } from '../../store/coach/coachThunks';

/** The Coach title, the quota counter and the action that clears the history. */
export default function CoachHeader() {
  const { t } = useTranslation('coach');
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const isPremium = useIsPremium();
  const nowMs = useNow();
  const hasFreeQuestion = useSelector(
    (state) => getRemainingQuestionCount(state.coach.quota, nowMs) > 0,
  );
  const hasHistory = useSelector((state) => selectMessages(state).length > 0);

  function getQuotaBadge() {
    if (isPremium) return { label: t('quota.unlimited') };
    return hasFreeQuestion
      ? { label: t('quota.available') }
      : { label: t('quota.used'), tone: 'warning' };
  }

  async function confirmClear() {
    const isConfirmed = await confirmAction({
      title: t('clear.title'),
      message: t('clear.message'),
      label: t('clear.confirm'),
      variant: 'destructive',
    });
    if (isConfirmed) dispatch(clearHistory());
  }

  return (
    <ScreenHeader
      exit="none"
      title={t('common:tabs.coach')}
      trailing={
        <Row gap="xs">
          {hasHistory && (
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('clear.label')}
              onPress={confirmClear}
            />
          )}
          <View style={layoutStyles.shrink}>
            <Badge {...getQuotaBadge()} />
          </View>
        </Row>
      }
    />
  );
}
