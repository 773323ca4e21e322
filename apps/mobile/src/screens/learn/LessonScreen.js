import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDispatch } from 'react-redux';
import LessonPage from '../../components/learn/LessonPage';
import { useServices } from '../../context/ServicesContext';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import DoubleTapGuard from '../../design-system/components/DoubleTapGuard';
import IconButton from '../../design-system/components/IconButton';
import ProgressBar from '../../design-system/components/ProgressBar';
import Row from '../../design-system/components/Row';
import Screen from '../../design-system/components/Screen';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { layoutStyles } from '../../design-system/layoutStyles';
import { useContent } from '../../hooks/useContent';
import { useGoBack } from '../../hooks/useGoBack';
import { usePager } from '../../hooks/usePager';
import { lessonCompleted } from '../../store/progress/progressSlice';

/** A lesson as swipeable pages. Reaching the last page completes it. */
export default function LessonScreen() {
  const { t } = useTranslation('learn');
  const dispatch = useDispatch();
  const goBack = useGoBack();
  const { clock } = useServices();
  const { lessonId } = useRoute().params;
  const { title, pages } = useContent().lessonsById.get(lessonId);
  const { pageIndex, pageWidth, openPage, scrollViewProps } = usePager();
  const isLastPage = pageIndex === pages.length - 1;

  useEffect(() => {
    if (isLastPage) dispatch(lessonCompleted({ lessonId, nowMs: clock.now() }));
  }, [isLastPage, lessonId, clock, dispatch]);

  return (
    <Screen>
      <ScreenHeader
        exit="close"
        trailing={
          <AppText variant="captionStrong">
            {t('quiz:position', { position: pageIndex + 1, total: pages.length })}
          </AppText>
        }
      >
        <Column gap="xs">
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {title}
          </AppText>
          <ProgressBar fraction={(pageIndex + 1) / pages.length} label={t('common:progress')} />
        </Column>
      </ScreenHeader>
      <ScrollView {...scrollViewProps} style={layoutStyles.fill}>
        {pages.map((page, index) => (
          <LessonPage key={page.id} page={page} width={pageWidth} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <ScreenFooter>
        <Row>
          <IconButton
            icon="chevron-back"
            color="primary"
            background="primaryContainer"
            label={t('common:actions.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => openPage(pageIndex - 1)}
          />
          {isLastPage ? (
            <DoubleTapGuard style={layoutStyles.fill}>
              <Button label={t('lesson.finish')} onPress={goBack} />
            </DoubleTapGuard>
          ) : (
            <Button
              label={t('common:actions.next')}
              onPress={() => openPage(pageIndex + 1)}
              style={layoutStyles.fill}
            />
          )}
        </Row>
      </ScreenFooter>
    </Screen>
  );
}
