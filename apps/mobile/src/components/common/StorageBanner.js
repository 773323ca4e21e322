import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../design-system/components/Banner';
import { loadStoredState } from '../../store/lifecycleThunks';
import { storageStatusChanged } from '../../store/persistence/storageSlice';

/** Reports the first stored key that could not be read or written. */
export default function StorageBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const statusByKey = useSelector((state) => state.storage);
  const key = Object.keys(statusByKey).find((candidate) => statusByKey[candidate] !== 'ready');
  if (!key) return null;

  const retryAction = { label: t('actions.retry'), onPress: () => dispatch(loadStoredState()) };
  const actionByStatus = {
    readFailed: retryAction,
    newerVersion: retryAction,
    reset: {
      label: t('actions.ok'),
      onPress: () => dispatch(storageStatusChanged({ key, status: 'ready' })),
    },
  };
  const status = statusByKey[key];
  return (
    <Banner
      isAnnounced
      tone="error"
      icon="alert-circle"
      message={t(`storage.${status}`, { dataName: t(`storage.dataNames.${key}`) })}
      action={actionByStatus[status]}
    />
  );
}
