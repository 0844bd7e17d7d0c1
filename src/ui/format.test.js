import { formatDistance, formatDuration } from './format';

test.each([
  [3, '10\u00A0m'],
  [134, '130\u00A0m'],
  [996, '1.0\u00A0km'],
  [1240, '1.2\u00A0km'],
])('%d m reads as %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [75, '1 h 15 min'],
])('%d minutes read as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
