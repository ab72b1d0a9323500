import { getCommentsQuery } from '../../../api/comments';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useUserServices } from '../../../hooks/useUserServices';

/** A design's comments, newest first, with `count`, the number that this viewer can read. */
export function useComments(design) {
  const comments = usePagedQuery(
    getCommentsQuery(useUserServices(), design.id),
    'comments',
  );
  const isComplete = comments.commentCount !== undefined && !comments.hasMore;
  return {
    ...comments,
    count: isComplete
      ? comments.items.length
      : comments.commentCount ?? design.commentCount,
  };
}
