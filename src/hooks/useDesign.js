import { useUserServicesValue } from './useUserServices';

/** @returns {import('../services/designs/designSummaries').DesignSummary | undefined} */
export function useDesign(id) {
  return useUserServicesValue(({ getDesign }) => getDesign(id), undefined);
}
