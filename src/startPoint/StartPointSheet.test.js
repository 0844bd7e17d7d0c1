import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { deferNextCall } from '../../test/fakeServices';
import { createFix, STATION } from '../../test/fixtures';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  returnToForeground,
} from '../../test/renderApp';
import { writeRecord } from '../storage/records';

async function openSheet(configureServices) {
  const services = await renderApp(configureServices);
  await pressButton(/^Start point/);
  return services;
}

async function typeText(text, delayMs = 300) {
  fireEvent.changeText(screen.getByLabelText('Type a place'), text);
  await advanceTime(delayMs);
}

describe('typed place', () => {
  test('only three or more characters that rest for 300 ms are sent', async () => {
    const { geo } = await openSheet();

    await typeText('ce ');
    await typeText('cen', 299);
    await typeText('cent');

    expect(geo.suggestLocations.mock.calls.map(([text]) => text)).toEqual(['cent']);
  });

  test('a superseded request is aborted and its response ignored', async () => {
    const { geo } = await openSheet();
    const resolveFirstRequest = deferNextCall(geo.suggestLocations);
    await typeText('kam');
    await typeText('central');

    resolveFirstRequest([{ ...STATION, label: 'Kamppi' }]);
    await advanceTime();

    expect(geo.suggestLocations.mock.calls[0][1].signal.aborted).toBe(true);
    expect(screen.queryByText('Kamppi')).toBeNull();
  });

  test('a failed request can be retried', async () => {
    await openSheet(({ geo }) => geo.suggestLocations.mockRejectedValueOnce(new Error('timeout')));
    await typeText('central');
    expect(screen.getByText("Can't load suggestions")).toBeOnTheScreen();

    await pressButton('Retry');
    await advanceTime(300);

    expect(screen.getByText(STATION.label)).toBeOnTheScreen();
  });

  test('coordinates outside the region give a message that names it', async () => {
    await openSheet(({ geo }) =>
      geo.suggestLocations.mockResolvedValue([{ ...STATION, lat: 40.7 }]),
    );

    await typeText('40.7, 24.9');

    expect(screen.getByText(/No match in Central Helsinki/)).toBeOnTheScreen();
  });
});

describe('current location', () => {
  test('a first launch does not touch the location', async () => {
    const { location } = await openSheet();

    expect(location.getFix).not.toHaveBeenCalled();
  });

  test('a restored current location takes a new fix without a prompt', async () => {
    await writeRecord('startPoint', { source: 'gps' });

    const { location } = await renderApp();

    expect(location.getFix.mock.calls).toEqual([[{ canPrompt: false }]]);
  });

  test('a permission granted in Settings takes effect on return', async () => {
    await openSheet(({ location }) => location.getFix.mockResolvedValueOnce({ problem: 'denied' }));
    await pressButton('Current location');
    await pressButton('Settings');

    await returnToForeground();

    expect(getButton(/^Start point: Current location/)).toBeOnTheScreen();
  });

  test('a late fix does not discard typed text', async () => {
    const { location } = await openSheet();
    const resolveFix = deferNextCall(location.getFix);
    await pressButton('Current location');
    await typeText('central');

    resolveFix({ fix: createFix() });
    await advanceTime();

    expect(screen.getByDisplayValue('central')).toBeOnTheScreen();
  });

  test('an accuracy of 3,000 m warns and still allows a search', async () => {
    await openSheet(({ location }) =>
      location.getFix.mockResolvedValue({ fix: createFix({ accuracyM: 3000 }) }),
    );

    await pressButton('Current location');

    expect(screen.getByText(/may be off by 3.0.km/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Search')).toBeEnabled();
  });
});

test("Android's back button closes the sheet", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.queryByLabelText('Type a place')).toBeNull();
});
