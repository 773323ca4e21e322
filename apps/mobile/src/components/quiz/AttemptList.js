import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AppText from '../../design-system/components/AppText';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import SectionTitle from '../../design-system/components/SectionTitle';
import Tag from '../../design-system/components/Tag';
import { useActivityTitle } from '../../hooks/useActivityTitle';
import { useFormatters } from '../../hooks/useFormatters';

const VISIBLE_ATTEMPT_COUNT = 5;

/** The latest attempts, optionally of one `kind`. Each opens its results. */
export default function AttemptList({ kind }) {
  const { t } = useTranslation('quiz');
  const navigation = useNavigation();
  const getActivityTitle = useActivityTitle();
  const { formatDate } = useFormatters();
  const attempts = useSelector((state) => state.progress.attempts)
    .filter((attempt) => !kind || attempt.kind === kind)
    .slice(-VISIBLE_ATTEMPT_COUNT)
    .reverse();
  if (attempts.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('recentResults')} />
      <ListGroup>
        {attempts.map((attempt) => (
          <ListRow
            key={attempt.id}
            leading={attempt.passed ? <Tag icon="checkmark" /> : <Tag icon="close" tone="error" />}
            title={getActivityTitle(attempt)}
            subtitle={`${t(attempt.passed ? 'results.passed' : 'results.failed')} · ${formatDate(attempt.finishedAt)}`}
            trailing={
              <AppText variant="subheading">{`${attempt.score}/${attempt.questionIds.length}`}</AppText>
            }
            onPress={() => navigation.navigate('Quiz', { runId: attempt.id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

AttemptList.propTypes = { kind: PropTypes.string };
