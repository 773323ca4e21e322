import { useSelector } from 'react-redux';
import { getFormatters } from '../i18n/formatters';
import { selectFormatLocale } from '../store/settingsSlice';

/** Returns the date and number formatters of the active language. */
export function useFormatters() {
  return getFormatters(useSelector(selectFormatLocale));
}
