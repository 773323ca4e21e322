import { getExam } from '@redstake/content';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Column from '../../design-system/components/Column';
import { createStyleHook } from '../../design-system/createStyleHook';
import { radii, spacing } from '../../design-system/tokens';
import { getExamActivity } from '../../domain/quiz/run';
import { useActivityTitle } from '../../hooks/useActivityTitle';
import { useFormatters } from '../../hooks/useFormatters';
import BrandMark from '../common/BrandMark';
import Picture from '../common/Picture';
import { certificatePropType } from '../propTypes';

const GOLD = '#C9A227';
const SEAL_SIZE = 68;

/** The certificate itself. It names its holder once the user has a display name. */
export default function CertificateCard({ certificate, holderName }) {
  const styles = useStyles();
  const { t } = useTranslation('learn');
  const { formatDate, formatPercent } = useFormatters();
  const getActivityTitle = useActivityTitle();
  const { examId, score, issuedAt } = certificate;
  const total = getExam(examId).questionCount;
  return (
    <Card isPadded={false}>
      <View style={styles.frame}>
        <Picture id="course-overview" aspectRatio={2.4} />
        <Column style={styles.content}>
          <View style={styles.seal}>
            <BrandMark size={SEAL_SIZE} />
          </View>
          <AppText variant="captionStrong" color="primary" isCentered style={styles.heading}>
            {t('certificate.heading')}
          </AppText>
          <AppText variant="title" role="heading" isCentered>
            {getActivityTitle(getExamActivity(examId))}
          </AppText>
          {holderName && (
            <AppText variant="reading" isCentered>
              {t('certificate.awardedTo', { name: holderName })}
            </AppText>
          )}
          <View style={styles.divider} />
          <View>
            <AppText variant="display" color="primary" isCentered>
              {formatPercent(score / total)}
            </AppText>
            <AppText color="textMuted" isCentered>
              {t('quiz:score', { score, total })}
            </AppText>
          </View>
          <AppText variant="label" isCentered>
            {formatDate(issuedAt)}
          </AppText>
        </Column>
      </View>
    </Card>
  );
}

CertificateCard.propTypes = {
  certificate: certificatePropType.isRequired,
  holderName: PropTypes.string,
};

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    margin: spacing.sm,
    borderWidth: 2,
    borderColor: GOLD,
    borderRadius: radii.chip,
    overflow: 'hidden',
  },
  content: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  seal: {
    marginTop: -SEAL_SIZE / 2,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: GOLD,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  heading: { letterSpacing: 1.5, textTransform: 'uppercase' },
  divider: { width: spacing.xxxl, height: 2, marginVertical: spacing.xs, backgroundColor: GOLD },
}));
