import { screen } from '@testing-library/react-native';
import { createFix, createPlace, createQuota, SEARCH_TIME, STATION } from '../../test/fixtures';
import {
  advanceTime,
  chooseOption,
  getButton,
  pressButton,
  renderApp,
  renderAppAtStation,
  runSearch,
} from '../../test/renderApp';
import { writeRecord } from '../storage/records';

async function showResults(places, excludedCounts = null) {
  const results = places.map((place, index) => createPlace({ ...place, placeId: `node/${index}` }));
  const response = { ...SEARCH_TIME, results, excludedCounts, quota: createQuota() };
  const services = await renderAppAtStation(({ api }) =>
    api.searchPlaces.mockResolvedValue(response),
  );
  await runSearch();
  return services;
}

test('a full list is titled as the nearest, with its real range', async () => {
  await showResults([{ walkMin: 1 }, ...Array(9).fill({ walkMin: 3 })]);

  expect(screen.getByText('10 nearest cafés')).toBeOnTheScreen();
  expect(screen.getByText('1–3 min from Central Railway Station')).toBeOnTheScreen();
});

test.each([0, 1])('a list of %d says what the filters left out', async (placeCount) => {
  await showResults(Array(placeCount).fill({}), { closed: 2, hoursUnknown: 1, unrated: 0 });

  expect(screen.getByText('2 are closed')).toBeOnTheScreen();
  expect(screen.getByText('1 has unknown hours')).toBeOnTheScreen();
});

test('an empty list leads back to the filters', async () => {
  await showResults([]);

  await pressButton('Back to filters');

  expect(screen.getByText('Walk up to')).toBeOnTheScreen();
});

test('numbers follow the sort switch', async () => {
  await showResults([
    { name: 'Near', rating: 3 },
    { name: 'Best', rating: 5 },
  ]);

  await chooseOption('Rating');

  expect(getButton(/^1\. Best/)).toBeOnTheScreen();
});

test('an estimated walk says "about"', async () => {
  await showResults([{ walkSource: 'estimate' }]);

  expect(screen.getByText('about 5 min')).toBeOnTheScreen();
});

test('the arrival time advances while the results stay on screen', async () => {
  await showResults([{ walkMin: 10 }]);

  await advanceTime(14 * 60_000);

  expect(screen.getByText(/Arrive 17:56/)).toBeOnTheScreen();
});

test('a place that is no longer reachable in time gets a warning', async () => {
  await showResults([{ walkMin: 10, closesAt: '2027-01-13T17:50:00+02:00' }]);

  await advanceTime(8 * 60_000);

  expect(screen.getByText('Closes before you arrive')).toBeOnTheScreen();
});

test('a coarse fix that the search itself took shows its warning', async () => {
  await writeRecord('startPoint', { source: 'gps' });
  const { location } = await renderApp();
  await advanceTime(3 * 60_000);
  location.getFix.mockResolvedValue({ fix: createFix({ accuracyM: 3000 }) });

  await runSearch();

  expect(getButton(/^1\. Aalto/)).toBeOnTheScreen();
  expect(screen.getByText(/Your location may be off by 3/)).toBeOnTheScreen();
});

test('results that stay on screen for over 15 minutes read as past', async () => {
  await showResults([{}]);

  await advanceTime(16 * 60_000);

  expect(screen.getByText('Was open until 22:00')).toBeOnTheScreen();
});

test('results read as past once one of their places has closed', async () => {
  await showResults([{ closesAt: '2027-01-13T17:40:00+02:00' }]);

  await advanceTime(9 * 60_000);

  expect(screen.getByText('Was open until 17:40')).toBeOnTheScreen();
});

test('Walk there passes a typed start point as the origin', async () => {
  const { directions } = await showResults([{ lat: 60.165 }]);
  await pressButton(/^1\. Aalto/);

  await pressButton('Walk there');

  expect(directions.openWalk.mock.lastCall).toMatchObject([{ lat: 60.165 }, { lat: STATION.lat }]);
});
