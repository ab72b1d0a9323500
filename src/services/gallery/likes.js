import { isNotFound } from '../../api/ApiError';
import { sendLike } from '../../api/gallery';
import {
  createCardUpdate,
  isCardQuery,
  isFetchSuccess,
  removeCachedCards,
  transformQuery,
  updateCachedCards,
} from './cardCache';

const pendingLikesByServices = new WeakMap();

function getPendingLikes(services) {
  if (!pendingLikesByServices.has(services)) {
    pendingLikesByServices.set(services, new Map());
  }
  return pendingLikesByServices.get(services);
}

/** Idempotent, so it is correct for a card fetched before or after the server counted the like. */
const createLikeChange = isLiked => card =>
  card.isLiked === isLiked
    ? {}
    : { isLiked, likeCount: Math.max(0, card.likeCount + (isLiked ? 1 : -1)) };

/**
 * Inverts the user's like of `card` in the cache at once, and then on the server. A design has
 * one request at a time; taps made meanwhile only change the state that is sent next. On failure
 * the last confirmed state is restored, and the call that started the requests rejects.
 */
export async function toggleCardLike({ services, queryClient }, card) {
  const pendingLikes = getPendingLikes(services);
  const isSending = pendingLikes.has(card.id);
  const getTargetState = () => pendingLikes.get(card.id);
  const showState = isLiked =>
    updateCachedCards(queryClient, card.id, createLikeChange(isLiked));

  pendingLikes.set(card.id, !(getTargetState() ?? card.isLiked));
  showState(getTargetState());
  if (isSending) {
    return;
  }

  const unsubscribe = queryClient.getQueryCache().subscribe(event => {
    if (isFetchSuccess(event) && isCardQuery(event.query)) {
      transformQuery(
        event.query,
        createCardUpdate(card.id, createLikeChange(getTargetState())),
      );
    }
  });
  let confirmedState = card.isLiked;
  try {
    let reply;
    while (confirmedState !== getTargetState()) {
      const sentState = getTargetState();
      reply = await sendLike(services.client, card.id, sentState);
      confirmedState = sentState;
    }
    const lateChange = createLikeChange(reply.isLiked);
    updateCachedCards(queryClient, card.id, reply, lateChange);
  } catch (error) {
    showState(confirmedState);
    if (isNotFound(error)) {
      removeCachedCards(queryClient, ({ id }) => id === card.id);
    }
    throw error;
  } finally {
    unsubscribe();
    pendingLikes.delete(card.id);
  }
}
