import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../design-system/showToast';
import { getUtcOffsetMinutes } from '../domain/time';
import {
  usePublishCertificateMutation,
  useUnpublishCertificateMutation,
} from '../store/api/profileApi';
import { useDialogs } from './useDialogs';
import { useDisplayName } from './useDisplayName';
import { useOnlineAction } from './useOnlineAction';

/** Returns the actions that publish and share, or remove, the public page of `certificate`. */
export function useCertificateSharing({ id, examId, score, issuedAt }) {
  const { t, i18n } = useTranslation('learn');
  const { share } = useServices();
  const { confirmAction } = useDialogs();
  const { requireDisplayName } = useDisplayName();
  const [publishCertificate] = usePublishCertificateMutation();
  const [unpublishCertificate] = useUnpublishCertificateMutation();

  const [sharePage, isSharing] = useOnlineAction(async () => {
    if (!(await requireDisplayName())) return;
    const utcOffsetMinutes = getUtcOffsetMinutes(Date.parse(issuedAt));
    const { url } = await publishCertificate({
      id,
      examId,
      score,
      issuedAt,
      utcOffsetMinutes,
      language: i18n.language,
    }).unwrap();
    await share.open({ message: t('certificate.shareMessage'), url });
  });

  const [unpublishPage, isUnpublishing] = useOnlineAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('certificate.unpublishTitle'),
      message: t('certificate.unpublishMessage'),
      label: t('certificate.unpublish'),
      variant: 'destructive',
    });
    if (!isConfirmed) return;
    await unpublishCertificate({ id, examId }).unwrap();
    showToast('success', t('certificate.unpublished'));
  });

  return { sharePage, isSharing, unpublishPage, isUnpublishing };
}
