import { useTranslation } from 'react-i18next';
import { useContent } from './useContent';

/** Returns a function that gives the title of a quiz activity, run or attempt. */
export function useActivityTitle() {
  const { t } = useTranslation('quiz');
  const { modules } = useContent();
  return ({ kind, examId, moduleIndex, ruleNumber }) => {
    if (kind === 'module')
      return t('titles.module', { moduleIndex, title: modules[moduleIndex - 1].title });
    if (kind === 'duel') return t('titles.weekly');
    return t(`titles.${examId ?? kind}`, { ruleNumber });
  };
}
