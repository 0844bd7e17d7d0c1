import { createFakeServices, deferNextCall } from '../../test/fakeServices';
import { createHttpError } from '../../test/fixtures';
import { createStores } from '../createStores';

async function launchStore() {
  const services = createFakeServices();
  const { purchaseStore } = await createStores(services);
  return { api: services.api, ...purchaseStore.getState() };
}

test('a purchase is stored before the server answers', async () => {
  const { api, buyProduct } = await launchStore();
  deferNextCall(api.creditPurchase);

  buyProduct('pack20');
  await jest.advanceTimersByTimeAsync(0);

  expect((await launchStore()).pendingPurchases).toEqual([
    { kind: 'pack20', storeTransactionId: 'transaction-1' },
  ]);
});

test('a credited purchase is no longer pending', async () => {
  await (await launchStore()).buyProduct('pack20');

  expect((await launchStore()).pendingPurchases).toEqual([]);
});

test.each([
  [createHttpError(422, { code: 'purchase_rejected' }), 0],
  [createHttpError(503, { code: 'billing_unavailable' }), 1],
  [createHttpError(429, { code: 'rate_limited' }), 1],
  [new Error('timeout'), 1],
])('%s leaves %d pending', async (error, expectedCount) => {
  const { api, buyProduct } = await launchStore();
  api.creditPurchase.mockRejectedValue(error);

  await buyProduct('pack20');

  expect((await launchStore()).pendingPurchases).toHaveLength(expectedCount);
});
