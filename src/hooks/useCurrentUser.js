import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../state/currentUserSlice';

/** @returns {import('../api/schema').components['schemas']['User'] | null} */
export function useCurrentUser() {
  return useSelector(selectCurrentUser);
}
