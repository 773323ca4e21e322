import { loadContent } from '@redstake/content';
import { useSelector } from 'react-redux';
import { selectLanguage } from '../store/settingsSlice';

/** Returns the rules, situations, course and questions in the active language. */
export function useContent() {
  return loadContent(useSelector(selectLanguage));
}
