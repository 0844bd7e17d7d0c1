import { z } from 'zod';
import { createStore } from 'zustand';
import { readRecord, saveRecord } from '../storage/records';
import { countSearchesLeft, quotaSchema } from './quota';

const QUOTA_KEY = 'quota';
const UNCONFIRMED_IDS_KEY = 'unconfirmedSearchIds';

/** Every 4xx except 409 means that the server deducted nothing. */
const isCertainlyUncharged = ({ response }) =>
  response?.status >= 400 && response.status < 500 && response.status !== 409;

export async function createQuotaStore({ api }) {
  const [storedQuota, storedIds] = await Promise.all([
    readRecord(QUOTA_KEY, quotaSchema),
    readRecord(UNCONFIRMED_IDS_KEY, z.array(z.uuid())),
  ]);
  // A search is unconfirmed from before it is sent until its results are stored or it is refunded.
  const unconfirmedIds = new Set(storedIds);
  let runningSearchId = null;
  let runningRefunds = null;
  let changeCount = 0;

  const saveUnconfirmedIds = () => saveRecord(UNCONFIRMED_IDS_KEY, [...unconfirmedIds]);

  async function confirmSearch(requestId, quota) {
    if (quota) store.getState().setQuota(quota);
    unconfirmedIds.delete(requestId);
    await saveUnconfirmedIds();
  }

  async function sendRefunds() {
    for (const requestId of unconfirmedIds) {
      if (requestId !== runningSearchId)
        await confirmSearch(requestId, await api.refundSearch(requestId));
    }
  }

  /** Concurrent callers share one run, so no refund can answer after a later search. */
  function refundLostSearches() {
    runningRefunds ??= sendRefunds().finally(() => {
      runningRefunds = null;
    });
    return runningRefunds;
  }

  const store = createStore((set, get) => ({
    /** The last known balance, or null. */
    quota: storedQuota,
    hasRefreshFailed: false,

    setQuota(quota) {
      changeCount += 1;
      set({ quota, hasRefreshFailed: false });
      saveRecord(QUOTA_KEY, quota);
    },

    async refreshQuota() {
      set({ hasRefreshFailed: false });
      try {
        await refundLostSearches();
        const changeCountBefore = changeCount;
        const quota = await api.getQuota();
        // A search or purchase that finished meanwhile has the newer balance.
        if (changeCount === changeCountBefore) get().setQuota(quota);
      } catch {
        set({ hasRefreshFailed: true });
      }
    },

    /** False only for a balance of 0 that the server has just confirmed. */
    async hasSearchesLeft() {
      const isExhausted = () => get().quota !== null && countSearchesLeft(get().quota) === 0;
      if (isExhausted()) await get().refreshQuota();
      return get().hasRefreshFailed || !isExhausted();
    },

    /** Runs sendSearch, which resolves to an object with `quota`, so that a failure costs nothing. */
    async spendSearch(requestId, sendSearch) {
      await refundLostSearches();
      runningSearchId = requestId;
      unconfirmedIds.add(requestId);
      await saveUnconfirmedIds();
      try {
        const outcome = await sendSearch();
        await confirmSearch(requestId, outcome.quota);
        return outcome;
      } catch (error) {
        if (isCertainlyUncharged(error)) await confirmSearch(requestId, error.response.data?.quota);
        throw error;
      } finally {
        runningSearchId = null;
      }
    },
  }));
  return store;
}
