import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../design-system/components/Banner';
import EmptyState from '../../design-system/components/EmptyState';
import Skeleton from '../../design-system/components/Skeleton';
import { useIdentityRecovery } from '../../hooks/useIdentityRecovery';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { selectIsOnline } from '../../store/deviceSlice';
import Illustration from '../illustrations/Illustration';

/**
 * The loading, offline and error states of an RTK Query result. It fills the screen while there is
 * no data, and is at most a banner once there is, or with `isCompact`.
 */
export default function QueryStatus({ query, isCompact = false }) {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const recoverIdentity = useIdentityRecovery();
  const { currentData, error, isFetching, refetch } = query;
  const hasData = currentData !== undefined;
  const fillsScreen = !hasData && !isCompact;

  if (!isOnline) {
    return fillsScreen ? (
      <EmptyState
        picture={<Illustration id="no-signal" />}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    ) : null;
  }
  if (isFetching || !error) return hasData ? null : <Skeleton rowCount={isCompact ? 2 : 4} />;

  const message = getErrorMessage(t, error.code);
  const action = {
    label: t('actions.retry'),
    onPress: error.code === 'IDENTITY_STORAGE_FAILED' ? () => recoverIdentity(refetch) : refetch,
  };
  return fillsScreen ? (
    <EmptyState
      picture={<Illustration id="lost-ball" />}
      title={t('loadFailed')}
      message={message}
      action={action}
    />
  ) : (
    <Banner isAnnounced tone="error" icon="alert-circle" message={message} action={action} />
  );
}

QueryStatus.propTypes = {
  query: PropTypes.shape({
    currentData: PropTypes.shape({}),
    error: PropTypes.shape({ code: PropTypes.string }),
    isFetching: PropTypes.bool.isRequired,
    refetch: PropTypes.func.isRequired,
  }).isRequired,
  isCompact: PropTypes.bool,
};
