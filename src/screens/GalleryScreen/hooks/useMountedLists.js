import { useState } from 'react';
import { isUnfiltered } from '../../../api/gallery';

const getNarrowingKey = ({ q, tag, module }) =>
  JSON.stringify([q, tag, module]);

/**
 * The lists to keep mounted, so that each keeps its pages and scroll position: every whole tab
 * that has been opened, and every opened tab of the current search. That is at most eight.
 *
 * @returns {{ key: string, filters: object, isVisible: boolean }[]}
 */
export function useMountedLists(filters) {
  const [openedLists, setOpenedLists] = useState([]);
  const narrowingKey = getNarrowingKey(filters);
  const key = `${filters.tab} ${narrowingKey}`;

  const lists = openedLists.filter(
    list =>
      isUnfiltered(list.filters) ||
      getNarrowingKey(list.filters) === narrowingKey,
  );
  const isNewList = !lists.some(list => list.key === key);
  if (isNewList) {
    lists.push({ key, filters });
  }
  if (isNewList || lists.length !== openedLists.length) {
    setOpenedLists(lists);
  }
  return lists.map(list => ({ ...list, isVisible: list.key === key }));
}
