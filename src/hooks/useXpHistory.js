import { getXpHistoryQuery } from '../api/progress';
import { usePagedQuery } from './usePagedQuery';
import { useUserServices } from './useUserServices';

/** The XP ledger, newest first, with `firstSaves`, which is undefined until it has loaded. */
export function useXpHistory() {
  return usePagedQuery(getXpHistoryQuery(useUserServices()), 'entries');
}
