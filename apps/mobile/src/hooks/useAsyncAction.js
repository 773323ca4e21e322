import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../design-system/showToast';
import { getErrorMessage } from '../i18n/getErrorMessage';

/**
 * Returns `[runAction, isRunning]` for the async `action`. `runAction` does nothing while an
 * earlier call is running, even before the next render. A failure goes to `onError`, or else to a
 * toast.
 */
export function useAsyncAction(action, onError) {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      if (onError) onError(error);
      else showToast('error', getErrorMessage(t, error.code));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
