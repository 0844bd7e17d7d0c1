import { createPurchaseStore } from './account/purchaseStore';
import { createQuotaStore } from './account/quotaStore';
import { createHistoryStore } from './history/historyStore';
import { createTileStore } from './map/tileStore';
import { createSearchStore } from './search/searchStore';
import { createStartPointStore } from './startPoint/startPointStore';

/** Resolves once every store holds its stored state, so no screen ever shows a default first. */
export async function createStores(services) {
  const [historyStore, quotaStore, startPointStore] = await Promise.all([
    createHistoryStore(),
    createQuotaStore(services),
    createStartPointStore(services),
  ]);
  const stores = { historyStore, quotaStore, startPointStore };
  const [purchaseStore, searchStore] = await Promise.all([
    createPurchaseStore(services, stores),
    createSearchStore(services, stores),
  ]);
  return { ...stores, purchaseStore, searchStore, tileStore: createTileStore(services) };
}
