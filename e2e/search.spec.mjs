import { expect, test } from './fixtures.mjs';

const FAILURE_TEXT = 'Search failed, not charged. Retry.';

/** Lets the next search reach the server, and drops its response. */
function dropNextSearchResponse(page) {
  const dropResponse = async (route) => {
    expect((await route.fetch()).status()).toBe(200);
    await route.abort();
  };
  return page.route('**/search', dropResponse, { times: 1 });
}

test('a search from the central station shows ten routed cafés', async ({ app, page }) => {
  const responsePromise = page.waitForResponse('**/search');

  await app.searchFromStation();

  const { results } = await (await responsePromise).json();
  expect(results.map(({ walkSource }) => walkSource)).toEqual(Array(10).fill('route'));
  await expect(app.placeCards).toContainText(results.map(({ name }) => name));
});

test('a search lowers the balance badge from 5 to 4', async ({ app }) => {
  await expect(app.getButton('5 searches left')).toBeVisible();

  await app.searchFromStation();
  await app.pressButton('Back');

  await expect(app.getButton('4 searches left')).toBeVisible();
});

test('15 minutes keep the places at 5 and 14 minutes, in that order', async ({ app, server }) => {
  await server.stubProvider();

  await app.searchFromStation();

  await expect(app.placeCards).toHaveText([/Near Place5 min/, /Middle Place14 min/]);
});

for (const [stayMinutes, expectedCount] of [
  [45, 0],
  [30, 1],
]) {
  test(`a stay of ${stayMinutes} min finds ${expectedCount} of the places that leave 30`, async ({
    app,
    server,
  }) => {
    await server.stubProvider({
      places: [{ name: 'Aalto', walkMin: 10, openingHours: '09:00-18:12' }],
    });
    await app.pressButton('Longer stay', stayMinutes / 15);

    await app.searchFromStation();

    await expect(app.placeCards).toHaveCount(expectedCount);
  });
}

test('a minimum rating of 4.0 keeps only the place rated 4.2', async ({ app, server }) => {
  await server.stubProvider({
    places: [4.2, 3.9, null].map((rating) => ({ name: 'Aalto', walkMin: 5, rating })),
  });
  await app.chooseOption('Rated 4.0 or more');

  await app.searchFromStation();

  await expect(app.placeCards).toHaveText([/4\.2/]);
});

test('25 matches show as 10 cards', async ({ app, server }) => {
  await server.stubProvider({ places: Array(25).fill({ name: 'Aalto', walkMin: 5 }) });

  await app.searchFromStation();

  await expect(app.placeCards).toHaveCount(10);
});

test('a provider error leaves the balance at 3', async ({ app, server }) => {
  await app.spendSearches(2);
  await server.stubProvider({ failureMode: 'error' });
  await app.chooseStation();

  await app.pressButton('Search');

  await expect(app.getText(FAILURE_TEXT)).toBeVisible();
  await expect(app.getButton('3 searches left')).toBeVisible();
  expect(await server.getQuota(await app.getInstallId())).toMatchObject({ freeLeft: 3 });
});

test('a dropped response and its retry cost one search', async ({ app, page }) => {
  await dropNextSearchResponse(page);
  await app.chooseStation();
  await app.pressButton('Search');

  await app.pressButton('Retry');
  await app.pressButton('Back');

  await expect(app.getButton('4 searches left')).toBeVisible();
});

test('a dropped response with no retry costs nothing after a restart', async ({ app, page }) => {
  await dropNextSearchResponse(page);
  await app.chooseStation();
  await app.pressButton('Search');
  await app.getText(FAILURE_TEXT).waitFor();
  const responsePromise = page.waitForResponse('**/quota');

  await app.launchApp();

  expect(await (await responsePromise).json()).toMatchObject({ freeLeft: 5 });
});

test('Search is disabled only while offline', async ({ app, context }) => {
  await app.chooseStation();

  await context.setOffline(true);
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getButton('Search')).toBeDisabled();
  await context.setOffline(false);
  await expect(app.getButton('Search')).toBeEnabled();
});

test('filters and the start point are restored on launch', async ({ app, page }) => {
  await app.chooseStation();
  await app.chooseOption('Pharmacy');
  await app.dragElement(page.getByRole('slider'), { x: 170 });

  await app.launchApp();

  await expect(page.getByRole('radio', { name: 'Pharmacy' })).toBeChecked();
  await expect(page.getByRole('slider')).toHaveAccessibleName('Walk up to 60 minutes');
  await expect(app.getButton(/^Start point: Helsinki Central/)).toBeVisible();
});
