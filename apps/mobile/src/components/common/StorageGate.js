import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../design-system/components/EmptyState';
import ScreenBody from '../../design-system/components/ScreenBody';
import { loadStoredState } from '../../store/lifecycleThunks';
import { selectIsUnread } from '../../store/persistence/storageSlice';
import Illustration from '../illustrations/Illustration';

/** Replaces `children` with Retry while `storageKey` is unread, as their changes could not be saved. */
export default function StorageGate({ storageKey, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const status = useSelector((state) => state.storage[storageKey]);
  const isUnread = useSelector((state) => selectIsUnread(state, storageKey));
  if (!isUnread) return children;
  return (
    <ScreenBody>
      <EmptyState
        picture={<Illustration id="lost-ball" />}
        title={t('storage.unreadTitle')}
        message={t(`storage.${status}`, { dataName: t(`storage.dataNames.${storageKey}`) })}
        action={{ label: t('actions.retry'), onPress: () => dispatch(loadStoredState()) }}
      />
    </ScreenBody>
  );
}

StorageGate.propTypes = {
  storageKey: PropTypes.string.isRequired,
  children: PropTypes.node.isRequired,
};
