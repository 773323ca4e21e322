import { useNavigation } from '@react-navigation/native';
import { getModuleExamId } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ProgressRing from '../../design-system/components/ProgressRing';
import { getNextStep } from '../../domain/courseProgress';
import { getExamActivity } from '../../domain/quiz/run';
import { useContent } from '../../hooks/useContent';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useStartRun } from '../../hooks/useStartRun';
import { selectCourseProgress } from '../../store/progress/progressSelectors';
import HeroCard from '../../design-system/components/HeroCard';

/** The overall progress, and the next lesson or exam. */
export default function ContinueCard() {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const startRun = useStartRun();
  const { modules, lessons, lessonsById } = useContent();
  const progress = useSelector(selectCourseProgress);
  const completed = lessons.filter(({ id }) => id in progress.completedLessons).length;
  const total = lessons.length;

  function describeStep(step) {
    if (!step) {
      return {
        overline: t('continue.courseComplete'),
        title: t('continue.readyForExam'),
        action: {
          label: t('continue.openSimulation'),
          onPress: () => navigation.navigate('Simulation'),
        },
      };
    }
    const lesson = lessonsById.get(step.lessonId);
    if (!lesson) {
      return {
        overline: t('continue.nextExam'),
        title: modules[step.moduleIndex - 1].title,
        action: {
          label: t('module.startExam'),
          onPress: () => startRun(getExamActivity(getModuleExamId(step.moduleIndex))),
        },
      };
    }
    return {
      overline: t('continue.nextLesson', { minutes: lesson.durationMinutes }),
      title: lesson.title,
      action: {
        label: t(completed === 0 ? 'continue.start' : 'common:actions.continue'),
        onPress: () => openLesson(lesson),
      },
    };
  }

  return (
    <HeroCard
      {...describeStep(getNextStep(modules, progress))}
      trailing={
        <ProgressRing
          fraction={completed / total}
          text={`${completed}/${total}`}
          label={t('lessonProgress', { completed, total })}
        />
      }
    />
  );
}
