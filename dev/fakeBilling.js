import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

const PURCHASES_KEY = 'sandbox-store/purchases';
// Screenshots store 'loading', 'failed' or 'unavailable' here.
const STATE_KEY = 'sandbox-store/state';
const PRODUCTS = [
  { kind: 'subscription', price: '€2.99' },
  { kind: 'pack20', price: '€1.99' },
];

/** Holds `chooseOutcome` while SandboxStoreDialog waits for a choice. */
export const dialogStore = createStore(() => ({ chooseOutcome: null }));

async function askForOutcome() {
  const outcome = await new Promise((chooseOutcome) => dialogStore.setState({ chooseOutcome }));
  dialogStore.setState({ chooseOutcome: null });
  return outcome;
}

async function loadProducts() {
  const state = await AsyncStorage.getItem(STATE_KEY);
  if (state === 'loading') return new Promise(() => undefined);
  if (state === 'failed') throw new Error(`${STATE_KEY} is "failed"`);
  return state === 'unavailable' ? [] : PRODUCTS;
}

async function loadPurchases() {
  return JSON.parse(await AsyncStorage.getItem(PURCHASES_KEY)) ?? [];
}

/** @type {import('../src/account/billing').Billing} */
export const fakeBilling = {
  getProducts: loadProducts,
  restore: loadPurchases,

  async purchase(kind) {
    const outcome = await askForOutcome();
    if (outcome === 'cancel') return null;
    if (outcome === 'failure') throw new Error(`sandbox purchase of kind=${kind} failed`);
    if (outcome === 'invalid') return { kind, storeTransactionId: `invalid-${randomUUID()}` };

    const purchase = { kind, storeTransactionId: `sandbox-${kind}-${randomUUID()}` };
    await AsyncStorage.setItem(
      PURCHASES_KEY,
      JSON.stringify([...(await loadPurchases()), purchase]),
    );
    return purchase;
  },
};
