import { lruMemoize } from '@reduxjs/toolkit';

const createFormatters = lruMemoize((locale) => {
  const dateFormat = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  const weekdayTimeFormat = new Intl.DateTimeFormat(locale, {
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
  });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  return {
    formatDate: (time) => dateFormat.format(new Date(time)),
    formatWeekdayTime: (time) => weekdayTimeFormat.format(new Date(time)),
    formatPercent: (fraction) => percentFormat.format(fraction),
  };
});

/** Returns formatters for `locale`. A `time` is a timestamp or an ISO string. */
export function getFormatters(locale) {
  // A formatter keeps the time zone of its creation, so the offset is part of the cache key.
  return createFormatters(locale, new Date().getTimezoneOffset());
}
