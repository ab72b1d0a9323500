import { useIsFocused } from '@react-navigation/native';
import { fetchMazePage } from '../../api/mazes';
import { createPagedQueryOptions } from '../../api/queryOptions';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUserServices } from '../../hooks/useUserServices';

const LIST_IDS = ['featured', 'new', 'popular', 'hardest', 'class'];

export function listMazeListIds({ isMinor, role }) {
  return isMinor
    ? ['featured', 'class']
    : LIST_IDS.filter(id => id !== 'class' || role !== 'moderator');
}

/** Refetches whenever the screen regains focus, so that a card shows the run just finished. */
export function useMazeList(listId) {
  const options = createPagedQueryOptions(
    useUserServices(),
    ['mazes', 'list', listId],
    (client, cursor) => fetchMazePage(client, listId, cursor),
  );
  return usePagedQuery({ ...options, subscribed: useIsFocused() }, 'mazes');
}
