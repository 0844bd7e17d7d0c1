import { stallRequests, test } from './capture.mjs';

test('subscription and pack', async ({ app, page, server, context, captureScreen }) => {
  await app.chooseStation();
  await app.openTab('Account');
  await app.pressButton('Restore purchases');
  await captureScreen('account-nothing-to-restore');
  await app.spendSearches(5);
  await app.pressButton('Search');
  await captureScreen('paywall');
  const requestPromise = page.waitForRequest('**/purchases');
  await app.buyProduct('Subscribe');
  await captureScreen('paywall-success');
  await app.spendSearches(12);
  await app.openTab('Account');
  await captureScreen('account');
  await app.spendSearches(18);
  await app.pressButton('Search');
  await captureScreen('paywall-pack');
  await app.buyProduct('Buy 20-search pack');
  await server.cancelSubscription((await requestPromise).postDataJSON().storeTransactionId);
  await server.setClock('2027-03-01T12:00:00Z');
  await app.launchApp();
  await app.openTab('Account');
  await app.getText('No subscription').waitFor();
  await context.setOffline(true);
  await captureScreen('account-lapsed-offline');
});

test('purchase outcomes', async ({ app, page, captureScreen }) => {
  await app.buyFromAccount('Subscribe', 'Cancel');
  await captureScreen('paywall-cancelled');
  await app.buyProduct('Subscribe', 'Fail');
  await captureScreen('paywall-failed');
  await app.buyProduct('Subscribe', 'Return an invalid receipt');
  await captureScreen('paywall-rejected');
  await app.launchApp();
  await stallRequests(page, '**/purchases');
  await app.buyFromAccount('Subscribe');
  await captureScreen('paywall-buying');
  await app.getButton('Check now').waitFor();
  await captureScreen('paywall-pending');
});

for (const storeState of ['loading', 'failed', 'unavailable']) {
  test(`store ${storeState}`, async ({ app, page, captureScreen }) => {
    await page.evaluate((state) => localStorage.setItem('sandbox-store/state', state), storeState);
    await app.openTab('Account');
    await app.pressButton('Subscribe');
    await captureScreen(`paywall-store-${storeState}`);
  });
}
