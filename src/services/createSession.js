import { ApiError } from '../api/ApiError';
import { postLogin, postLogout, postSignUp } from '../api/auth';
import {
  postClassLogin,
  postJoinClass,
  postJoinPreview,
  postMyClass,
} from '../api/classAccounts';
import { createApiClient } from '../api/client';
import { getMeQueryKey, patchMe } from '../api/me';
import { postPasswordReset, postResetCodeRequest } from '../api/passwordReset';
import { fetchContact, putDisplayName, putEmail } from '../api/settings';
import { getTimeZone } from '../config/localDate';
import {
  progressReceived,
  selectCurrentUser,
  sessionEnded,
  sessionStarted,
  userReceived,
} from '../state/currentUserSlice';
import { deviceAccountCreated } from '../state/deviceAccountsSlice';
import { syncStatusChanged } from '../state/syncStatusSlice';
import {
  clearCredentials,
  readTokenOfUser,
  writeCredentials,
} from '../storage/credentials';
import { createKeyedLock } from '../storage/keyedLock';
import { strings } from '../translations';
import { createUserServices } from './createUserServices';
import { createAccountDeletion } from './privacy/createAccountDeletion';
import { startUserQueries } from './queries/startUserQueries';
import { restoreQueryCache } from './queries/restoreQueryCache';
import { createRealtime } from './realtime/createRealtime';

/** Signs users in and out, and connects the signed-in user's services and no one else's. */
export function createSession({ platform, store, persistor, queryClient }) {
  const anonymousClient = createApiClient({ platform });
  // One instance per user for the life of the process, so that two never write the same files.
  const servicesByUserId = new Map();
  const realtime = createRealtime({ platform, queryClient });
  const xpAwardListeners = new Set();
  const runExclusive = createKeyedLock();
  const runTransition = task => runExclusive('session', task);
  let active = null;
  const accountDeletion = createAccountDeletion({
    platform,
    store,
    persistor,
    anonymousClient,
    async endUserSession(userId) {
      if (active?.services.userId === userId) {
        await endSession(active.token, { wasExpired: false });
      }
    },
    async discardServices(userId) {
      await servicesByUserId.get(userId)?.revokeWrites();
      servicesByUserId.delete(userId);
    },
  });

  function handleProgress(userId, { reason, xpAwarded, user }) {
    const previousUser = selectCurrentUser(store.getState());
    if (previousUser?.id !== userId) {
      return;
    }
    if (user) {
      store.dispatch(progressReceived(user));
    }
    active?.queries.refreshProgress({ reason, xpAwarded });
    if (xpAwarded > 0) {
      // GET /me may have delivered this XP already, so the level follows from the reply alone.
      const previousLevel =
        user.xpIntoLevel < xpAwarded ? user.level - 1 : user.level;
      const award = {
        reason,
        xpAwarded,
        previousLevel,
        user: selectCurrentUser(store.getState()),
      };
      xpAwardListeners.forEach(listener => listener(award));
    }
  }

  function getUserServices(userId) {
    if (!servicesByUserId.has(userId)) {
      const services = createUserServices({
        platform,
        userId,
        onUnauthorized: (token, { code, userMessage }) =>
          endSession(token, {
            wasExpired: true,
            suspensionMessage:
              code === 'account_suspended' ? userMessage : undefined,
          }),
        onProgress: progress => handleProgress(userId, progress),
      });
      servicesByUserId.set(userId, services);
    }
    return servicesByUserId.get(userId);
  }

  function deactivate() {
    realtime.stop();
    active?.unsubscribe();
    active?.stopPersisting();
    active?.queries.stop();
    active?.services.disconnect();
    active = null;
    queryClient.clear();
  }

  async function activate(user, token) {
    deactivate();
    const services = getUserServices(user.id);
    const stopPersisting = await restoreQueryCache(queryClient, services);
    function publishSyncStatus() {
      const status = services.getSyncStatus();
      const { syncStatus } = store.getState();
      if (Object.keys(status).some(name => status[name] !== syncStatus[name])) {
        store.dispatch(syncStatusChanged(status));
      }
    }
    services.connect(token);
    store.dispatch(sessionStarted(user));
    active = {
      token,
      services,
      stopPersisting,
      queries: startUserQueries({ services, store, queryClient }),
      unsubscribe: services.subscribe(publishSyncStatus),
    };
    publishSyncStatus();
    realtime.start(services, token);
  }

  /** Ends the session of `token` only: a late 401 must not end a later session. */
  function endSession(token, { wasExpired, suspensionMessage }) {
    return runTransition(async () => {
      if (active?.token === token) {
        const { userId } = active.services;
        deactivate();
        store.dispatch(sessionEnded({ wasExpired, suspensionMessage }));
        await clearCredentials(platform);
        await persistor.flush();
        if (wasExpired) {
          accountDeletion.removeDeletedAccounts(userId);
        }
      }
    });
  }

  function startSession({ token, user }) {
    return runTransition(async () => {
      try {
        await writeCredentials(platform, { userId: user.id, token });
      } catch {
        const userMessage = strings.sync.sessionNotStored;
        throw new ApiError({ code: 'session_not_stored', userMessage });
      }
      await activate(user, token);
      await persistor.flush();
      return user;
    });
  }

  /** Resumes the stored session without the network. Call after the store has rehydrated. */
  function restoreSession() {
    return runTransition(async () => {
      const user = selectCurrentUser(store.getState());
      const token = await readTokenOfUser(platform, user?.id).catch(() => null);
      if (token) {
        await activate(user, token);
      } else if (user) {
        store.dispatch(sessionEnded({ wasExpired: true }));
      }
      accountDeletion.removeDeletedAccounts();
    });
  }

  async function signOut() {
    if (active) {
      const { token } = active;
      await endSession(token, { wasExpired: false });
      // Revocation must not delay or fail a sign-out. Offline, the discarded token just expires.
      postLogout(createApiClient({ platform, getToken: () => token })).catch(
        () => {},
      );
    }
  }

  /** Sends a request whose reply is the changed user. */
  async function changeUser(sendRequest) {
    if (!active) {
      throw new ApiError({
        code: 'signed_out',
        userMessage: strings.sync.signedOut,
      });
    }
    const { client, userId } = active.services;
    const user = await sendRequest(client);
    // A GET /me that started before the change would undo it on screen.
    await queryClient.cancelQueries({ queryKey: getMeQueryKey(userId) });
    store.dispatch(userReceived(user));
    return user;
  }

  async function signInWithPictures(body) {
    try {
      return await startSession(await postClassLogin(anonymousClient, body));
    } catch (error) {
      if (error.code === 'login_code_not_found') {
        accountDeletion.removeDeletedAccounts();
      }
      throw error;
    }
  }

  function synchronize() {
    accountDeletion.removeDeletedAccounts();
    return active?.services.synchronize();
  }

  /** Lists the new account on this device. Its session starts when the result's `signIn` is called. */
  async function createClassAccount(body) {
    const credentials = await postJoinClass(anonymousClient, {
      timeZone: getTimeZone(),
      ...body,
    });
    store.dispatch(deviceAccountCreated(credentials.user));
    return { user: credentials.user, signIn: () => startSession(credentials) };
  }

  return {
    realtime,
    accountDeletion,
    getUserServices,
    restoreSession,
    signUp: async body =>
      startSession(
        await postSignUp(anonymousClient, { timeZone: getTimeZone(), ...body }),
      ),
    signIn: async ({ email, password }) =>
      startSession(await postLogin(anonymousClient, { email, password })),
    signInWithPictures,
    previewClass: joinCode => postJoinPreview(anonymousClient, joinCode),
    createClassAccount,
    joinClass: joinCode => changeUser(client => postMyClass(client, joinCode)),
    requestResetCode: body => postResetCodeRequest(anonymousClient, body),
    resetPassword: body => postPasswordReset(anonymousClient, body),
    signOut,
    updateProfile: changes => changeUser(client => patchMe(client, changes)),
    changeDisplayName: displayName =>
      changeUser(client => putDisplayName(client, displayName)),
    addEmail: body => changeUser(client => putEmail(client, body)),
    fetchContact: () => fetchContact(anonymousClient),
    listUnsentTitles: async () => active?.services.listUnsentTitles() ?? [],
    synchronize,
    /** Stops all network use and keeps the stored session. */
    suspend: () => runTransition(deactivate),
    subscribeToXpAwards(listener) {
      xpAwardListeners.add(listener);
      return () => xpAwardListeners.delete(listener);
    },
  };
}
