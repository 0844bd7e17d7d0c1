import { screen } from '@testing-library/react-native';
import { createHttpError, createQuota, createSubscribedQuota } from '../../test/fixtures';
import {
  getButton,
  pressButton,
  renderAppAtStation,
  returnToForeground,
  runSearch,
} from '../../test/renderApp';
import { unavailableBilling } from './billing';

async function openPaywall(configureServices) {
  const fakeServices = await renderAppAtStation((services) => {
    services.api.getQuota.mockResolvedValue(createQuota({ freeLeft: 0 }));
    configureServices?.(services);
  });
  await runSearch();
  return fakeServices;
}

test("the subscription leads, at the store's price", async () => {
  await openPaywall();

  expect(screen.getByText('€2.99 / month')).toBeOnTheScreen();
});

test('the pack leads for a subscriber who has run out', async () => {
  await openPaywall(({ api }) => api.getQuota.mockResolvedValue(createSubscribedQuota(0)));

  expect(getButton('Buy 20-search pack')).toBeEnabled();
});

test('a build with no store says that purchases are unavailable', async () => {
  await openPaywall((services) => Object.assign(services, { billing: unavailableBilling }));

  expect(screen.getByText(/Purchases aren't available/)).toBeOnTheScreen();
  expect(getButton('Subscribe')).toBeDisabled();
});

test.each([
  [/Purchase cancelled/, ({ billing }) => billing.purchase.mockResolvedValue(null)],
  [/didn't go through/, ({ billing }) => billing.purchase.mockRejectedValue(new Error('declined'))],
  [
    /didn't confirm/,
    ({ api }) =>
      api.creditPurchase.mockRejectedValue(createHttpError(422, { code: 'purchase_rejected' })),
  ],
])('after the toast %s the Paywall allows another attempt', async (expected, configureServices) => {
  await openPaywall(configureServices);

  await pressButton('Subscribe');

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(getButton('Subscribe')).toBeEnabled();
});

test('a pending purchase blocks a second payment', async () => {
  await openPaywall(({ api }) => api.creditPurchase.mockRejectedValue(new Error('timeout')));

  await pressButton('Subscribe');

  expect(getButton('Subscribe')).toBeDisabled();
});

test('restoring a lapsed subscription says that it has no searches', async () => {
  await openPaywall(({ api, billing }) => {
    billing.restore.mockResolvedValue([{ kind: 'subscription', storeTransactionId: 'lapsed' }]);
    api.creditPurchase.mockResolvedValue(createQuota({ freeLeft: 0 }));
  });

  await pressButton('Restore purchases');

  expect(screen.getByText(/they have no searches left/)).toBeOnTheScreen();
});

test('restoring a subscription that has run out offers the pack', async () => {
  await openPaywall(({ api, billing }) => {
    billing.restore.mockResolvedValue([{ kind: 'subscription', storeTransactionId: 'active' }]);
    api.creditPurchase.mockResolvedValue(createSubscribedQuota(0));
  });

  await pressButton('Restore purchases');

  expect(getButton('Buy 20-search pack')).toBeEnabled();
});

test('a renewal closes the Paywall', async () => {
  const { api } = await openPaywall();
  api.getQuota.mockResolvedValue(createSubscribedQuota(30));

  await returnToForeground();

  expect(screen.queryByText('Keep exploring on foot')).toBeNull();
});
