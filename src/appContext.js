import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Holds `{services, stores}`. */
export const AppContext = createContext(null);

export const useServices = () => use(AppContext).services;
export const useHistoryStore = () => useStore(use(AppContext).stores.historyStore);
export const usePurchaseStore = () => useStore(use(AppContext).stores.purchaseStore);
export const useQuotaStore = () => useStore(use(AppContext).stores.quotaStore);
export const useSearchStore = () => useStore(use(AppContext).stores.searchStore);
export const useStartPointStore = () => useStore(use(AppContext).stores.startPointStore);
export const useTileStore = () => useStore(use(AppContext).stores.tileStore);
