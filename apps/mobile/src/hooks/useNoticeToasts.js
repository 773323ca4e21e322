import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { showToast } from '../design-system/showToast';
import { noticeDismissed } from '../store/noticeSlice';

/** Shows each notice from background work once, as a toast. */
export function useNoticeToasts() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector((state) => state.notice);

  useEffect(() => {
    if (!notice) return;
    showToast('error', t(notice.messageKey));
    dispatch(noticeDismissed());
  }, [notice, dispatch, t]);
}
