import { validate as isUuid } from 'uuid';

import { isRefusal } from '../../api/ApiError';
import {
  lookUpDeletions,
  MAX_DELETION_LOOKUP_COUNT,
  postDeletion,
} from '../../api/privacy';
import {
  accountDeleted,
  deletionAnnounced,
} from '../../state/accountDeletionSlice';
import { selectCurrentUser } from '../../state/currentUserSlice';
import { listStoredUserIds, removeStoredUser } from '../../storage/deviceUsers';

/**
 * Deletes accounts, and removes deleted accounts from this device. Local data is removed only when
 * the server confirms a deletion, and never because a token was refused.
 *
 * @param {object} options
 * @param {(userId: string) => Promise<void>} options.endUserSession Does nothing for a user who is
 *   not signed in.
 * @param {(userId: string) => Promise<void>} options.discardServices Resolves once the user's
 *   services have stopped writing.
 */
export function createAccountDeletion({
  platform,
  store,
  persistor,
  anonymousClient,
  endUserSession,
  discardServices,
}) {
  async function findDeletion(userId) {
    const [deletion] = await lookUpDeletions(anonymousClient, [userId]);
    return deletion ?? null;
  }

  async function removeLocalData(userId) {
    await discardServices(userId);
    store.dispatch(accountDeleted(userId));
    await persistor.flush();
    await removeStoredUser(platform, userId);
  }

  async function listSignedOutUserIds() {
    const storedIds = await listStoredUserIds(platform);
    const state = store.getState();
    const userIds = new Set([
      ...storedIds,
      ...Object.keys(state.deviceAccounts),
      ...Object.keys(state.settings),
      ...Object.keys(state.challengeDrafts),
    ]);
    userIds.delete(selectCurrentUser(state)?.id);
    return [...userIds].filter(isUuid);
  }

  async function removeEachDeletedAccount(expiredUserId) {
    const userIds = await listSignedOutUserIds();
    while (userIds.length > 0) {
      const batch = userIds.splice(0, MAX_DELETION_LOOKUP_COUNT);
      for (const { userId } of await lookUpDeletions(anonymousClient, batch)) {
        if (userId === expiredUserId) {
          store.dispatch(deletionAnnounced(userId));
        }
        await removeLocalData(userId);
      }
    }
  }

  /** After a lost reply, asks the server whether the request took effect. */
  async function sendDeletion(services, credentials, student) {
    try {
      await postDeletion(services.client, credentials, student);
    } catch (error) {
      const userId = student?.id ?? services.userId;
      const mayHaveSucceeded = !isRefusal(error) || error.status === 404;
      const deletion =
        mayHaveSucceeded && (await findDeletion(userId).catch(() => null));
      if (!deletion) {
        throw error;
      }
    }
  }

  return {
    findDeletion,

    /** Deletes the account of `services`, or else that of its `student`. Rejects with ApiError. */
    async deleteAccount(services, credentials, student) {
      await sendDeletion(services, credentials, student);
      const userId = student?.id ?? services.userId;
      if (!student) {
        store.dispatch(deletionAnnounced(userId));
      }
      await endUserSession(userId);
      // `removeDeletedAccounts` finishes a removal that fails.
      await removeLocalData(userId).catch(() => {});
    },

    /**
     * Never rejects: the next start or foreground repeats it. `expiredUserId`, whose session has
     * just ended, is told if their account is gone.
     */
    removeDeletedAccounts: expiredUserId =>
      removeEachDeletedAccount(expiredUserId).catch(() => {}),
  };
}
