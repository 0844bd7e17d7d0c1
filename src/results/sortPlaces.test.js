import { createPlace } from '../../test/fixtures';
import { sortPlaces } from './sortPlaces';

test('by rating, the best come first and the unrated last', () => {
  const expected = [4.5, 0, null].map((rating) => createPlace({ rating }));

  expect(sortPlaces([...expected].reverse(), 'rating')).toEqual(expected);
});

test('by closing time, the latest come first, then the closed, then the unknown', () => {
  const expected = [
    { isAlwaysOpen: true, closesAt: null },
    { closesAt: '2027-01-14T02:00:00+02:00' },
    { closesAt: '2027-01-13T22:00:00+02:00' },
    { isOpenNow: false, closesAt: null },
    { isOpenNow: null, closesAt: null },
  ].map(createPlace);

  expect(sortPlaces([...expected].reverse(), 'closingTime')).toEqual(expected);
});
