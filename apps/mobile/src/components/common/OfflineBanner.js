import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../design-system/components/Banner';
import { selectIsOnline } from '../../store/deviceSlice';

/** A banner that shows only while the device is offline. */
export default function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner isAnnounced icon="cloud-offline" message={message ?? t('offline.banner')} />
  );
}

OfflineBanner.propTypes = { message: PropTypes.string };
