import { expect, test } from './fixtures.mjs';

test('a fresh install has 5 free searches, no subscription and no history', async ({
  app,
  page,
}) => {
  await app.openTab('Account');
  await expect(page.getByLabel('Free: 5 left')).toBeVisible();
  await expect(app.getText('No subscription')).toBeVisible();

  await app.openTab('History');
  await expect(app.getText('No searches yet.')).toBeVisible();
});

test('the search after the last free one opens the Paywall', async ({ app }) => {
  await app.spendSearches(4);
  await app.searchFromStation();
  await app.pressButton('Back');
  await expect(app.getButton('0 searches left')).toBeVisible();

  await app.pressButton('Search');

  await expect(app.getText("You've used your 5 free searches.")).toBeInViewport();
});

test('subscribing returns to the screen that opened the Paywall', async ({ app }) => {
  await app.spendSearches(5);
  await app.chooseStation();
  await app.pressButton('Search');

  await app.buyProduct('Subscribe');

  await expect(app.getButton('30 searches left')).toBeVisible();
});

test('a pack credits 20 searches, and its replay no more', async ({ app, page }) => {
  await app.buyFromAccount('Subscribe');
  await app.getText(/^Active$/).waitFor();
  await app.spendSearches(35);

  await app.buyFromAccount('Buy 20-search pack');
  await expect(page.getByLabel('Packs: 20 left')).toBeVisible();
  await app.getButton('Close').waitFor({ state: 'detached' });
  await app.pressButton('Restore purchases');

  await expect(app.getText('Purchases restored.')).toBeInViewport();
  await expect(page.getByLabel('Packs: 20 left')).toBeVisible();
});

test('a purchase made while the server is down is credited after a restart', async ({
  app,
  page,
}) => {
  await page.route('**/purchases', (route) => route.abort(), { times: 1 });
  await app.buyFromAccount('Subscribe');
  await expect(app.getText('Purchase pending')).toBeVisible();

  await app.launchApp();

  await expect(app.getButton('35 searches left')).toBeVisible();
});

test('Restore purchases moves the subscription to a new install', async ({ app, page }) => {
  await app.buyFromAccount('Subscribe');
  await app.getText(/^Active$/).waitFor();
  await app.spendSearches(7);
  await page.evaluate(() => localStorage.removeItem('nearfoot/installId'));
  await app.launchApp();
  await app.openTab('Account');
  await app.getText('No subscription').waitFor();

  await app.pressButton('Restore purchases');

  await expect(page.getByLabel('Monthly: 28 left')).toBeVisible();
});
