import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { getErrorCode } from '../api/httpClient';
import { createHistoryEntry } from '../history/historyEntry';
import { readRecord, saveRecord } from '../storage/records';
import { DEFAULT_FILTERS, filtersSchema } from './filters';

const FILTERS_KEY = 'filters';

/** @returns {import('../api/schema').components['schemas']['SearchRequest']} */
function createSearchRequest(startPoint, filters) {
  return {
    ...filters,
    id: randomUUID(),
    startLat: startPoint.lat,
    startLon: startPoint.lon,
    startLabel: startPoint.label,
    startSource: startPoint.source,
    createdAt: new Date().toISOString(),
  };
}

export async function createSearchStore({ api }, { historyStore, quotaStore, startPointStore }) {
  const storedFilters = await readRecord(FILTERS_KEY, filtersSchema);

  async function searchPlaces(filters) {
    const { hasSearchesLeft, spendSearch } = quotaStore.getState();
    if (!(await hasSearchesLeft())) return { isExhausted: true };
    const startPoint = await startPointStore.getState().resolveStartPoint();
    if (!startPoint) return {};

    const request = createSearchRequest(startPoint, filters);
    return spendSearch(request.id, async () => {
      const response = await api.searchPlaces(request);
      const entry = createHistoryEntry(request, response);
      await historyStore.getState().addEntry(entry);
      return { entry, accuracyM: startPoint.accuracyM, quota: response.quota };
    });
  }

  const store = createStore((set, get) => ({
    filters: storedFilters ?? DEFAULT_FILTERS,
    coverage: null,
    isSearching: false,
    /** @type {{code?: string, retryAfterSeconds: number} | null} */
    failure: null,

    updateFilters(changes) {
      const filters = filtersSchema.parse({ ...get().filters, ...changes });
      set({ filters, failure: null });
      saveRecord(FILTERS_KEY, filters);
    },

    async loadCoverage() {
      // Coverage only adds a warning, so a search works without it.
      set({ coverage: await api.getRegion().catch(() => get().coverage) });
    },

    /** @returns {Promise<{entry?: object, accuracyM?: number, isExhausted?: boolean}>} Empty after a failure. */
    async runSearch() {
      if (get().isSearching) return {};
      set({ isSearching: true, failure: null });
      try {
        return await searchPlaces(get().filters);
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'quota_exhausted') return { isExhausted: true };
        set({
          failure: { code, retryAfterSeconds: Number(error.response?.headers['retry-after']) },
        });
        return {};
      } finally {
        set({ isSearching: false });
      }
    },
  }));
  startPointStore.subscribe(({ startPoint }, previous) => {
    const isAboutStartPoint = store.getState().failure?.code === 'outside_region';
    if (isAboutStartPoint && startPoint !== previous.startPoint) store.setState({ failure: null });
  });
  return store;
}
