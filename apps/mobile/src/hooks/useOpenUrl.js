import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { showToast } from '../design-system/showToast';

/** Returns `openUrl(url)`, and `openServerPage(path)` for a server page in the active language. */
export function useOpenUrl() {
  const { t, i18n } = useTranslation();
  const { links, serverUrl } = useServices();
  const openUrl = (url) => links.openUrl(url).catch(() => showToast('error', t('linkFailed')));
  return {
    openUrl,
    openServerPage: (path) => openUrl(`${serverUrl}${path}?lang=${i18n.language}`),
  };
}
