import { useSelector } from 'react-redux';

/** @returns {{ isOffline: boolean, pendingCount: number, failedCount: number, pendingXp: number }} */
export function useSyncStatus() {
  return useSelector(state => state.syncStatus);
}
