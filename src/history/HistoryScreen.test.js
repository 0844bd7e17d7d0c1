import { fireEvent, screen } from '@testing-library/react-native';
import { createEntry, createFix, createQuota, STATION } from '../../test/fixtures';
import {
  advanceTime,
  getButton,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
} from '../../test/renderApp';
import { writeRecord } from '../storage/records';

const LAST_WEEK = '2027-01-05T15:32:00Z';

async function openHistory(...entries) {
  await Promise.all(entries.map((entry) => writeRecord(`history/${entry.request.id}`, entry)));
  const services = await renderApp();
  await openTab('History');
  return services;
}

test('entries are grouped by day, newest first', async () => {
  await openHistory(createEntry({ fetchedAt: LAST_WEEK }), createEntry(), createEntry());

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'History',
    'Today',
    'Tue 5 Jan',
  ]);
});

test('an entry from last week reads as of that time', async () => {
  await openHistory(createEntry({ fetchedAt: LAST_WEEK }));

  await pressButton(/^Café/);

  expect(screen.getByText(/^Data from Tue 5 Jan, 17:32/)).toBeOnTheScreen();
  expect(screen.getByText(/^Was open until/)).toBeOnTheScreen();
});

test('Search again takes a new fix for a GPS entry', async () => {
  const { api } = await openHistory(
    createEntry({ request: { startSource: 'gps', maxWalkMin: 40 } }),
  );
  await pressButton(/^Café/);

  await pressButton('Search again');

  expect(api.searchPlaces.mock.calls).toMatchObject([
    [{ startLat: createFix().lat, maxWalkMin: 40 }],
  ]);
});

test('Search again for a GPS entry with 0 left is ready after the purchase', async () => {
  const { api } = await openHistory(createEntry({ request: { startSource: 'gps' } }));
  api.getQuota.mockResolvedValue(createQuota({ freeLeft: 0 }));
  await returnToForeground();
  await pressButton(/^Café/);

  await pressButton('Search again');
  await pressButton('Subscribe');

  expect(screen.getByLabelText('Search')).toBeEnabled();
});

test('a screen reader can delete an entry', async () => {
  await openHistory(createEntry());

  fireEvent(getButton(/^Café/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await advanceTime();

  expect(screen.getByText('No searches yet.')).toBeOnTheScreen();
});

test.each([
  ['Cancel', 1],
  ['Clear history', 0],
])(
  'Clear all and then "%s" leaves %d entries and recent points',
  async (buttonName, expectedCount) => {
    await writeRecord('recentStartPoints', [{ ...STATION, source: 'typed' }]);
    await openHistory(createEntry());

    await pressButton('Clear all');
    await pressButton(buttonName);

    expect(screen.queryAllByText('1 place')).toHaveLength(expectedCount);
    await openTab('Search');
    await pressButton(/^Start point/);
    expect(screen.queryAllByText(STATION.label)).toHaveLength(expectedCount);
  },
);
