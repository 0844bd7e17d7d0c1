import Notice from '../../ui/Notice';
import { describeTimeZone, formatDay, formatTime } from '../../ui/time';

/** Dates a past search, and names the time zone when the phone's differs. */
export default function SearchTimeNotice({ searchTime: { fetchedAt, timeZone, isPast }, now }) {
  const day = formatDay(fetchedAt, timeZone, now);
  const dayPrefix = { Today: '', Yesterday: 'yesterday, ' }[day] ?? `${day}, `;
  const sentences = [
    isPast && `Data from ${dayPrefix}${formatTime(fetchedAt, timeZone)}`,
    describeTimeZone(fetchedAt, timeZone),
  ];
  const message = sentences.filter(Boolean).join('. ');
  return message ? <Notice tone="info" icon="time-outline" message={message} /> : null;
}
