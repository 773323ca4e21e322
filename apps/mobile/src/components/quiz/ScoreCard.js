import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import ProgressRing from '../../design-system/components/ProgressRing';
import { spacing } from '../../design-system/tokens';
import { useActivityTitle } from '../../hooks/useActivityTitle';
import { useFormatters } from '../../hooks/useFormatters';
import { runPropType } from '../propTypes';

/** The score of a finished attempt, and whether it passed. */
export default function ScoreCard({ attempt }) {
  const { t } = useTranslation('quiz');
  const { formatPercent } = useFormatters();
  const getActivityTitle = useActivityTitle();
  const { score, passed, passMark } = attempt;
  const total = attempt.questionIds.length;
  return (
    <Card variant="hero" style={styles.card}>
      <AppText variant="label" color="onHeroMuted" isCentered>
        {getActivityTitle(attempt)}
      </AppText>
      <ProgressRing
        size="large"
        fraction={score / total}
        text={`${score}/${total}`}
        label={t('score', { score, total })}
      />
      <AppText variant="display" color="onHero" role="heading" isCentered>
        {t(passed ? 'results.passed' : 'results.failed')}
      </AppText>
      <AppText color="onHeroMuted" isCentered>
        {t('results.summary', {
          percent: formatPercent(score / total),
          passMark: formatPercent(passMark / 100),
        })}
      </AppText>
    </Card>
  );
}

ScoreCard.propTypes = { attempt: runPropType.isRequired };

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: spacing.xl } });
