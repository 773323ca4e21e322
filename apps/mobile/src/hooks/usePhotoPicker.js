import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../design-system/showToast';
import { useAsyncAction } from './useAsyncAction';
import { useDialogs } from './useDialogs';

/** Returns a function that asks for a photo, and calls `onPicked` with its stored file name. */
export function usePhotoPicker(onPicked) {
  const { t } = useTranslation('coach');
  const { photos } = useServices();
  const { chooseAction } = useDialogs();
  const cameraAction = { value: 'camera', icon: 'camera', label: t('photo.camera') };
  const libraryAction = { value: 'library', icon: 'images', label: t('photo.library') };

  async function chooseAndPick(dialog) {
    const source = await chooseAction(dialog);
    if (!source) return;
    const { status, fileName } = await photos.pick(source);
    if (status === 'picked') {
      onPicked(fileName);
    } else if (status === 'denied' && source === 'camera') {
      await chooseAndPick({
        title: t('photo.cameraDeniedTitle'),
        message: t('photo.cameraDeniedMessage'),
        actions: [libraryAction],
      });
    } else if (status === 'denied') {
      await chooseAction({
        title: t('photo.libraryDeniedTitle'),
        message: t('photo.libraryDeniedMessage'),
        actions: [],
        cancelLabel: t('common:actions.ok'),
      });
    }
  }

  const [pickPhoto] = useAsyncAction(
    () => chooseAndPick({ title: t('photo.add'), actions: [cameraAction, libraryAction] }),
    () => showToast('error', t('photo.failed')),
  );
  return pickPhoto;
}
