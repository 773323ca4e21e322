import { DISPLAY_NAME_LENGTH } from '@redstake/content';
import { useTranslation } from 'react-i18next';
import { parseDisplayName } from '../domain/formInput';
import { useLazyGetProfileQuery, useUpdateProfileMutation } from '../store/api/profileApi';
import { useDialogs } from './useDialogs';

/** Returns the flows that set the display name. Each resolves to undefined if it is cancelled. */
export function useDisplayName() {
  const { t } = useTranslation('profile');
  const { promptForText } = useDialogs();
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
    editDisplayName: async () => promptForName(await fetchDisplayName()),
    requireDisplayName: async () => (await fetchDisplayName()) || promptForName(''),
  };
}
