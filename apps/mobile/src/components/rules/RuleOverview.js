import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Column from '../../design-system/components/Column';
import { useStartRun } from '../../hooks/useStartRun';
import Picture from '../common/Picture';
import { rulePropType } from '../propTypes';
import RulePhoto from './RulePhoto';

/** The top of Rule detail: pictures, title, summary and the quiz action. */
export default function RuleOverview({ rule }) {
  const { t } = useTranslation('rules');
  const startRun = useStartRun();
  return (
    <Column>
      <Picture id={rule.image} isRounded />
      <AppText variant="display" role="heading">
        {rule.title}
      </AppText>
      <AppText color="textMuted">{rule.summary}</AppText>
      {rule.photos.map((photo) => (
        <RulePhoto key={photo.id} photo={photo} />
      ))}
      <Button
        variant="secondary"
        icon="flash"
        label={t('quizThisRule')}
        onPress={() => startRun({ kind: 'rule', ruleNumber: rule.number })}
      />
    </Column>
  );
}

RuleOverview.propTypes = { rule: rulePropType.isRequired };
