import { formatDate, formatWeekday, getLocalDate, MS_PER_DAY } from '../ui/time';

function formatInterval({ open, close }) {
  return open === '00:00' && close === '00:00' ? 'Open 24 hours' : `${open}–${close}`;
}

/** Returns `{weekday, date, intervals}` for the seven days from the search date. */
export function listWeekRows(weeklyHours, { fetchedAt, timeZone }) {
  return Array.from({ length: 7 }, (_, dayOffset) => {
    const date = new Date(getLocalDate(fetchedAt, timeZone) + dayOffset * MS_PER_DAY);
    const intervals = weeklyHours.filter(({ day }) => day === date.getUTCDay()).map(formatInterval);
    return {
      weekday: formatWeekday(date, 'UTC'),
      date: formatDate(date, 'UTC'),
      intervals: intervals.length > 0 ? intervals : ['Closed'],
    };
  });
}
