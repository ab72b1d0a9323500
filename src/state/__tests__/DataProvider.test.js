import { randomUUID } from 'node:crypto';

import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeApi } from '../../../dev/fakes/createFakeApi';
import { createScene } from '../../../dev/fakes/createTestDevice';
import { renderWithProviders } from '../../../dev/fakes/renderWithProviders';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDesignLibrary } from '../../hooks/useDesignLibrary';
import { useDesigns } from '../../hooks/useDesigns';
import { useSession } from '../../hooks/useSession';
import { useSetting } from '../../hooks/useSetting';
import { useSyncStatus } from '../../hooks/useSyncStatus';

let hooks;

function HookProbe() {
  hooks = {
    user: useCurrentUser(),
    session: useSession(),
    workshop: useDesigns(),
    library: useDesignLibrary(),
    syncStatus: useSyncStatus(),
    setting: useSetting('hasSeenEditorGuide'),
  };
  return null;
}

function saveDesign() {
  const design = {
    id: randomUUID(),
    module: 'blocker',
    title: 'Rocket',
    scene: createScene(1),
  };
  return act(() => hooks.library.saveDesign(design));
}

function createOfflineApi() {
  return Object.assign(createFakeApi(), { isOffline: true });
}

test('an offline save appears in the list and as pending XP', async () => {
  await renderWithProviders(<HookProbe />, { fakeApi: createOfflineApi() });
  await saveDesign();
  expect(hooks.workshop).toMatchObject({
    designs: [{ title: 'Rocket' }],
    error: null,
  });
  expect(hooks.syncStatus).toEqual({
    isOffline: true,
    pendingCount: 1,
    failedCount: 0,
    pendingXp: 10,
  });
});

test('a failed first download is an error until a refresh succeeds', async () => {
  const { fakeApi } = await renderWithProviders(<HookProbe />, {
    fakeApi: createOfflineApi(),
  });
  expect(hooks.workshop).toMatchObject({
    isLoading: false,
    error: { isNetworkFailure: true },
  });
  fakeApi.isOffline = false;
  await act(hooks.workshop.refresh);
  expect(hooks.workshop).toMatchObject({
    designs: [],
    isLoading: false,
    error: null,
  });
});

test('coming to the foreground uploads and refreshes the user', async () => {
  const { fakeApi, user } = await renderWithProviders(<HookProbe />);
  const [, changeAppState] = AppState.addEventListener.mock.lastCall;
  fakeApi.isOffline = true;
  await saveDesign();
  fakeApi.isOffline = false;
  fakeApi.database.addUser({ ...user, xp: 30 });

  await act(async () => {
    changeAppState('background');
    changeAppState('active');
  });

  expect(hooks.syncStatus.pendingCount).toBe(0);
  await waitFor(() => expect(hooks.user.xp).toBe(30));
});

test('a mounted component can still save after the session has ended', async () => {
  const { user } = await renderWithProviders(<HookProbe />);
  await act(hooks.session.signOut);
  await saveDesign();
  expect(hooks.workshop.designs).toEqual([]);
  await act(() => hooks.session.signIn(user));
  expect(hooks.workshop.designs).toHaveLength(1);
});

test('a setting is kept per user and across starts', async () => {
  const { fakeApi, platform, unmount } = await renderWithProviders(
    <HookProbe />,
  );
  await act(async () => hooks.setting[1](true));
  await waitFor(() =>
    expect(platform.values.get('persist:root')).toContain('hasSeenEditorGuide'),
  );
  unmount();

  await renderWithProviders(<HookProbe />, { fakeApi, platform, user: null });
  expect(hooks.setting[0]).toBe(true);
  await act(hooks.session.signOut);
  await act(() =>
    hooks.session.signIn(
      fakeApi.database.addUser({ email: 'ben@example.com' }),
    ),
  );
  expect(hooks.setting[0]).toBeUndefined();
});
