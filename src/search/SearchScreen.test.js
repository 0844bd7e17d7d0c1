import { screen } from '@testing-library/react-native';
import { deferNextCall } from '../../test/fakeServices';
import { createHttpError, createSubscribedQuota } from '../../test/fixtures';
import {
  getButton,
  pressButton,
  renderApp,
  renderAppAtStation,
  returnToForeground,
  runSearch,
} from '../../test/renderApp';
import { writeRecord } from '../storage/records';
import { DEFAULT_FILTERS } from './filters';

test('Search is enabled while the balance is unknown', async () => {
  await renderAppAtStation(({ api }) => deferNextCall(api.getQuota));

  expect(getButton('Balance unknown')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search')).toBeEnabled();
});

test('a failed map puts no second button inside the start point card', async () => {
  await renderApp(({ installTiles }) => installTiles.mockRejectedValue(new Error('write failed')));

  expect(screen.getByText("Can't load the map")).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('the balance refreshes on return to the foreground', async () => {
  const { api } = await renderApp();
  api.getQuota.mockResolvedValue(createSubscribedQuota(30));

  await returnToForeground();

  expect(getButton('30 searches left')).toBeOnTheScreen();
});

test.each([
  [15, 'Shorter stay', 'Off'],
  [225, 'Longer stay', '4 h'],
])('from %d min, "%s" ends the range at %s', async (minOpenMin, buttonName, expected) => {
  await writeRecord('filters', { ...DEFAULT_FILTERS, minOpenMin });
  await renderApp();

  await pressButton(buttonName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(getButton(buttonName)).toBeDisabled();
});

test.each([
  ['Search failed, not charged. Retry.', new Error('timeout')],
  [
    'Your start point is outside Central Helsinki. Not charged.',
    createHttpError(422, { code: 'outside_region' }),
  ],
  [
    'Too many requests from your network, not charged. Try again in 2 min.',
    createHttpError(429, { code: 'rate_limited' }, { 'retry-after': '90' }),
  ],
])('a failed search says "%s"', async (expected, error) => {
  await renderAppAtStation(({ api }) => api.searchPlaces.mockRejectedValue(error));

  await runSearch();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
