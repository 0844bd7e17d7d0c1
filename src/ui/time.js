export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Returns `(instant, timeZone) => string`. With no timeZone it uses the phone's. */
function createFormatter(options) {
  // Creating an Intl.DateTimeFormat costs far more than using one.
  const formatsByTimeZone = {};
  return (instant, timeZone) => {
    const format =
      formatsByTimeZone[timeZone] ?? new Intl.DateTimeFormat('en-GB', { ...options, timeZone });
    if (timeZone) formatsByTimeZone[timeZone] = format;
    return format.format(new Date(instant));
  };
}

export const formatTime = createFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
export const formatDate = createFormatter({ day: 'numeric', month: 'short' });
export const formatWeekday = createFormatter({ weekday: 'long' });
export const formatShortWeekday = createFormatter({ weekday: 'short' });
const formatNumericDate = createFormatter({ day: '2-digit', month: '2-digit', year: 'numeric' });

/** Returns the date in timeZone as its UTC midnight, so that days differ by exactly MS_PER_DAY. */
export function getLocalDate(instant, timeZone) {
  const [day, month, year] = formatNumericDate(instant, timeZone).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day);
}

/** Returns "Today", "Yesterday", "Mon 4 Jan" or, in another year, "Thu 31 Dec 2026". */
export function formatDay(instant, timeZone, now) {
  const [date, today] = [instant, now].map((time) => getLocalDate(time, timeZone));
  const [year, currentYear] = [date, today].map((time) => new Date(time).getUTCFullYear());
  const fullDate = `${formatShortWeekday(date, 'UTC')} ${formatDate(date, 'UTC')}`;
  return (
    ['Today', 'Yesterday'][(today - date) / MS_PER_DAY] ??
    (year === currentYear ? fullDate : `${fullDate} ${year}`)
  );
}

/** Returns null when the phone's clock shows the same time as timeZone. */
export function describeTimeZone(instant, timeZone) {
  if (formatTime(instant) === formatTime(instant, timeZone)) return null;
  return `Times are in ${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;
}
