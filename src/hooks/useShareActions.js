import { useUserServices } from './useUserServices';

/** The current user's sharing operations; see `createShareActions`. */
export function useShareActions() {
  return useUserServices()?.shareActions;
}
