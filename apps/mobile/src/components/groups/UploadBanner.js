import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../design-system/components/Banner';

/** Says that a weekly score is still queued for upload. */
export default function UploadBanner() {
  const { t } = useTranslation('groups');
  const isQueued = useSelector((state) => Object.keys(state.progress.uploadQueue).length > 0);
  return isQueued ? (
    <Banner tone="primary" icon="cloud-upload" message={t('weekly.queued')} />
  ) : null;
}
