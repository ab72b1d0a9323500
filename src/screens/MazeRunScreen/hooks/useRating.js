import { useMutation, useQueryClient } from '@tanstack/react-query';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { getMazeQuery, getMazesQueryKey } from '../../../api/mazeQueries';
import { putMazeRating } from '../../../api/mazes';
import { showToast } from '../../../components/toast';
import { useUserServices } from '../../../hooks/useUserServices';

/** Returns the user's stars, which change at once and revert if the request fails, and their setter. */
export function useRating(maze) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const { queryKey } = getMazeQuery(services, maze.id);
  const rating = useMutation({
    // Requests of one scope are sent in order, so the last choice is the one that is stored.
    scope: { id: `mazeRating/${maze.id}` },
    mutationFn: stars => putMazeRating(services.client, maze.id, stars),
    onSuccess(reply) {
      queryClient.setQueryData(queryKey, data => data && { ...data, ...reply });
      queryClient.invalidateQueries({
        queryKey: getMazesQueryKey(services.userId),
      });
    },
    onError: error =>
      showToast({ type: 'error', message: describeRequestFailure(error) }),
  });
  return [rating.isPending ? rating.variables : maze.myStars, rating.mutate];
}
