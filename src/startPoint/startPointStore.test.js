import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeServices, deferNextCall } from '../../test/fakeServices';
import { createFix, STATION } from '../../test/fixtures';
import { createStartPointStore } from './startPointStore';

const TYPED_STATION = { ...STATION, source: 'typed' };

async function launchStore() {
  const services = createFakeServices();
  const { getState } = await createStartPointStore(services);
  return { getState, getFix: services.location.getFix };
}

test('the last five distinct points are remembered, newest first', async () => {
  const { getState } = await launchStore();

  [...'ABCDEFC'].forEach((label) => getState().choosePoint({ ...TYPED_STATION, label }));

  expect(getState().recentPoints.map(({ label }) => label)).toEqual([...'CFEDB']);
});

test('a stored point of another region is not restored', async () => {
  (await launchStore()).getState().choosePoint({ ...TYPED_STATION, lat: 49.4, lon: 8.68 });

  const { getState } = await launchStore();

  expect(getState()).toMatchObject({ startPoint: null, recentPoints: [] });
});

test('the coordinates of a GPS fix are not stored', async () => {
  const { getState } = await launchStore();

  await getState().locateDevice();

  expect(AsyncStorage.setItem.mock.calls).toEqual([
    ['nearfoot/startPoint', '{"version":1,"data":{"source":"gps"}}'],
  ]);
});

test.each([
  [119, 1],
  [121, 2],
])('a search %d s after a fix makes %d fixes in total', async (ageSeconds, expectedCount) => {
  const { getState, getFix } = await launchStore();
  await getState().locateDevice();
  jest.advanceTimersByTime(ageSeconds * 1000);

  await getState().resolveStartPoint();

  expect(getFix).toHaveBeenCalledTimes(expectedCount);
});

test('an old fix is dropped when a new one fails', async () => {
  const { getState, getFix } = await launchStore();
  await getState().locateDevice();
  jest.advanceTimersByTime(121_000);
  getFix.mockResolvedValue({ problem: 'noFix' });

  expect(await getState().resolveStartPoint()).toBeNull();
  expect(getState().startPoint).toBeNull();
});

test('a late fix does not replace a point that was chosen meanwhile', async () => {
  const { getState, getFix } = await launchStore();
  const resolveFix = deferNextCall(getFix);
  const locating = getState().locateDevice();

  getState().choosePoint(TYPED_STATION);
  resolveFix({ fix: createFix() });
  await locating;

  expect(getState().startPoint).toEqual(TYPED_STATION);
});
