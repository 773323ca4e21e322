import { useIsFocused, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OfflineBanner from '../../components/common/OfflineBanner';
import QueryStatus from '../../components/common/QueryStatus';
import DuelScoreboard from '../../components/groups/DuelScoreboard';
import UploadBanner from '../../components/groups/UploadBanner';
import Button from '../../design-system/components/Button';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { describeDuel } from '../../domain/duels';
import { SECOND_MS } from '../../domain/time';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useStartRun } from '../../hooks/useStartRun';
import { useAcceptDuelMutation, useGetDuelQuery } from '../../store/api/duelsApi';
import { selectUserId } from '../../store/identitySlice';
import { selectWeeklyAttempt } from '../../store/progress/progressSelectors';

const POLLING_INTERVAL_MS = 10 * SECOND_MS;

/** One duel. Accepting it starts the weekly quiz if the user has not played yet. */
export default function DuelScreen() {
  const { t } = useTranslation('groups');
  const { duelId } = useRoute().params;
  const startRun = useStartRun();
  const userId = useSelector(selectUserId);
  const query = useGetDuelQuery(
    { duelId },
    { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0 },
  );
  const isDuelNotFound = ['DUEL_NOT_FOUND', 'INVALID_TOKEN'].includes(query.error?.code);
  const duel = isDuelNotFound ? undefined : query.currentData;
  const { status, ownScore } = duel ? describeDuel(duel, userId) : {};
  const hasLocalAttempt = useSelector((state) => Boolean(selectWeeklyAttempt(state, duel?.week)));
  const needsAttempt = ownScore === null && !hasLocalAttempt;
  const [acceptDuel] = useAcceptDuelMutation();

  const startQuiz = () => startRun({ kind: 'duel', week: duel.week });
  const [acceptChallenge, isAccepting] = useOnlineAction(async () => {
    await acceptDuel({ duelId }).unwrap();
    if (needsAttempt) await startQuiz();
  });

  return (
    <Screen>
      <ScreenHeader title={t('duel.title')} />
      <ScreenBody refreshControl={useRefreshControl()}>
        <OfflineBanner />
        <UploadBanner />
        <QueryStatus query={query} />
        {duel && <DuelScoreboard duel={duel} />}
      </ScreenBody>
      <ScreenFooter>
        {status === 'incoming' && (
          <Button label={t('duel.accept')} isLoading={isAccepting} onPress={acceptChallenge} />
        )}
        {status === 'yourTurn' && needsAttempt && (
          <Button label={t('weekly.play')} onPress={startQuiz} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
