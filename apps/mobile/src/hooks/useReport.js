import { useTranslation } from 'react-i18next';
import { showToast } from '../design-system/showToast';
import { useCreateReportMutation } from '../store/api/profileApi';
import { useDialogs } from './useDialogs';

/** Returns a function that sends `report` after a confirmation, and resolves to whether it did. */
export function useReport() {
  const { t } = useTranslation();
  const { confirmAction } = useDialogs();
  const [createReport] = useCreateReportMutation();

  return async (report) => {
    const subject = report.kind === 'coachReply' ? 'reply' : 'name';
    const isConfirmed = await confirmAction({
      title: t(`report.${subject}.title`),
      message: t(`report.${subject}.message`),
      label: t('report.send'),
    });
    if (!isConfirmed) return false;
    await createReport(report).unwrap();
    showToast('success', t('report.sent'));
    return true;
  };
}
