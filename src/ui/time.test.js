import { describeTimeZone, formatDay } from './time';

test.each([
  ['2027-01-12T22:30:00Z', 'Today'],
  ['2027-01-12T21:30:00Z', 'Yesterday'],
  ['2027-01-04T12:00:00Z', 'Mon 4 Jan'],
  ['2026-12-31T12:00:00Z', 'Thu 31 Dec 2026'],
])('%s is %s in Helsinki', (instant, expected) => {
  expect(formatDay(instant, 'Europe/Helsinki', Date.now())).toBe(expected);
});

test.each([
  ['America/Toronto', null],
  ['America/Los_Angeles', 'Times are in Los Angeles time'],
])('on a New York phone, the note for %s is %s', (timeZone, expected) => {
  expect(describeTimeZone(Date.now(), timeZone)).toBe(expected);
});
