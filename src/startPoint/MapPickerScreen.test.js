import { act, screen } from '@testing-library/react-native';
import { deferNextCall } from '../../test/fakeServices';
import { createFix, REGION, STATION } from '../../test/fixtures';
import {
  advanceTime,
  getButton,
  pressButton,
  renderApp,
  renderAppAtStation,
} from '../../test/renderApp';
import { isInsideBounds } from '../map/geometry';

const getCanvasProps = () => screen.getByTestId('map-canvas').props;

async function openPicker() {
  await pressButton(/^Start point/);
  await pressButton('Pick on map');
  act(() =>
    screen
      .getByTestId('map')
      .props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }),
  );
}

test('the picker opens on the last start point', async () => {
  await renderAppAtStation();

  await openPicker();

  expect(getCanvasProps().camera.center.lat).toBe(STATION.lat);
});

test('with no start point the picker opens on the device location', async () => {
  await renderApp();

  await openPicker();

  expect(getCanvasProps().camera.center.lat).toBe(createFix().lat);
});

test('a camera that leaves the region returns to its border', async () => {
  await renderAppAtStation();
  await openPicker();

  act(() => getCanvasProps().gestures.onMoveEnd({ lat: 61, lon: 24.95 }));

  expect(isInsideBounds(getCanvasProps().camera.center, REGION.bounds)).toBe(true);
  expect(getCanvasProps().camera.center.lat).toBeCloseTo(REGION.bounds.north, 3);
});

test('a failed lookup labels the point with its coordinates', async () => {
  await renderAppAtStation(({ geo }) => geo.findLabel.mockRejectedValue(new Error('status=404')));
  await openPicker();

  await pressButton('Use this point');
  await advanceTime(300);

  expect(getButton(/^Start point: 60.17130, 24.94150/)).toBeOnTheScreen();
});

test('a late fix does not move a pin that was dragged meanwhile', async () => {
  const { location } = await renderAppAtStation();
  await openPicker();
  const resolveFix = deferNextCall(location.getFix);
  await pressButton('Move to my location');

  act(() => getCanvasProps().gestures.onDrag());
  resolveFix({ fix: createFix() });
  await advanceTime();

  expect(getCanvasProps().camera.center.lat).toBe(STATION.lat);
});

test('a map with insufficient disk space asks for storage', async () => {
  await renderApp(({ installTiles }) => installTiles.mockRejectedValue({ isStorageFull: true }));

  await openPicker();

  expect(screen.getByText('Free up some storage to see the map')).toBeOnTheScreen();
});
