import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import IconList from '../../design-system/components/IconList';
import { getExamActivity } from '../../domain/quiz/run';
import { useStartRun } from '../../hooks/useStartRun';

/** One format of the exam simulation. */
export default function SimulationCard({ exam, isDefault }) {
  const { t } = useTranslation('learn');
  const startRun = useStartRun();
  const { id, questionCount, durationMinutes, passMark } = exam;
  const title = t(`quiz:titles.${id}`);
  return (
    <Card role="group" aria-label={title}>
      <Column gap="xs">
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted">{t(`simulation.descriptions.${id}`)}</AppText>
      </Column>
      <IconList
        items={[
          { icon: 'list', text: t('questionCount', { count: questionCount }) },
          { icon: 'timer-outline', text: t('simulation.duration', { minutes: durationMinutes }) },
          {
            icon: 'ribbon-outline',
            text: t('simulation.passingScore', {
              score: Math.ceil((passMark * questionCount) / 100),
            }),
          },
        ]}
      />
      <Button
        variant={isDefault ? 'primary' : 'secondary'}
        label={t('module.startExam')}
        onPress={() => startRun(getExamActivity(id))}
      />
    </Card>
  );
}

SimulationCard.propTypes = {
  exam: PropTypes.shape({
    id: PropTypes.string.isRequired,
    questionCount: PropTypes.number.isRequired,
    durationMinutes: PropTypes.number.isRequired,
    passMark: PropTypes.number.isRequired,
  }).isRequired,
  isDefault: PropTypes.bool.isRequired,
};
