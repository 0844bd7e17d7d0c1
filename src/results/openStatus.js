import { formatDuration } from '../ui/format';
import {
  formatShortWeekday,
  formatTime,
  getLocalDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../ui/time';

/**
 * delayMin is the time from the search to the start of the walk.
 * @typedef {{fetchedAt: string, timeZone: string, isPast: boolean, delayMin?: number}} SearchTime
 */

const SHORT_STAY_MIN = 60;
const MAX_FRESH_AGE_MS = 15 * MS_PER_MINUTE;

function isOutdated({ results, fetchedAt }, ageMs) {
  const hasClosed = ({ closesAt }) =>
    closesAt !== null && Date.parse(closesAt) <= Date.parse(fetchedAt) + ageMs;
  return ageMs > MAX_FRESH_AGE_MS || results.some(hasClosed);
}

/**
 * A walk starts now, unless the search is past: from History, over 15 minutes old on the phone's clock,
 * or with a place that has closed since.
 * @returns {SearchTime}
 */
export function getSearchTime(entry, { now, isFromHistory }) {
  const ageMs = Math.max(0, now - Date.parse(entry.request.createdAt));
  const isPast = isFromHistory || isOutdated(entry, ageMs);
  const delayMin = isPast ? 0 : Math.floor(ageMs / MS_PER_MINUTE);
  return { fetchedAt: entry.fetchedAt, timeZone: entry.timeZone, isPast, delayMin };
}

export function getArrivalTime(place, { fetchedAt, delayMin = 0 }) {
  return Date.parse(fetchedAt) + (delayMin + place.walkMin) * MS_PER_MINUTE;
}

function getStayMinutes(place, searchTime) {
  return Math.floor(
    (Date.parse(place.closesAt) - getArrivalTime(place, searchTime)) / MS_PER_MINUTE,
  );
}

const hasTimeToStay = (place, searchTime) =>
  place.isOpenOnArrival && getStayMinutes(place, searchTime) > 0;

function getStayTone(place, searchTime) {
  return getStayMinutes(place, searchTime) < SHORT_STAY_MIN ? 'warning' : 'success';
}

function formatMoment(instant, timeZone, hasWeekday) {
  const time = formatTime(instant, timeZone);
  return hasWeekday ? `${formatShortWeekday(instant, timeZone)} ${time}` : time;
}

function listOpenBadges(place, searchTime) {
  const { fetchedAt, timeZone, isPast } = searchTime;
  const isOverDayAway = Date.parse(place.closesAt) - Date.parse(fetchedAt) >= MS_PER_DAY;
  const closing = formatMoment(place.closesAt, timeZone, isOverDayAway);
  const status = {
    text: isPast ? `Was open until ${closing}` : `Open · closes ${closing}`,
    tone: getStayTone(place, searchTime),
  };
  const warning = {
    text: isPast ? 'Closed before arrival' : 'Closes before you arrive',
    tone: 'danger',
  };
  return hasTimeToStay(place, searchTime) ? [status] : [status, warning];
}

function listClosedBadges(place, searchTime) {
  const { fetchedAt, timeZone, isPast } = searchTime;
  if (!place.opensAt) return [{ text: isPast ? 'Was closed' : 'Closed', tone: 'danger' }];

  const isOtherDay = getLocalDate(place.opensAt, timeZone) !== getLocalDate(fetchedAt, timeZone);
  const opening = formatMoment(place.opensAt, timeZone, isOtherDay);
  const text = isPast ? `Was closed until ${opening}` : `Closed · opens ${opening}`;
  if (!hasTimeToStay(place, searchTime)) return [{ text, tone: 'danger' }];
  return [
    { text, tone: 'neutral' },
    {
      text: isPast ? 'Was open on arrival' : 'Open when you arrive',
      tone: getStayTone(place, searchTime),
    },
  ];
}

/**
 * @param {import('../api/schema').components['schemas']['PlaceResult']} place
 * @param {SearchTime} searchTime
 * @returns {{text: string, tone: string}[]}
 */
export function listStatusBadges(place, searchTime) {
  if (place.isOpenNow === null) return [{ text: 'Hours unknown', tone: 'neutral' }];
  if (place.isAlwaysOpen) {
    return [{ text: searchTime.isPast ? 'Was open 24 hours' : 'Open 24 hours', tone: 'success' }];
  }
  return place.isOpenNow ? listOpenBadges(place, searchTime) : listClosedBadges(place, searchTime);
}

/** Returns the time between arrival and closing in words, or null when there is none. */
export function describeStay(place, searchTime) {
  if (!place.closesAt || !hasTimeToStay(place, searchTime)) return null;
  const duration = formatDuration(getStayMinutes(place, searchTime));
  return searchTime.isPast ? `You had ${duration} there` : `${duration} to spend there`;
}
