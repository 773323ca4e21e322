import { DISPLAY_NAME_LENGTH } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { parseDisplayName } from '../domain/formInput';
import {
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
} from '../store/api/profileApi';
import { useDialogs } from './useDialogs';

/** Returns the display name, and the flows that set it. A cancelled flow resolves to undefined. */
export function useDisplayName() {
  const { t } = useTranslation('profile');
  const { promptForText } = useDialogs();
  const displayName = useSelector((state) => state.settings.displayName);
  // The subscription keeps the saved name current.
  useGetProfileQuery();
  const [getProfile] = useLazyGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();

  const fetchDisplayName = async () => (await getProfile().unwrap())?.displayName ?? '';

  const promptForName = (defaultValue) =>
    promptForText({
      title: t('displayName.title'),
      message: t('displayName.message'),
      label: t('displayName.label'),
      submitLabel: t('common:actions.save'),
      autoCapitalize: 'words',
      defaultValue,
      errorValues: DISPLAY_NAME_LENGTH,
      onSubmit: (text) => updateProfile({ displayName: parseDisplayName(text) }).unwrap(),
    });

  return {
    displayName,
    editDisplayName: () => promptForName(displayName ?? ''),
    requireDisplayName: async () => (await fetchDisplayName()) || promptForName(''),
  };
}
