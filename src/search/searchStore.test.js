import { createFakeServices, deferNextCall } from '../../test/fakeServices';
import { createHttpError, createQuota, STATION } from '../../test/fixtures';
import { createStores } from '../createStores';
import { writeRecord } from '../storage/records';

async function launchStores() {
  const services = createFakeServices();
  const { searchStore, quotaStore, startPointStore } = await createStores(services);
  return {
    api: services.api,
    runSearch: searchStore.getState().runSearch,
    refreshQuota: quotaStore.getState().refreshQuota,
    choosePoint: startPointStore.getState().choosePoint,
    getFailure: () => searchStore.getState().failure,
    getFreeLeft: () => quotaStore.getState().quota.freeLeft,
  };
}

const listRequestIds = (api) => api.searchPlaces.mock.calls.map(([request]) => request.id);

test('a double tap sends one search', async () => {
  const { api, runSearch } = await launchStores();

  await Promise.all([runSearch(), runSearch()]);

  expect(api.searchPlaces).toHaveBeenCalledTimes(1);
});

test.each([new Error('timeout'), createHttpError(409), createHttpError(502)])(
  'after %s, a retry refunds the first attempt and has a new id',
  async (error) => {
    const { api, runSearch } = await launchStores();
    api.searchPlaces.mockRejectedValueOnce(error);

    await runSearch();
    await runSearch();

    const [firstId, secondId] = listRequestIds(api);
    expect(api.refundSearch.mock.calls).toEqual([[firstId]]);
    expect(secondId).not.toBe(firstId);
  },
);

test('no search is sent while a refund keeps failing', async () => {
  const { api, runSearch } = await launchStores();
  api.searchPlaces.mockRejectedValue(new Error('timeout'));
  api.refundSearch.mockRejectedValue(new Error('timeout'));

  await runSearch();
  await runSearch();

  expect(api.searchPlaces).toHaveBeenCalledTimes(1);
});

test('a search that was running when the app closed is refunded at the next launch', async () => {
  const firstLaunch = await launchStores();
  deferNextCall(firstLaunch.api.searchPlaces);
  firstLaunch.runSearch();
  await jest.advanceTimersByTimeAsync(0);

  const { api, refreshQuota } = await launchStores();
  await refreshQuota();

  expect(api.refundSearch.mock.calls).toEqual([listRequestIds(firstLaunch.api)]);
});

test('a running search is not refunded', async () => {
  const { api, runSearch, refreshQuota } = await launchStores();
  deferNextCall(api.searchPlaces);
  runSearch();
  await jest.advanceTimersByTimeAsync(0);

  await refreshQuota();

  expect(api.refundSearch).not.toHaveBeenCalled();
});

test('a search that succeeded is not refunded at the next launch', async () => {
  await (await launchStores()).runSearch();

  const { api, refreshQuota } = await launchStores();
  await refreshQuota();

  expect(api.refundSearch).not.toHaveBeenCalled();
});

test('a slow balance response does not undo a search', async () => {
  const { api, runSearch, refreshQuota, getFreeLeft } = await launchStores();
  const resolveQuota = deferNextCall(api.getQuota);
  const refreshing = refreshQuota();

  await runSearch();
  resolveQuota(createQuota({ freeLeft: 5 }));
  await refreshing;

  expect(getFreeLeft()).toBe(4);
});

test('a stale balance of 0 does not block a search', async () => {
  await writeRecord('quota', createQuota({ freeLeft: 0 }));
  const { runSearch } = await launchStores();

  expect(await runSearch()).toHaveProperty('entry');
});

test('a balance of 0 that cannot be confirmed does not block a search', async () => {
  await writeRecord('quota', createQuota({ freeLeft: 0 }));
  const { api, runSearch } = await launchStores();
  api.getQuota.mockRejectedValue(new Error('timeout'));

  expect(await runSearch()).toHaveProperty('entry');
});

test('a refresh and a retry share one refund', async () => {
  const { api, runSearch, refreshQuota } = await launchStores();
  api.searchPlaces.mockRejectedValueOnce(new Error('timeout'));
  await runSearch();

  await Promise.all([refreshQuota(), runSearch()]);

  expect(api.refundSearch).toHaveBeenCalledTimes(1);
});

test('a 402 response asks for the Paywall with its balance', async () => {
  const { api, runSearch, getFreeLeft } = await launchStores();
  api.searchPlaces.mockRejectedValue(
    createHttpError(402, { code: 'quota_exhausted', quota: createQuota({ freeLeft: 0 }) }),
  );

  expect(await runSearch()).toEqual({ isExhausted: true });
  expect(getFreeLeft()).toBe(0);
});

test('a balance that was read during a lost search is not shown', async () => {
  await writeRecord('quota', createQuota({ freeLeft: 1 }));
  const { api, runSearch, refreshQuota, getFreeLeft } = await launchStores();
  api.getQuota.mockResolvedValue(createQuota({ freeLeft: 0 }));
  api.searchPlaces.mockImplementation(async () => {
    await refreshQuota();
    throw new Error('timeout');
  });

  await runSearch();

  expect(getFreeLeft()).toBe(1);
});

test('a new start point clears an outside_region failure', async () => {
  const { api, runSearch, choosePoint, getFailure } = await launchStores();
  api.searchPlaces.mockRejectedValue(createHttpError(422, { code: 'outside_region' }));
  await runSearch();

  choosePoint({ ...STATION, source: 'typed' });

  expect(getFailure()).toBeNull();
});
