import { useQuery } from '@tanstack/react-query';
import { getMakerQuery } from '../api/gallery';
import { useUserServices } from './useUserServices';

/** Only a maker's own page says whether they can be blocked; until it loads, they nearly all can. */
export function useCanBlock(maker, isReportable) {
  const isCandidate = Boolean(maker.id) && isReportable;
  const { data } = useQuery({
    ...getMakerQuery(useUserServices(), maker.id),
    enabled: isCandidate,
  });
  return isCandidate && data?.canBlock !== false;
}
