import { setImmediate } from 'node:timers/promises';

import { act, render, waitFor } from '@testing-library/react-native';

import { useUserServices } from '../../src/hooks/useUserServices';
import { createStore } from '../../src/state/createStore';
import { sessionStarted } from '../../src/state/currentUserSlice';
import { DataProvider } from '../../src/state/DataProvider';
import { writeCredentials } from '../../src/storage/credentials';
import { createFakeApi } from './createFakeApi';
import { createMemoryPlatform } from './createMemoryPlatform';

// The first render of a test file also loads React Native's lazy modules.
const MOUNT_TIMEOUT_MS = 20000;

/** Leaves on `platform` what a sign-in leaves, so that the next start restores the session. */
export async function storeSession(platform, { user, token }) {
  await writeCredentials(platform, { userId: user.id, token });
  const { store, persistor, rehydration } = createStore(platform.keyValueStore);
  await rehydration;
  store.dispatch(sessionStarted(user));
  await persistor.flush();
}

/**
 * Renders `element` inside `DataProvider`, and resolves once the first sync has ended.
 *
 * @param {object} [options]
 * @param {object | null} [options.user] Fields of the signed-in user, such as `{ level: 8 }`.
 *   Give it an `id` to fill `fakeApi.database` for that user beforehand.
 *   Null starts from whatever session `platform` has stored.
 * @returns The render result with `user`, `platform`, `fakeApi`, and `getServices()`, whose
 *   `library` creates designs.
 */
export async function renderWithProviders(element, options = {}) {
  const { platform = createMemoryPlatform(), fakeApi = createFakeApi() } =
    options;
  const user =
    options.user === null ? null : fakeApi.database.addUser(options.user);
  platform.httpAdapter = fakeApi.httpAdapter;
  if (user) {
    await storeSession(platform, {
      user,
      token: fakeApi.database.addToken(user.id),
    });
  }

  let services = null;
  let isMounted = false;
  function ServicesProbe() {
    services = useUserServices();
    isMounted = true;
    return null;
  }
  function Providers({ children }) {
    return (
      <DataProvider platform={platform}>
        <ServicesProbe />
        {children}
      </DataProvider>
    );
  }

  const result = render(element, { wrapper: Providers });
  await waitFor(() => expect(isMounted).toBe(true), {
    interval: 5,
    timeout: MOUNT_TIMEOUT_MS,
  });
  await act(async () => {
    await services?.waitUntilIdle();
    // The fakes answer in microtasks, so queries and pictures have settled after one macrotask.
    await setImmediate();
  });
  return { ...result, user, platform, fakeApi, getServices: () => services };
}
