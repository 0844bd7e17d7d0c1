import { expect, test } from './fixtures.mjs';

test('an entry that was swiped away stays deleted after a restart', async ({ app, page }) => {
  await app.chooseStation();
  for (const category of ['Café', 'Bar', 'Pharmacy']) {
    await app.chooseOption(category);
    await app.runSearch();
    await app.pressButton('Back');
  }
  await app.openTab('History');

  await app.dragElement(app.historyEntries.nth(1), { x: -150 });
  await page.getByTestId('delete-entry').nth(1).click();
  await app.launchApp();
  await app.openTab('History');

  await expect(app.historyEntries).toHaveText([/Pharmacy/, /Café/]);
});

test('stored results and their map open offline', async ({ app, context, page }) => {
  await app.searchFromStation();
  await app.pressButton('Back');
  await context.setOffline(true);

  await app.openTab('History');
  await app.historyEntries.click();

  await expect(app.placeCards).toHaveCount(10);
  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
});

test('Search again refills the filters and uses one search', async ({ app, page }) => {
  await app.searchFromStation();
  await app.pressButton('Back');
  await app.chooseOption('Bar');
  await app.openTab('History');
  await app.historyEntries.click();

  await app.pressButton('Search again');
  await app.getText(/^Arrive /).waitFor();
  await app.pressButton('Back');

  await expect(page.getByRole('radio', { name: 'Café' })).toBeChecked();
  await expect(app.getButton('3 searches left')).toBeVisible();
});
