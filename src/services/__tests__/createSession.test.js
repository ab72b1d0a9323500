import { randomUUID } from 'node:crypto';

import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createMemoryPlatform } from '../../../dev/fakes/createMemoryPlatform';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { createErrorReply } from '../../../dev/fakes/fakeRoutes';
import { createDataLayer } from '../../state/createDataLayer';

const PUT_DESIGN = 'PUT /designs/{id}';

let fakeApi;
let platform;
let app;
let ada;
let ben;

async function startApp() {
  await app?.session.suspend();
  app = createDataLayer(platform);
  await app.rehydration;
  await app.session.restoreSession();
}

const getUser = () => app.store.getState().currentUser.user;
const getServices = user => app.session.getUserServices(user.id);
const flushPromises = () => new Promise(resolve => setTimeout(resolve, 0));

async function signIn(user) {
  await app.session.signIn({ email: user.email, password: 'correct horse' });
  await getServices(user).waitUntilIdle();
}

async function saveDesign(user) {
  const design = {
    id: randomUUID(),
    module: 'blocker',
    title: 'Rocket',
    scene: createScene(1),
  };
  await getServices(user).library.saveDesign(design);
  await flushPromises();
}

/** Holds the reply to the next save. Returns a function that releases it, changed or not. */
function holdSaveReply() {
  let release;
  fakeApi.overrideOnce(PUT_DESIGN, async (request, runRoute) => {
    const reply = runRoute();
    const changeReply = await new Promise(resolve => {
      release = resolve;
    });
    return changeReply(reply);
  });
  return changeReply => {
    release(changeReply);
    return flushPromises();
  };
}

function addXpAward({ body }, progress = { xp: 10, xpIntoLevel: 10 }) {
  return {
    body: { ...body, xpAwarded: 10, user: { ...body.user, ...progress } },
  };
}

beforeEach(() => {
  fakeApi = createFakeApi();
  platform = createMemoryPlatform({ httpAdapter: fakeApi.httpAdapter });
  ada = fakeApi.database.addUser({ email: 'ada@example.com' });
  ben = fakeApi.database.addUser({ email: 'ben@example.com' });
  return startApp();
});

afterEach(() => app.session.suspend());

test('sign-up adds the time zone', async () => {
  await app.session.signUp({
    email: 'cy@example.com',
    displayName: 'Cy',
    role: 'maker',
  });
  expect(fakeApi.requests[0].body.timeZone).toBe(
    Intl.DateTimeFormat().resolvedOptions().timeZone,
  );
  expect(getUser().displayName).toBe('Cy');
});

test('a refused sign-in is not an expired session', async () => {
  await expect(
    app.session.signIn({ email: 'nobody@example.com' }),
  ).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(app.store.getState().currentUser).toEqual({
    user: null,
    wasSessionExpired: false,
  });
});

test('the token is stored only in the keychain', async () => {
  await signIn(ada);
  const token = await platform.tokenStore.readToken();
  expect(fakeApi.database.userIdsByToken.get(token)).toBe(ada.id);
  expect(
    JSON.stringify([[...platform.values], app.store.getState()]),
  ).not.toContain(token);
});

test('a cold start offline restores the user', async () => {
  await signIn(ada);
  fakeApi.isOffline = true;
  await startApp();
  expect(getUser()).toEqual(ada);
});

test('a token from an earlier installation is removed', async () => {
  await signIn(ada);
  platform.values.clear();
  await startApp();
  expect([getUser(), await platform.tokenStore.readToken()]).toEqual([
    null,
    null,
  ]);
});

test('a stored user is never paired with another user’s token', async () => {
  await signIn(ada);
  const stateOfAda = platform.values.get('persist:root');
  await app.session.signOut();
  await signIn(ben);
  platform.values.set('persist:root', stateOfAda);
  await startApp();
  expect(getUser()).toBeNull();
});

test('an unavailable keychain fails the sign-in with a message', async () => {
  platform.faults.isKeychainUnavailable = true;
  await expect(signIn(ada)).rejects.toMatchObject({
    code: 'session_not_stored',
  });
  expect(getUser()).toBeNull();
});

test('sign-out revokes and removes the token', async () => {
  await signIn(ada);
  await app.session.signOut();
  await flushPromises();
  expect(fakeApi.database.userIdsByToken.size).toBe(0);
  expect(await platform.tokenStore.readToken()).toBeNull();
});

test('listUnsentTitles sends first, and names what remains', async () => {
  await signIn(ada);
  fakeApi.isOffline = true;
  await saveDesign(ada);
  expect(await app.session.listUnsentTitles()).toEqual(['Rocket']);
  fakeApi.isOffline = false;
  expect(await app.session.listUnsentTitles()).toEqual([]);
});

test('unsent work is hidden from the next user and sent when its owner returns', async () => {
  await signIn(ada);
  fakeApi.isOffline = true;
  await saveDesign(ada);
  await app.session.signOut();
  fakeApi.isOffline = false;

  await signIn(ben);
  expect(getServices(ben).listDesigns()).toEqual([]);
  expect(app.store.getState().syncStatus).toMatchObject({
    pendingCount: 0,
    pendingXp: 0,
  });

  await app.session.signOut();
  await signIn(ada);
  expect(
    fakeApi.listRequests(PUT_DESIGN).map(request => request.user.id),
  ).toEqual([ada.id]);
});

test('a 401 ends the session, and saves before and after it are kept', async () => {
  await signIn(ada);
  fakeApi.database.userIdsByToken.clear();
  await saveDesign(ada);
  expect(app.store.getState().currentUser).toEqual({
    user: null,
    wasSessionExpired: true,
  });
  await saveDesign(ada);

  await startApp();
  await signIn(ada);
  expect(fakeApi.database.designRows.size).toBe(2);
});

test('a suspension ends the session with its reason, and keeps the unsent save', async () => {
  await signIn(ada);
  fakeApi.overrideOnce(PUT_DESIGN, () =>
    createErrorReply(401, 'account_suspended', 'Taking a break.'),
  );
  await saveDesign(ada);
  expect(app.store.getState().currentUser).toMatchObject({
    user: null,
    suspensionMessage: 'Taking a break.',
  });

  await startApp();
  await signIn(ada);
  expect(fakeApi.database.designRows.size).toBe(1);
  expect(app.store.getState().currentUser.suspensionMessage).toBeUndefined();
});

test.each([
  ['the next user', () => ben],
  ['the same user’s next session', () => ada],
])('a late 401 does not sign out %s', async (description, getNextUser) => {
  await signIn(ada);
  const releaseReply = holdSaveReply();
  await saveDesign(ada);
  await app.session.signOut();
  await app.session.signIn(getNextUser());
  await releaseReply(() => createErrorReply(401, 'unauthorized'));
  expect(getUser()).toEqual(getNextUser());
});

test('a late XP award does not reach the next user', async () => {
  const listener = jest.fn();
  app.session.subscribeToXpAwards(listener);
  await signIn(ada);
  const releaseReply = holdSaveReply();
  await saveDesign(ada);
  await app.session.signOut();
  await signIn(ben);
  await releaseReply(addXpAward);
  expect(getUser()).toEqual(ben);
  expect(listener).not.toHaveBeenCalled();
});

test('an XP award reports the previous level', async () => {
  const listener = jest.fn();
  const progress = { xp: 100, level: 2, xpIntoLevel: 0, xpForNextLevel: 200 };
  app.session.subscribeToXpAwards(listener);
  await signIn(ada);
  fakeApi.overrideOnce(PUT_DESIGN, (request, runRoute) =>
    addXpAward(runRoute(), progress),
  );
  await saveDesign(ada);
  expect(listener.mock.calls).toEqual([
    [
      {
        reason: 'first_save',
        xpAwarded: 10,
        previousLevel: 1,
        user: { ...ada, ...progress },
      },
    ],
  ]);
});

test('a late save reply does not undo a profile change', async () => {
  await signIn(ada);
  const releaseReply = holdSaveReply();
  await saveDesign(ada);
  await app.session.updateProfile({ defaultHeroIndex: 3 });
  await releaseReply(addXpAward);
  expect(getUser()).toMatchObject({ defaultHeroIndex: 3, xp: 10 });
});

test('one failed keychain read does not end the session', async () => {
  await signIn(ada);
  jest
    .spyOn(platform.tokenStore, 'readToken')
    .mockRejectedValueOnce(new Error('Keystore operation failed'));
  await startApp();
  expect(getUser().id).toBe(ada.id);
});
