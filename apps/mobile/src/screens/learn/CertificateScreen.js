import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import OfflineBanner from '../../components/common/OfflineBanner';
import CertificateCard from '../../components/learn/CertificateCard';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Screen from '../../design-system/components/Screen';
import ScreenBody from '../../design-system/components/ScreenBody';
import ScreenFooter from '../../design-system/components/ScreenFooter';
import ScreenHeader from '../../design-system/components/ScreenHeader';
import { useCertificateSharing } from '../../hooks/useCertificateSharing';
import { useDisplayName } from '../../hooks/useDisplayName';
import { selectIsOnline } from '../../store/deviceSlice';

/** The certificate of the exam `examId`, with the actions for its public page. */
export default function CertificateScreen() {
  const { t } = useTranslation('learn');
  const { examId } = useRoute().params;
  const certificate = useSelector((state) => state.progress.certificates[examId]);
  const isOnline = useSelector(selectIsOnline);
  const { displayName } = useDisplayName();
  const { sharePage, isSharing, unpublishPage, isUnpublishing } =
    useCertificateSharing(certificate);
  return (
    <Screen>
      <ScreenHeader title={t('certificate.title')} />
      <ScreenBody hasFooter>
        <OfflineBanner />
        <CertificateCard certificate={certificate} holderName={displayName} />
        <AppText variant="caption" color="textMuted" isCentered>
          {t('certificate.disclaimer')}
        </AppText>
      </ScreenBody>
      <ScreenFooter>
        <Button
          icon="share-outline"
          label={t('certificate.share')}
          isLoading={isSharing}
          isDisabled={!isOnline}
          onPress={sharePage}
        />
        {certificate.publicSlug && (
          <Button
            variant="text"
            label={t('certificate.unpublish')}
            isLoading={isUnpublishing}
            isDisabled={!isOnline}
            onPress={unpublishPage}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
