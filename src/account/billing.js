/**
 * @typedef {import('../api/schema').components['schemas']['PurchaseRequest']} Purchase
 *
 * @typedef {object} Billing
 * @property {() => Promise<{kind: Purchase['kind'], price: string}[]>} getProducts
 * @property {(kind: Purchase['kind']) => Promise<Purchase | null>} purchase
 *   Resolves to null when the user cancels, and rejects when the store fails.
 * @property {() => Promise<Purchase[]>} restore
 */

/** @type {Billing} The Billing of a build that is connected to no store. */
export const unavailableBilling = {
  getProducts: async () => [],
  purchase: (kind) => Promise.reject(new Error(`no store offers kind=${kind}`)),
  restore: async () => [],
};
