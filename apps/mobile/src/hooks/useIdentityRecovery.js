import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { resetIdentity } from '../store/api/profileApi';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';

/**
 * Returns a function for when the stored identity cannot be read. It offers Retry or a new online
 * profile, and calls its argument `retry` after either.
 */
export function useIdentityRecovery() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { chooseAction } = useDialogs();

  const [recoverIdentity] = useAsyncAction(async (retry) => {
    const decision = await chooseAction({
      title: t('identity.title'),
      message: t('identity.message'),
      actions: [
        { value: 'retry', label: t('common:actions.retry'), variant: 'primary' },
        { value: 'reset', label: t('identity.reset'), variant: 'destructive' },
      ],
    });
    if (decision === 'reset') await dispatch(resetIdentity());
    if (decision) retry();
  });
  return recoverIdentity;
}
