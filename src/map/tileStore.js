import { createStore } from 'zustand';

/** Holds the `tileSource` that installTiles returns and MapCanvas takes. */
export function createTileStore({ installTiles, region }) {
  return createStore((set, get) => ({
    status: 'idle',
    tileSource: null,
    isStorageFull: false,

    async loadTiles() {
      if (get().status === 'loading' || get().status === 'ready') return;
      set({ status: 'loading' });
      try {
        set({ tileSource: await installTiles(region.tileVersion), status: 'ready' });
      } catch (error) {
        set({ status: 'failed', isStorageFull: Boolean(error.isStorageFull) });
      }
    },
  }));
}
