import { createDirections } from './directions';

const PLACE = { lat: 60.168, lon: 24.943 };
const ORIGIN = { lat: 60.17, lon: 24.94 };

test.each([
  ['android', ORIGIN, 'google.navigation:q=60.168000,24.943000&mode=w'],
  ['ios', null, 'http://maps.apple.com/?dirflg=w&daddr=60.168000,24.943000'],
  [
    'ios',
    ORIGIN,
    'http://maps.apple.com/?dirflg=w&daddr=60.168000,24.943000&saddr=60.170000,24.940000',
  ],
])('%s with the origin %j opens %s', async (platform, origin, expected) => {
  const openApp = jest.fn(async () => undefined);

  await createDirections({ platform, openApp }).openWalk(PLACE, origin);

  expect(openApp).toHaveBeenCalledWith(expected);
});

test('the browser opens when the map app cannot', async () => {
  const openApp = jest.fn().mockRejectedValue(new Error('no activity found'));
  const openBrowser = jest.fn();

  await createDirections({ platform: 'android', openApp, openBrowser }).openWalk(PLACE, ORIGIN);

  expect(openBrowser).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=60.168000%2C24.943000&travelmode=walking&origin=60.170000%2C24.940000',
  );
});
