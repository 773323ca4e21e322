import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import HeroCard from '../../design-system/components/HeroCard';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import ProgressRing from '../../design-system/components/ProgressRing';
import SectionTitle from '../../design-system/components/SectionTitle';
import Tag from '../../design-system/components/Tag';
import { useContent } from '../../hooks/useContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { selectReadiness } from '../../store/progress/progressSelectors';
import { THUMBNAIL_SIZE } from '../common/Thumbnail';

const PASSING_ACCURACY = 0.8;
const WEAK_ACCURACY = 0.5;

function getAccuracyTone(accuracy) {
  if (accuracy >= PASSING_ACCURACY) return 'primary';
  return accuracy >= WEAK_ACCURACY ? 'warning' : 'error';
}

/** Accuracy overall and by topic, weakest first. Each topic opens its lesson. */
export default function TopicAccuracy() {
  const { t } = useTranslation('learn');
  const openLesson = useOpenLesson();
  const { lessonsById } = useContent();
  const { formatPercent } = useFormatters();
  const readiness = useSelector(selectReadiness);
  const { accuracy, topics, weakestTopic, untestedTopicCount } = readiness;
  const formatScore = ({ correctCount, answerCount }) =>
    t('quiz:score', { score: correctCount, total: answerCount });

  function getRowProps(topic) {
    const lesson = lessonsById.get(topic.lessonId);
    return { title: lesson.title, subtitle: formatScore(topic), onPress: () => openLesson(lesson) };
  }

  return (
    <>
      <HeroCard
        overline={t('readiness.basis')}
        title={formatScore(readiness)}
        trailing={
          <ProgressRing
            fraction={accuracy}
            text={formatPercent(accuracy)}
            label={formatPercent(accuracy)}
          />
        }
      />
      {weakestTopic && (
        <Card variant="highlighted" isPadded={false}>
          <ListRow
            {...getRowProps(weakestTopic)}
            overline={t('readiness.weakestTopic')}
            leading={<Tag icon="school" />}
          />
        </Card>
      )}
      <SectionTitle title={t('readiness.byTopic')} />
      <ListGroup>
        {topics.map((topic) => (
          <ListRow
            key={topic.lessonId}
            {...getRowProps(topic)}
            leading={
              <Tag
                label={formatPercent(topic.accuracy)}
                tone={getAccuracyTone(topic.accuracy)}
                minWidth={THUMBNAIL_SIZE}
              />
            }
          />
        ))}
      </ListGroup>
      {untestedTopicCount > 0 && (
        <AppText variant="caption" color="textMuted">
          {t('readiness.untestedTopics', { count: untestedTopicCount })}
        </AppText>
      )}
    </>
  );
}
