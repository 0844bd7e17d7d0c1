import { ESPLANADI } from '../fixtures.mjs';
import { test } from './capture.mjs';

test('search', async ({ app, page, server, context, captureScreen }) => {
  await captureScreen('search-first-launch');
  await app.chooseStation();
  await page.getByRole('switch').click();
  await app.pressButton('Longer stay', 3);
  await captureScreen('search');
  await server.stubProvider({ failureMode: 'hang' });
  await app.pressButton('Search');
  await captureScreen('search-running');
  await app.getButton('Retry').waitFor();
  await captureScreen('search-failed');
  await page.route('**/search', (route) =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  );
  await app.pressButton('Retry');
  await captureScreen('search-rate-limited');
  await context.setOffline(true);
  await captureScreen('search-offline');
});

test('warnings', async ({ app, page, captureScreen }) => {
  const categories = [{ id: 'cafe', placeCount: 9, withHoursCount: 9, withRatingCount: 0 }];
  await page.route('**/region', (route) =>
    route.fulfill({ json: { name: 'Central Helsinki', categories } }),
  );
  await app.chooseOption('Rated 4.0 or more');
  await app.launchApp();
  await app.chooseCurrentLocation({ ...ESPLANADI, accuracy: 3000 });
  await captureScreen('search-warnings');
});

test('errors', async ({ app, page, captureScreen }) => {
  await page.route(/tiles\.zip|quota$/, (route) => route.abort());
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await captureScreen('search-no-map-no-balance');
  await app.openTab('Account');
  await captureScreen('account-no-balance');
  await page.route(/Inter_800ExtraBold\.ttf/, (route) => route.abort());
  await page.reload();
  await app.getButton('Restart').waitFor();
  await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });
  await captureScreen('error');
  app.errors.length = 0;
});
