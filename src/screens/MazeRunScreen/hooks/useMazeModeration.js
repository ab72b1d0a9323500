import { useQueryClient } from '@tanstack/react-query';
import { getMazesQueryKey } from '../../../api/mazeQueries';
import { sendMazeFeatured } from '../../../api/mazes';
import { postDecision } from '../../../api/moderation';
import { runWithToast } from '../../../components/runWithToast';
import { useUserServices } from '../../../hooks/useUserServices';
import { evictMazes } from '../../../services/gallery/evictContent';
import { strings } from '../../../translations';

const { featured, unfeatured } = strings.sharedDesign.moderation;

/** A moderator's actions. Each reports its outcome in a toast and never rejects. */
export function useMazeModeration(mazeId) {
  const services = useUserServices();
  const { client, userId } = services;
  const queryClient = useQueryClient();

  return {
    setFeatured: isFeatured =>
      runWithToast(isFeatured ? featured : unfeatured, async () => {
        await sendMazeFeatured(client, mazeId, isFeatured);
        await queryClient.invalidateQueries({
          queryKey: getMazesQueryKey(userId),
        });
      }),

    removeMaze: () =>
      runWithToast(strings.mazeRun.options.removed, async () => {
        await postDecision(client, {
          targetType: 'maze',
          targetId: mazeId,
          action: 'remove',
        });
        evictMazes(queryClient, services);
        queryClient.invalidateQueries({ queryKey: [userId, 'moderation'] });
      }),
  };
}
