import { useQueryClient } from '@tanstack/react-query';
import { deleteComment } from '../../../api/comments';
import { sendFeatured } from '../../../api/featured';
import { galleryKeys, getSharedDesignQuery } from '../../../api/gallery';
import { postDecision } from '../../../api/moderation';
import { runWithToast } from '../../../components/runWithToast';
import { useUserServices } from '../../../hooks/useUserServices';
import { updateCachedCards } from '../../../services/gallery/cardCache';
import {
  evictComments,
  evictDesign,
} from '../../../services/gallery/evictContent';
import { strings } from '../../../translations';

const text = strings.sharedDesign;

/** Something that is already gone counts as deleted. */
function ignoreNotFound(error) {
  if (error.code !== 'not_found') {
    throw error;
  }
}

/** Deletion and moderation. Each action reports its outcome in a toast and never rejects. */
export function useContentActions(design) {
  const designId = design.id;
  const services = useUserServices();
  const queryClient = useQueryClient();

  function evictTarget({ type, id }) {
    if (type === 'design') {
      evictDesign(queryClient, services, id);
    } else {
      evictComments(queryClient, services, comment => comment.id === id);
    }
  }

  /** A refusal usually means that the owner has updated the design, so it is read again. */
  function refetchAndRethrow(error) {
    queryClient.invalidateQueries({
      queryKey: getSharedDesignQuery(services, designId).queryKey,
    });
    throw error;
  }

  return {
    deleteComment: id =>
      runWithToast(text.comments.deleted, async () => {
        await deleteComment(services.client, designId, id).catch(
          ignoreNotFound,
        );
        evictTarget({ type: 'comment', id });
      }),

    removeTarget: target =>
      runWithToast(text.moderation.removed[target.type], async () => {
        await postDecision(services.client, {
          targetType: target.type,
          targetId: target.id,
          action: 'remove',
        }).catch(ignoreNotFound);
        evictTarget(target);
        queryClient.invalidateQueries({
          queryKey: [services.userId, 'moderation'],
        });
      }),

    setFeatured: isFeatured =>
      runWithToast(
        isFeatured ? text.moderation.featured : text.moderation.unfeatured,
        async () => {
          await sendFeatured(services.client, design, isFeatured).catch(
            refetchAndRethrow,
          );
          updateCachedCards(queryClient, designId, { isFeatured });
          queryClient.invalidateQueries({
            queryKey: galleryKeys.list(services.userId),
          });
        },
      ),
  };
}
