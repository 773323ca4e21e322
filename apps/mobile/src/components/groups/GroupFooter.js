import { useNavigation } from '@react-navigation/native';
import { getIsoWeek } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../design-system/components/Button';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import { useNow } from '../../hooks/useNow';
import { useStartRun } from '../../hooks/useStartRun';
import { selectIsOnline } from '../../store/deviceSlice';
import { selectWeeklyAttempt } from '../../store/progress/progressSelectors';

/** The next step for a group member: this week's quiz, and after it a duel. */
export default function GroupFooter() {
  const { t } = useTranslation('groups');
  const navigation = useNavigation();
  const startRun = useStartRun();
  const isOnline = useSelector(selectIsOnline);
  const week = getIsoWeek(useNow());
  const hasPlayed = useSelector((state) => Boolean(selectWeeklyAttempt(state, week)));
  return (
    <ScreenFooter>
      {hasPlayed ? (
        <Button
          label={t('duels.challenge')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('OpponentPicker')}
        />
      ) : (
        <Button label={t('weekly.play')} onPress={() => startRun({ kind: 'weekly', week })} />
      )}
    </ScreenFooter>
  );
}
