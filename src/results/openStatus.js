import { formatDuration } from '../ui/format';
import {
  formatShortWeekday,
  formatTime,
  getLocalDate,
  MS_PER_DAY,
  MS_PER_MINUTE,
} from '../ui/time';

/** @typedef {{fetchedAt: string, timeZone: string, isPast: boolean}} SearchTime */

const SHORT_STAY_MIN = 60;

export function getArrivalTime(place, { fetchedAt }) {
  return Date.parse(fetchedAt) + place.walkMin * MS_PER_MINUTE;
}

function getStayMinutes(place, searchTime) {
  return Math.floor(
    (Date.parse(place.closesAt) - getArrivalTime(place, searchTime)) / MS_PER_MINUTE,
  );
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
    tone: getStayMinutes(place, searchTime) < SHORT_STAY_MIN ? 'warning' : 'success',
  };
  const warning = {
    text: isPast ? 'Closed before arrival' : 'Closes before you arrive',
    tone: 'danger',
  };
  return place.isOpenOnArrival ? [status] : [status, warning];
}

function listClosedBadges(place, searchTime) {
  const { fetchedAt, timeZone, isPast } = searchTime;
  if (!place.opensAt) return [{ text: isPast ? 'Was closed' : 'Closed', tone: 'danger' }];

  const isOtherDay = getLocalDate(place.opensAt, timeZone) !== getLocalDate(fetchedAt, timeZone);
  const opening = formatMoment(place.opensAt, timeZone, isOtherDay);
  const text = isPast ? `Was closed until ${opening}` : `Closed · opens ${opening}`;
  if (!place.isOpenOnArrival) return [{ text, tone: 'danger' }];
  const arrivalTone = getStayMinutes(place, searchTime) < SHORT_STAY_MIN ? 'warning' : 'success';
  return [
    { text, tone: 'neutral' },
    { text: isPast ? 'Was open on arrival' : 'Open when you arrive', tone: arrivalTone },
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
  if (!place.isOpenOnArrival || !place.closesAt) return null;
  const duration = formatDuration(getStayMinutes(place, searchTime));
  return searchTime.isPast ? `You had ${duration} there` : `${duration} to spend there`;
}
