import { EXAMS } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import ResumeCard from '../../components/learn/ResumeCard';
import SimulationCard from '../../components/learn/SimulationCard';
import AttemptList from '../../components/quiz/AttemptList';
import AppText from '../../design-system/components/AppText';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';

/** The formats of the exam simulation, and its latest results. */
export default function SimulationScreen() {
  const { t } = useTranslation('learn');
  return (
    <Screen>
      <ScreenHeader title={t('practice.simulation')} />
      <ScreenBody>
        <ResumeCard />
        <AppText color="textMuted">{t('simulation.introduction')}</AppText>
        {EXAMS.filter(({ kind }) => kind === 'simulation').map((exam, index) => (
          <SimulationCard key={exam.id} exam={exam} isDefault={index === 0} />
        ))}
        <AttemptList kind="simulation" />
      </ScreenBody>
    </Screen>
  );
}
