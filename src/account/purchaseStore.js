import { z } from 'zod';
import { createStore } from 'zustand';
import { getErrorCode } from '../api/httpClient';
import { readRecord, saveRecord } from '../storage/records';
import { showPurchaseOutcome } from './purchaseOutcomes';
import { countSearchesLeft } from './quota';

const PENDING_KEY = 'pendingPurchases';
const purchaseSchema = z.object({
  kind: z.enum(['subscription', 'pack20']),
  storeTransactionId: z.string(),
});

const omitPurchase = (purchases, { storeTransactionId }) =>
  purchases.filter((purchase) => purchase.storeTransactionId !== storeTransactionId);

function summarizeRestore(outcomes) {
  if (outcomes.length === 0) return 'nothingToRestore';
  if (outcomes.includes('pending')) return 'pending';
  return outcomes.includes('credited') ? 'restored' : 'rejected';
}

export async function createPurchaseStore({ api, billing }, { quotaStore }) {
  const storedPurchases = await readRecord(PENDING_KEY, z.array(purchaseSchema));

  function updatePending(editPurchases) {
    const pendingPurchases = editPurchases(store.getState().pendingPurchases);
    store.setState({ pendingPurchases });
    return saveRecord(PENDING_KEY, pendingPurchases);
  }

  /** A purchase stays pending until the server credits or rejects it. */
  async function creditPurchase(purchase) {
    let outcome = 'credited';
    try {
      quotaStore.getState().setQuota(await api.creditPurchase(purchase));
    } catch (error) {
      if (getErrorCode(error) !== 'purchase_rejected') return 'pending';
      outcome = 'rejected';
    }
    await updatePending((pending) => omitPurchase(pending, purchase));
    return outcome;
  }

  async function creditPurchases(purchases) {
    await updatePending((pending) => [...purchases.reduce(omitPurchase, pending), ...purchases]);
    const outcomes = [];
    for (const purchase of purchases) outcomes.push(await creditPurchase(purchase));
    return outcomes;
  }

  /** Runs one store activity at a time, and reports the outcome that runTask resolves to. */
  async function runActivity(activity, runTask) {
    if (store.getState().activity) return;
    store.setState({ activity });
    const outcome = await runTask().catch(() =>
      activity === 'restore' ? 'restoreFailed' : 'failed',
    );
    store.setState({ activity: null });
    const isAccepted = outcome === 'credited' || outcome === 'restored';
    const hasSearches = isAccepted && countSearchesLeft(quotaStore.getState().quota) > 0;
    if (hasSearches) store.getState().closePaywall();
    showPurchaseOutcome(isAccepted && !hasSearches ? 'noSearchesRestored' : outcome);
  }

  const store = createStore((set, get) => ({
    pendingPurchases: storedPurchases ?? [],
    /** @type {'purchase' | 'restore' | 'retry' | null} */
    activity: null,
    isPaywallOpen: false,
    /** @type {'loading' | 'ready' | 'failed'} */
    productStatus: 'loading',
    pricesByKind: {},

    openPaywall() {
      set({ isPaywallOpen: true });
      get().loadProducts();
    },

    closePaywall: () => set({ isPaywallOpen: false }),

    async loadProducts() {
      set({ productStatus: 'loading' });
      try {
        const products = await billing.getProducts();
        set({
          productStatus: 'ready',
          pricesByKind: Object.fromEntries(products.map(({ kind, price }) => [kind, price])),
        });
      } catch {
        set({ productStatus: 'failed', pricesByKind: {} });
      }
    },

    buyProduct: (kind) =>
      runActivity('purchase', async () => {
        const purchase = await billing.purchase(kind);
        return purchase ? (await creditPurchases([purchase]))[0] : 'cancelled';
      }),

    restorePurchases: () =>
      runActivity('restore', async () =>
        summarizeRestore(await creditPurchases(await billing.restore())),
      ),

    async retryPendingPurchases() {
      if (get().pendingPurchases.length === 0) return;
      await runActivity('retry', async () => {
        const outcomes = await creditPurchases(get().pendingPurchases);
        return ['rejected', 'credited', 'pending'].find((outcome) => outcomes.includes(outcome));
      });
    },
  }));
  // A renewal or a refund increases the balance without any purchase activity.
  quotaStore.subscribe(({ quota }, previous) => {
    if (previous.quota && countSearchesLeft(quota) > countSearchesLeft(previous.quota)) {
      store.getState().closePaywall();
    }
  });
  return store;
}
