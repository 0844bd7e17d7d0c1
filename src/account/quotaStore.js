import { z } from 'zod';
import { createStore } from 'zustand';
import { getErrorCode } from '../api/httpClient';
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
    /** @type {{code?: string} | null} */
    refreshFailure: null,

    setQuota(quota) {
      changeCount += 1;
      set({ quota, refreshFailure: null });
      saveRecord(QUOTA_KEY, quota);
    },

    async refreshQuota() {
      set({ refreshFailure: null });
      // A search, purchase or other read that finishes meanwhile has the newer balance.
      let changeCountBefore = changeCount;
      try {
        await refundLostSearches();
        changeCountBefore = changeCount;
        const quota = await api.getQuota();
        // The balance can lack an unconfirmed search that a refund will return.
        const isUsable = unconfirmedIds.size === 0 || get().quota === null;
        if (changeCount === changeCountBefore && isUsable) get().setQuota(quota);
      } catch (error) {
        if (changeCount === changeCountBefore)
          set({ refreshFailure: { code: getErrorCode(error) } });
      }
    },

    /** False only for a balance of 0 that the server has just confirmed. */
    async hasSearchesLeft() {
      const isExhausted = () => get().quota !== null && countSearchesLeft(get().quota) === 0;
      if (isExhausted()) await get().refreshQuota();
      return get().refreshFailure !== null || !isExhausted();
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
