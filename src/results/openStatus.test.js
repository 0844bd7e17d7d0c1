import { createPlace, SEARCH_TIME } from '../../test/fixtures';
import { describeStay, listStatusBadges } from './openStatus';

const CLOSED = { isOpenNow: false, isOpenOnArrival: false, closesAt: null };
const createInstant = (day, time) => `2027-01-${day}T${time}:00+02:00`;

test.each([
  ['Open · closes 22:00 (success)', {}],
  ['Open · closes 18:37 (success)', { closesAt: createInstant(13, '18:37') }],
  ['Open · closes 18:36 (warning)', { closesAt: createInstant(13, '18:36') }],
  ['Open · closes 00:00 (success)', { closesAt: createInstant(14, '00:00') }],
  ['Open · closes Sat 00:00 (success)', { closesAt: createInstant(16, '00:00') }],
  [
    'Open · closes 17:35 (warning), Closes before you arrive (danger)',
    { isOpenOnArrival: false, closesAt: createInstant(13, '17:35') },
  ],
  ['Open 24 hours (success)', { isAlwaysOpen: true, closesAt: null }],
  ['Closed (danger)', CLOSED],
  ['Closed · opens 19:00 (danger)', { ...CLOSED, opensAt: createInstant(13, '19:00') }],
  ['Closed · opens Thu 06:00 (danger)', { ...CLOSED, opensAt: createInstant(14, '06:00') }],
  [
    'Closed · opens 17:35 (neutral), Open when you arrive (success)',
    { isOpenNow: false, opensAt: createInstant(13, '17:35') },
  ],
  ['Hours unknown (neutral)', { isOpenNow: null }],
])('badges read "%s"', (expected, overrides) => {
  const badges = listStatusBadges(createPlace(overrides), SEARCH_TIME);

  expect(badges.map(({ text, tone }) => `${text} (${tone})`).join(', ')).toBe(expected);
});

test('the time to spend counts from arrival', () => {
  expect(describeStay(createPlace({ closesAt: createInstant(13, '18:30') }), SEARCH_TIME)).toBe(
    '53 min to spend there',
  );
});
