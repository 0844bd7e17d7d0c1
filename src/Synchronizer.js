import { useCallback, useEffect } from 'react';
import { useIsOffline } from './api/useIsOffline';
import {
  usePurchaseStore,
  useQuotaStore,
  useSearchStore,
  useStartPointStore,
  useTileStore,
} from './appContext';
import { useOnForeground } from './ui/useOnForeground';

/** Updates the stores at launch, on reconnection and on return to the foreground. */
export default function Synchronizer() {
  const isOffline = useIsOffline();
  const { refreshQuota } = useQuotaStore();
  const { retryPendingPurchases } = usePurchaseStore();
  const { loadCoverage } = useSearchStore();
  const { resumeLocation } = useStartPointStore();
  const { loadTiles } = useTileStore();

  const synchronizeServer = useCallback(() => {
    if (isOffline) return;
    refreshQuota();
    retryPendingPurchases();
    loadCoverage();
  }, [isOffline, refreshQuota, retryPendingPurchases, loadCoverage]);

  const synchronizeDevice = useCallback(() => {
    resumeLocation();
    loadTiles();
  }, [resumeLocation, loadTiles]);

  useEffect(() => synchronizeServer(), [synchronizeServer]);
  useEffect(() => synchronizeDevice(), [synchronizeDevice]);
  useOnForeground(synchronizeServer);
  useOnForeground(synchronizeDevice);
  return null;
}
