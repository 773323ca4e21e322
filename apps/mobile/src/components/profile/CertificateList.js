import { useNavigation } from '@react-navigation/native';
import { EXAMS } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../design-system/components/ListGroup';
import ListRow from '../../design-system/components/ListRow';
import Tag from '../../design-system/components/Tag';
import { getExamActivity } from '../../domain/quiz/run';
import { useActivityTitle } from '../../hooks/useActivityTitle';
import { useFormatters } from '../../hooks/useFormatters';

/** The earned certificates, in course order. */
export default function CertificateList() {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const getActivityTitle = useActivityTitle();
  const { formatDate, formatPercent } = useFormatters();
  const certificates = useSelector((state) => state.progress.certificates);
  const passedExams = EXAMS.filter(({ id }) => id in certificates);

  return (
    <ListGroup>
      {passedExams.length === 0 && (
        <ListRow
          leading={<Tag icon="ribbon-outline" tone="neutral" />}
          title={t('certificates.emptyTitle')}
          subtitle={t('certificates.emptyMessage')}
        />
      )}
      {passedExams.map(({ id: examId, questionCount }) => (
        <ListRow
          key={examId}
          leading={<Tag icon="ribbon" tone="warning" />}
          title={getActivityTitle(getExamActivity(examId))}
          subtitle={`${formatPercent(certificates[examId].score / questionCount)} · ${formatDate(certificates[examId].issuedAt)}`}
          onPress={() => navigation.navigate('Certificate', { examId })}
        />
      ))}
    </ListGroup>
  );
}
