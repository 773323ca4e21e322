import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../design-system/components/Button';
import { showToast } from '../../design-system/showToast';
import { useDialogs } from '../../hooks/useDialogs';
import { useOnlineAction } from '../../hooks/useOnlineAction';
import { deleteOnlineData, useLazyGetProfileQuery } from '../../store/api/profileApi';

/** Deletes the online data after a confirmation that names the groups the user owns. */
export default function DeleteOnlineDataButton() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const { confirmAction } = useDialogs();
  const [getProfile] = useLazyGetProfileQuery();

  function describeDeletion({ ownedGroups }) {
    const groupLines = [t('deletion.ownedGroups'), ...ownedGroups.map(({ name }) => `• ${name}`)];
    const groupParagraphs = ownedGroups.length > 0 ? [groupLines.join('\n')] : [];
    return [t('deletion.message'), ...groupParagraphs, t('deletion.kept')].join('\n\n');
  }

  const [confirmDeletion, isDeleting] = useOnlineAction(async () => {
    const profile = await getProfile()
      .unwrap()
      .catch((error) => (error.code === 'INVALID_TOKEN' ? null : Promise.reject(error)));
    if (!profile) {
      // This still clears the upload queue, which would otherwise create a new profile.
      await dispatch(deleteOnlineData());
      showToast('success', t('deletion.nothingStored'));
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('deletion.title'),
      message: describeDeletion(profile),
      label: t('deletion.confirm'),
      variant: 'destructive',
    });
    if (!isConfirmed) return;
    await dispatch(deleteOnlineData());
    showToast('success', t('deletion.done'));
  });

  return (
    <Button
      variant="destructive"
      icon="trash-outline"
      label={t('deletion.label')}
      isLoading={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
