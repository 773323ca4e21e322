import { useNavigation } from '@react-navigation/native';
import { getExam, getModuleExamId } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import Icon from '../../design-system/components/Icon';
import ProgressBar from '../../design-system/components/ProgressBar';
import Row from '../../design-system/components/Row';
import { layoutStyles } from '../../design-system/layoutStyles';
import { spacing } from '../../design-system/tokens';
import { getModuleProgress } from '../../domain/courseProgress';
import { useIsLocked, useRequireAccess } from '../../hooks/useAccess';
import { useFormatters } from '../../hooks/useFormatters';
import { selectCourseProgress } from '../../store/progress/progressSelectors';
import Thumbnail from '../common/Thumbnail';
import { modulePropType } from '../propTypes';

/** A module with its progress. It opens the module, or the paywall if it is locked. */
export default function ModuleCard({ courseModule }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const requireAccess = useRequireAccess();
  const { formatPercent } = useFormatters();
  const { index: moduleIndex, title } = courseModule;
  const activity = { kind: 'lesson', moduleIndex };
  const isLocked = useIsLocked(activity);
  const { completedCount, lessonCount, isExamOpen, isComplete, bestResult } = getModuleProgress(
    courseModule,
    useSelector(selectCourseProgress),
  );

  function getStatusText() {
    if (isComplete) {
      const { questionCount } = getExam(getModuleExamId(moduleIndex));
      return t('module.complete', { percent: formatPercent(bestResult.score / questionCount) });
    }
    if (isExamOpen) return t('module.examReady');
    if (completedCount === 0) return t('lessonCount', { count: lessonCount });
    return t('lessonProgress', { completed: completedCount, total: lessonCount });
  }

  function renderStatusIcon() {
    if (isLocked) return <Icon name="lock-closed" size={20} color="textMuted" />;
    if (isComplete) return <Icon name="checkmark-circle" size={26} color="primary" />;
    return <Icon name="chevron-forward" size={20} color="textMuted" />;
  }

  async function openModule() {
    if (await requireAccess(activity)) navigation.navigate('ModuleDetail', { moduleIndex });
  }

  const label = [
    t('quiz:titles.module', { moduleIndex, title }),
    getStatusText(),
    ...(isLocked ? [t('locked')] : []),
  ].join(', ');
  return (
    <Card isPadded={false} aria-label={label} onPress={openModule}>
      <Row style={styles.row}>
        <Thumbnail id={courseModule.image} size={64} />
        <Column gap="sm" style={layoutStyles.fill}>
          <View>
            <AppText variant="subheading">{`${moduleIndex} · ${title}`}</AppText>
            <AppText variant="caption" color="textMuted">
              {getStatusText()}
            </AppText>
          </View>
          <ProgressBar fraction={completedCount / lessonCount} label={t('common:progress')} />
        </Column>
        <View style={[styles.status, layoutStyles.centered]}>{renderStatusIcon()}</View>
      </Row>
    </Card>
  );
}

ModuleCard.propTypes = { courseModule: modulePropType.isRequired };

const styles = StyleSheet.create({ row: { padding: spacing.md }, status: { width: 26 } });
