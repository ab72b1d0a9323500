import { skipToken } from '@tanstack/react-query';

const SCENE_TIMEOUT_MS = 60000;

/**
 * The text of an immutable scene file. It may be 5 MB, so it is held only while it is observed,
 * and its key does not start with the user's id, which keeps it out of the stored cache.
 */
export const getSharedSceneQuery = (services, scenePath) => ({
  queryKey: ['sharedScene', services?.userId, scenePath],
  queryFn:
    services && scenePath
      ? () => downloadScene(services.client, scenePath)
      : skipToken,
  staleTime: Infinity,
  gcTime: 0,
  // The viewer offers a retry, which a pending automatic one would delay.
  retry: false,
});

export async function downloadScene(client, scenePath) {
  const response = await client.get(scenePath, {
    // The request carries the token, so `scenePath` must not be able to name another host.
    allowAbsoluteUrls: false,
    responseType: 'text',
    timeout: SCENE_TIMEOUT_MS,
  });
  return response.data;
}
