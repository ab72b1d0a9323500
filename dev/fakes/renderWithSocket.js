import { act } from '@testing-library/react-native';

import { createFakeApi } from './createFakeApi';
import { createFakeSocketServer } from './createFakeSocketServer';
import { createMemoryPlatform } from './createMemoryPlatform';
import { renderWithNavigation } from './renderWithNavigation';

/**
 * `renderWithNavigation` with a connected fake socket. `setUpApi(fakeApi)` runs first. The result
 * also has `emitChange(type, id)`.
 */
export async function renderWithSocket({ setUpApi, ...options }) {
  const { createSocket, emitChange } = createFakeSocketServer();
  const fakeApi = createFakeApi();
  setUpApi?.(fakeApi);
  const result = await renderWithNavigation({
    fakeApi,
    platform: createMemoryPlatform({ createSocket }),
    ...options,
  });
  return {
    ...result,
    emitChange: (type, id) => act(async () => emitChange(type, id)),
  };
}
