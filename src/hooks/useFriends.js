import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import * as friendApi from '../api/friends';
import { runWithToast } from '../components/runWithToast';
import { strings } from '../translations';
import { usePagedQuery } from './usePagedQuery';
import { useQueryStatus } from './useQueryStatus';
import { useUserServices } from './useUserServices';

const text = strings.friends.toasts;

/** `lists` is undefined until it loads. Refetches whenever the screen regains focus. */
export function useFriends() {
  const query = useQuery({
    ...friendApi.getFriendsQuery(useUserServices()),
    subscribed: useIsFocused(),
  });
  return { lists: query.data, ...useQueryStatus(query) };
}

export function useMazeChallenges() {
  return usePagedQuery(
    {
      ...friendApi.getMazeChallengesQuery(useUserServices()),
      subscribed: useIsFocused(),
    },
    'challenges',
  );
}

/**
 * Changes are sent at once and never queued. `addByCode` and `sendChallenge` reject, for their
 * forms, or resolve with a message to show once the sheet has hidden. The others show a toast.
 */
export function useFriendActions() {
  const services = useUserServices();
  const queryClient = useQueryClient();
  // A retry reuses the id, because the first request may have succeeded without a reply.
  const unconfirmedChallengeRef = useRef(null);

  /** Refetches after a refusal too, which usually means that the list is out of date. */
  async function sendAndRefresh(sendRequest, ...requestArguments) {
    const refreshFriends = () =>
      queryClient.invalidateQueries({
        queryKey: friendApi.friendKeys.all(services.userId),
      });
    try {
      const result = await sendRequest(services.client, ...requestArguments);
      await refreshFriends();
      return result;
    } catch (error) {
      refreshFriends();
      throw error;
    }
  }

  const createAction = (getMessage, sendRequest) => maker =>
    runWithToast(getMessage(maker.displayName), () =>
      sendAndRefresh(sendRequest, maker.id),
    );

  return {
    requestClassmate: createAction(text.requested, friendApi.requestClassmate),
    acceptRequest: createAction(text.accepted, friendApi.acceptFriend),
    declineRequest: createAction(text.declined, friendApi.removeFriend),
    cancelRequest: createAction(text.cancelled, friendApi.removeFriend),
    removeFriend: createAction(text.removed, friendApi.removeFriend),

    async addByCode(friendCode) {
      const { friend, isAccepted } = await sendAndRefresh(
        friendApi.requestFriendByCode,
        friendCode,
      );
      const getMessage = isAccepted ? text.accepted : text.requested;
      return getMessage(friend.displayName);
    },

    async sendChallenge(body) {
      const bodyText = JSON.stringify(body);
      if (unconfirmedChallengeRef.current?.bodyText !== bodyText) {
        unconfirmedChallengeRef.current = { id: createUuid(), bodyText };
      }
      const { friend } = await sendAndRefresh(
        friendApi.putMazeChallenge,
        unconfirmedChallengeRef.current.id,
        body,
      );
      unconfirmedChallengeRef.current = null;
      return text.challengeSent(friend.displayName);
    },
  };
}
