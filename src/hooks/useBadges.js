import { useQuery } from '@tanstack/react-query';

import { getBadgesQuery } from '../api/progress';
import { useQueryStatus } from './useQueryStatus';
import { useUserServices } from './useUserServices';

const NO_BADGES = [];

/** Every badge with the user's progress towards it. */
export function useBadges() {
  const query = useQuery(getBadgesQuery(useUserServices()));
  return { badges: query.data?.badges ?? NO_BADGES, ...useQueryStatus(query) };
}
