/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

const CHANGE_PAGE_SIZE = 50;
// Popular and Hardest are a single page of this size.
const LIST_PAGE_SIZE = 30;

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {components['schemas']['SaveMazeRequest']} body
 * @returns {Promise<components['schemas']['SaveMazeResponse']>}
 */
export async function putMaze(client, id, body) {
  const response = await client.put(`/mazes/${id}`, body, {
    requiredField: 'outcome',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {{ mutationId: string, baseRevision: number }} params
 * @returns {Promise<components['schemas']['DeleteMazeResponse']>}
 */
export async function deleteMaze(client, id, params) {
  const response = await client.delete(`/mazes/${id}`, {
    params,
    requiredField: 'outcome',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string | null} cursor Null starts from the first change.
 * @returns {Promise<components['schemas']['MazeChangesResponse']>}
 */
export async function fetchMazeChanges(client, cursor) {
  const response = await client.get('/mazes/changes', {
    params: { cursor, limit: CHANGE_PAGE_SIZE },
    requiredField: 'mazes',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {components['schemas']['PublishMazeRequest']} body
 * @returns {Promise<components['schemas']['PublishMazeResponse']>}
 */
export async function putMazePublication(client, id, body) {
  const response = await client.put(`/mazes/${id}/publication`, body, {
    requiredField: 'maze',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {{ mutationId: string }} body
 * @param {boolean} isHidden
 * @returns {Promise<components['schemas']['OwnMazeResponse']>}
 */
export async function sendMazeHidden(client, id, body, isHidden) {
  const response = await client.post(
    `/mazes/${id}/${isHidden ? 'hide' : 'unhide'}`,
    body,
    { requiredField: 'maze' },
  );
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {'featured' | 'new' | 'popular' | 'hardest' | 'class'} tab
 * @param {string | null} cursor
 * @returns {Promise<components['schemas']['MazePage']>}
 */
export async function fetchMazePage(client, tab, cursor) {
  const response = await client.get('/mazes', {
    params: { tab, cursor, limit: LIST_PAGE_SIZE },
    requiredField: 'mazes',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['MazeDetail']>}
 */
export async function fetchMaze(client, id) {
  const response = await client.get(`/mazes/${id}`, {
    requiredField: 'layout',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function putMazeRun(client, id, runId) {
  await client.put(`/mazes/${id}/runs/${runId}`);
}

/**
 * @param {AxiosInstance} client
 * @param {string} id
 * @param {string} runId
 * @param {components['schemas']['FinishRunRequest']} body
 * @returns {Promise<components['schemas']['RunResult']>}
 */
export async function putMazeRunResult(client, id, runId, body) {
  const response = await client.put(`/mazes/${id}/runs/${runId}/result`, body, {
    requiredField: 'timeMs',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Leaderboard']>}
 */
export async function fetchMazeLeaderboard(client, id) {
  const response = await client.get(`/mazes/${id}/leaderboard`, {
    requiredField: 'entries',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['MazeRating']>}
 */
export async function putMazeRating(client, id, stars) {
  const response = await client.put(
    `/mazes/${id}/rating`,
    { stars },
    { requiredField: 'myStars' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function sendMazeFeatured(client, id, isFeatured) {
  await client.request({
    method: isFeatured ? 'put' : 'delete',
    url: `/moderation/mazes/${id}/feature`,
  });
}
