import * as Location from 'expo-location';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 60.17, longitude: 24.94, accuracy: 12 }, timestamp: 1000 };
const FIX = { lat: 60.17, lon: 24.94, accuracyM: 12, fixedAt: 1000 };

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

test('a granted permission gives a fix', async () => {
  expect(await deviceLocation.getFix({ canPrompt: true })).toEqual({ fix: FIX });
});

test('a refused permission is reported as denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'denied',
  });

  expect(await deviceLocation.getFix({ canPrompt: true })).toEqual({ problem: 'denied' });
});

test('disabled location services are reported', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await deviceLocation.getFix({ canPrompt: true })).toEqual({ problem: 'servicesOff' });
});

test('the permission is not requested without canPrompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'undetermined',
  });

  expect(await deviceLocation.getFix({ canPrompt: false })).toEqual({ problem: 'notAsked' });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [null, { problem: 'noFix' }],
  [POSITION, { fix: FIX }],
])('after 10 s the last known position decides (%#)', async (lastPosition, expected) => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  Location.getLastKnownPositionAsync.mockResolvedValue(lastPosition);

  const result = deviceLocation.getFix({ canPrompt: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual(expected);
});
