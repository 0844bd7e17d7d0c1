import { ESPLANADI, NEW_YORK } from '../fixtures.mjs';
import { stallRequests, test } from './capture.mjs';

test('typed place', async ({ app, page, captureScreen }) => {
  await app.openStartPointSheet();
  await captureScreen('start-first');
  await app.typePlace('bulevardi 13');
  await app.pressButton(/^Bulevardi 13 Address/);
  await app.openStartPointSheet();
  await app.typePlace('central station');
  await captureScreen('start-suggestions');
  await app.pressButton(/^Helsinki Central Railway Station/);
  await app.chooseCurrentLocation(null);
  await captureScreen('start-denied');
  await app.typePlace('times square new york');
  await captureScreen('start-no-match');
  await stallRequests(page, '**/geo/suggest*');
  await app.typePlace('kamppi');
  await captureScreen('start-loading');
  await page.route('**/geo/suggest*', (route) => route.abort());
  await app.typePlace('kluuvi');
  await captureScreen('start-failed');
});

test('no fix', async ({ app, page, captureScreen }) => {
  await page.evaluate(
    () => Object.assign(navigator.geolocation, { getCurrentPosition: () => undefined }) && null,
  );
  await app.chooseCurrentLocation(ESPLANADI);
  await captureScreen('start-locating');
  await app.getButton('Try again').waitFor();
  await captureScreen('start-no-fix');
  await page.evaluate(() => delete Object.getPrototypeOf(navigator).geolocation);
  await app.pressButton('Try again');
  await captureScreen('start-services-off');
});

test('outside the region', async ({ app, page, context, captureScreen }) => {
  await app.chooseCurrentLocation(NEW_YORK);
  await captureScreen('start-outside');
  await app.pressButton('Open map');
  await captureScreen('picker');
  await app.dragElement(page.getByTestId('map').last(), { y: -150, isReleased: false });
  await captureScreen('picker-moving');
  await page.mouse.up();
  await context.setOffline(true);
  await app.pressButton('Move to my location');
  await captureScreen('picker-offline-outside');
});
