import { useNavigation } from '@react-navigation/native';
import { getIsoWeek, getWeekEndMs, WEEKLY_QUESTION_COUNT } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OfflineBanner from '../../components/common/OfflineBanner';
import DuelList from '../../components/groups/DuelList';
import UploadBanner from '../../components/groups/UploadBanner';
import HeroCard from '../../design-system/components/HeroCard';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import ProgressRing from '../../design-system/components/ProgressRing';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import Tag from '../../design-system/components/Tag';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useStartRun } from '../../hooks/useStartRun';
import { selectActiveRun, selectWeeklyAttempt } from '../../store/progress/progressSelectors';

/** This week's quiz, which also plays offline, and the user's duels. */
export default function WeeklyQuizScreen() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const startRun = useStartRun();
  const { formatWeekdayTime } = useFormatters();
  const week = getIsoWeek(useNow());
  const attempt = useSelector((state) => selectWeeklyAttempt(state, week));
  const isInProgress = useSelector((state) => selectActiveRun(state)?.week === week);
  const time = formatWeekdayTime(getWeekEndMs(week));

  return (
    <Screen>
      <ScreenHeader title={t('quiz:titles.weekly')} />
      <ScreenBody refreshControl={useRefreshControl()}>
        <OfflineBanner message={t('weekly.offline')} />
        {attempt ? (
          <HeroCard
            overline={t('weekly.nextQuiz', { time })}
            title={t('weekly.played')}
            trailing={
              <ProgressRing
                fraction={attempt.score / WEEKLY_QUESTION_COUNT}
                text={`${attempt.score}/${WEEKLY_QUESTION_COUNT}`}
                label={t('quiz:score', { score: attempt.score, total: WEEKLY_QUESTION_COUNT })}
              />
            }
            action={{
              label: t('weekly.reviewAnswers'),
              onPress: () => navigation.navigate('Quiz', { runId: attempt.id }),
            }}
          />
        ) : (
          <HeroCard
            overline={t('weekEnds', { time })}
            title={t('weekly.introduction')}
            action={{
              label: t(isInProgress ? 'common:actions.continue' : 'weekly.play'),
              onPress: () => startRun({ kind: 'weekly', week }),
            }}
          />
        )}
        <UploadBanner />
        <ListGroup>
          <ListRow
            leading={<Tag icon="podium" />}
            title={t('weekly.leaderboards')}
            onPress={() => navigation.navigate('Groups', undefined, { pop: true })}
          />
        </ListGroup>
        <DuelList week={week} />
      </ScreenBody>
    </Screen>
  );
}
