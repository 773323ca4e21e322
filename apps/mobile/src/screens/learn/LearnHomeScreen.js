import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StorageBanner from '../../components/common/StorageBanner';
import StorageGate from '../../components/common/StorageGate';
import IncomingChallenges from '../../components/groups/IncomingChallenges';
import ContinueCard from '../../components/learn/ContinueCard';
import ModuleCard from '../../components/learn/ModuleCard';
import PracticeTile from '../../components/learn/PracticeTile';
import PracticeTiles from '../../components/learn/PracticeTiles';
import ResumeCard from '../../components/learn/ResumeCard';
import Chip from '../../design-system/components/Chip';
import Row from '../../design-system/components/Row';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import SectionTitle from '../../design-system/components/SectionTitle';
import { useContent } from '../../hooks/useContent';
import Column from '../../design-system/components/Column';

/** The course, the practice modes and links to the weekly quiz and groups. */
export default function LearnHomeScreen() {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const { modules } = useContent();
  return (
    <Screen>
      <ScreenHeader
        exit="none"
        title={t('common:tabs.learn')}
        trailing={
          <Chip
            icon="stats-chart"
            label={t('readiness.shortTitle')}
            onPress={() => navigation.navigate('Readiness')}
          />
        }
      />
      <StorageGate storageKey="progress">
        <ScreenBody>
          <StorageBanner />
          <ResumeCard />
          <IncomingChallenges />
          <ContinueCard />
          <Column gap="sm">
            <PracticeTiles />
            <Row gap="sm" align="stretch" wraps>
              <PracticeTile
                isWide
                icon="calendar"
                title={t('quiz:titles.weekly')}
                subtitle={t('weeklySubtitle')}
                onPress={() => navigation.navigate('WeeklyQuiz')}
              />
              <PracticeTile
                isWide
                icon="people"
                title={t('groups:title')}
                subtitle={t('groupsSubtitle')}
                onPress={() => navigation.navigate('Groups')}
              />
            </Row>
          </Column>
          <SectionTitle title={t('yourCourse')} />
          {modules.map((courseModule) => (
            <ModuleCard key={courseModule.index} courseModule={courseModule} />
          ))}
        </ScreenBody>
      </StorageGate>
    </Screen>
  );
}
