import { useMutation, useQueryClient } from '@tanstack/react-query';

import { galleryKeys } from '../../api/gallery';
import { getModerationQueueQuery, postDecision } from '../../api/moderation';
import { showToast } from '../../components/toast';
import { useUserServices } from '../../hooks/useUserServices';
import { strings } from '../../translations';

const { outcomes } = strings.moderation;

function removeItem(data, { reportId }) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(item => item.reportId !== reportId),
  }));
  return { ...data, pages };
}

/** Sends one decision at a time. `pendingDecision` is `{ item, action }` meanwhile. */
export function useDecisions() {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const { queryKey } = getModerationQueueQuery(services);
  const [userId] = queryKey;

  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ item: { targetType, targetId, reportId }, action }) =>
      postDecision(services.client, { targetType, targetId, reportId, action }),
    onSuccess({ outcome }, { item, action }) {
      showToast(
        outcome === 'applied'
          ? { type: 'success', message: outcomes[action] }
          : { type: 'info', message: outcomes.alreadyDecided },
      );
      queryClient.setQueryData(
        queryKey,
        data => data && removeItem(data, item),
      );
      if (action === 'remove') {
        queryClient.invalidateQueries({ queryKey: galleryKeys.all(userId) });
      }
    },
    onError: () => showToast({ type: 'error', message: outcomes.failed }),
    // A decision whose reply was lost may have applied, and a dismissed target returns if
    // another version of it was reported.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: [userId, 'moderation'] });
    },
  });

  return {
    sendDecision: (item, action) => mutate({ item, action }),
    pendingDecision: isPending ? variables : null,
  };
}
