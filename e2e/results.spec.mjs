import { expect, test } from './fixtures.mjs';

test('a pin selects its card and scrolls to it', async ({ app }) => {
  await app.searchFromStation();

  await app.pressButton(/^Pin 9,/);

  await expect(app.placeCards.nth(8)).toHaveAttribute('aria-selected', 'true');
  await expect(app.placeCards.nth(8)).toBeInViewport({ ratio: 0.9 });
});

test('Walk there opens walking directions to the place in the browser', async ({
  app,
  context,
  page,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: '' }));
  const responsePromise = page.waitForResponse('**/search');
  await app.searchFromStation();
  const { lat, lon } = (await (await responsePromise).json()).results[0];
  await app.placeCards.first().click();
  const requestPromise = context.waitForEvent('request', (request) =>
    request.isNavigationRequest(),
  );

  await app.pressButton('Walk there');

  expect(Object.fromEntries(new URL((await requestPromise).url()).searchParams)).toMatchObject({
    destination: `${lat.toFixed(6)},${lon.toFixed(6)}`,
    travelmode: 'walking',
  });
});

test.describe('on a phone set to New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("cards show Helsinki's times", async ({ app, server }) => {
    await server.stubProvider({
      places: [{ name: 'Aalto', walkMin: 5, openingHours: '09:00-22:00' }],
    });

    await app.searchFromStation();

    await expect(app.placeCards).toHaveText([/Open · closes 22:00Arrive 17:37/]);
    await expect(app.getText('Times are in Helsinki time')).toBeVisible();
  });
});
