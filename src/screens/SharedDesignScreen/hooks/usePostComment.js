import { useQueryClient } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { putComment } from '../../../api/comments';
import { galleryKeys } from '../../../api/gallery';
import { useUserServices } from '../../../hooks/useUserServices';

// Outlives the screen, because a draft can be sent again after the screen has been reopened.
const idsByContent = new Map();

/** The socket may have caused a refetch that already contains `comment`. */
function prependComment(data, comment) {
  const isListed = page => page.comments.some(({ id }) => id === comment.id);
  if (!data || data.pages.some(isListed)) {
    return data;
  }
  const [firstPage, ...laterPages] = data.pages;
  const updatedPage = {
    ...firstPage,
    comments: [comment, ...firstPage.comments],
    commentCount: firstPage.commentCount + 1,
  };
  return { ...data, pages: [updatedPage, ...laterPages] };
}

/**
 * Returns `postComment({ presetId } | { body })`, which rejects with an ApiError. Equal content
 * keeps its id until the server confirms it, so a retry after a lost reply cannot post twice.
 */
export function usePostComment(designId, onPosted) {
  const services = useUserServices();
  const queryClient = useQueryClient();

  return async function postComment(content) {
    const { client, userId } = services;
    const contentKey = JSON.stringify([userId, designId, content]);
    const commentId = idsByContent.get(contentKey) ?? createUuid();
    idsByContent.set(contentKey, commentId);
    try {
      const comment = await putComment(client, designId, commentId, content);
      idsByContent.delete(contentKey);
      const queryKey = galleryKeys.comments(userId, designId);
      queryClient.setQueryData(queryKey, data => prependComment(data, comment));
      queryClient.invalidateQueries({ queryKey });
      onPosted();
    } catch (error) {
      if (error.code === 'not_found') {
        const queryKey = galleryKeys.detail(userId, designId);
        queryClient.invalidateQueries({ queryKey });
      }
      throw error;
    }
  };
}
