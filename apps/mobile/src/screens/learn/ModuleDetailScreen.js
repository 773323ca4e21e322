import { useNavigation, useRoute } from '@react-navigation/native';
import { getExam, getModuleExamId } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Picture from '../../components/common/Picture';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import Tag from '../../design-system/components/Tag';
import { getModuleProgress } from '../../domain/courseProgress';
import { getExamActivity } from '../../domain/quiz/run';
import { useContent } from '../../hooks/useContent';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenLesson } from '../../hooks/useOpenLesson';
import { useStartRun } from '../../hooks/useStartRun';
import { selectCourseProgress } from '../../store/progress/progressSelectors';

/** A module's lessons and its exam, which opens once they are done. */
export default function ModuleDetailScreen() {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const startRun = useStartRun();
  const { formatPercent } = useFormatters();
  const { moduleIndex } = useRoute().params;
  const { modules, lessonsById } = useContent();
  const courseModule = modules[moduleIndex - 1];
  const exam = getExam(getModuleExamId(moduleIndex));
  const progress = useSelector(selectCourseProgress);
  const { nextLessonId, isExamOpen, isComplete } = getModuleProgress(courseModule, progress);
  const startExam = () => startRun(getExamActivity(exam.id));

  function renderLesson(lessonId, index) {
    const lesson = lessonsById.get(lessonId);
    const isDone = lessonId in progress.completedLessons;
    return (
      <ListRow
        key={lessonId}
        leading={isDone ? <Tag icon="checkmark" /> : <Tag label={index + 1} tone="neutral" />}
        title={lesson.title}
        subtitle={
          isDone ? t('lesson.completed') : t('lesson.duration', { minutes: lesson.durationMinutes })
        }
        onPress={() => openLesson(lesson)}
      />
    );
  }

  function getMainAction() {
    if (isComplete) {
      return {
        icon: 'ribbon',
        label: t('quiz:results.viewCertificate'),
        onPress: () => navigation.navigate('Certificate', { examId: exam.id }),
      };
    }
    if (isExamOpen) return { label: t('module.startExam'), onPress: startExam };
    return {
      label: t('module.startLesson'),
      onPress: () => openLesson(lessonsById.get(nextLessonId)),
    };
  }

  return (
    <Screen>
      <ScreenHeader title={t('module.title', { moduleIndex })} />
      <ScreenBody hasFooter>
        <Picture id={courseModule.image} aspectRatio={2.55} isRounded />
        <AppText variant="display" role="heading">
          {courseModule.title}
        </AppText>
        <AppText color="textMuted">{courseModule.summary}</AppText>
        <ListGroup>
          {courseModule.lessonIds.map(renderLesson)}
          <ListRow
            leading={
              isExamOpen ? (
                <Tag icon="ribbon" tone="warning" />
              ) : (
                <Tag icon="lock-closed" tone="neutral" />
              )
            }
            title={t('module.exam')}
            subtitle={
              isExamOpen
                ? t('module.examTerms', {
                    total: exam.questionCount,
                    passMark: formatPercent(exam.passMark / 100),
                  })
                : t('module.examClosed')
            }
            onPress={isExamOpen ? startExam : undefined}
          />
        </ListGroup>
      </ScreenBody>
      <ScreenFooter>
        <Button {...getMainAction()} />
      </ScreenFooter>
    </Screen>
  );
}
