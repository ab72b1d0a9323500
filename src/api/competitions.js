/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

const ENTRY_PAGE_SIZE = 24;

/** The prefix of every key in this module. */
export const getCompetitionsKey = userId => [userId, 'competitions'];

export const getCompetitionListQuery = services =>
  createPagedQueryOptions(
    services,
    ['competitions', 'list'],
    fetchCompetitions,
  );

export const getCompetitionQuery = (services, id) =>
  createQueryOptions(services, ['competitions', 'detail', id], client =>
    fetchCompetition(client, id),
  );

export const getEntryListQuery = (services, competitionId) =>
  createPagedQueryOptions(
    services,
    ['competitions', 'entries', competitionId],
    (client, cursor) => fetchEntries(client, competitionId, cursor),
  );

export const getEntryQuery = (services, id) => ({
  ...createQueryOptions(services, ['competitions', 'entry', id], client =>
    fetchEntry(client, id),
  ),
  // An entry that has been taken down must not reopen from the cache.
  gcTime: 0,
  meta: { isPersisted: false },
});

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['CompetitionPage']>}
 */
export async function fetchCompetitions(client, cursor) {
  const response = await client.get('/competitions', {
    params: { cursor },
    requiredField: 'competitions',
  });
  return response.data;
}

/** @returns {Promise<components['schemas']['Competition']>} */
export async function fetchCompetition(client, id) {
  const response = await client.get(`/competitions/${id}`, {
    requiredField: 'theme',
  });
  return response.data;
}

/** @returns {Promise<components['schemas']['CompetitionEntryPage']>} */
export async function fetchEntries(client, competitionId, cursor) {
  const response = await client.get(`/competitions/${competitionId}/entries`, {
    params: { cursor, limit: ENTRY_PAGE_SIZE },
    requiredField: 'entries',
  });
  return response.data;
}

/** @returns {Promise<components['schemas']['CompetitionEntry']>} */
export async function fetchEntry(client, id) {
  const response = await client.get(`/competition-entries/${id}`, {
    requiredField: 'author',
  });
  return response.data;
}

/** @returns {Promise<components['schemas']['EnterCompetitionResponse']>} */
export async function putEntry(client, competitionId, { designId, title }) {
  const response = await client.put(
    `/competitions/${competitionId}/entry`,
    { designId, title },
    { requiredField: 'entry' },
  );
  return response.data;
}

/** @param {components['schemas']['SaveCompetitionRequest']} fields */
export async function putCompetition(client, fields) {
  const response = await client.put('/moderation/competitions', fields, {
    requiredField: 'theme',
  });
  return response.data;
}

/** A `placement` of null withdraws the entry's place. */
export async function putPlacement(client, { id, version }, placement) {
  await client.put(`/moderation/competition-entries/${id}/placement`, {
    placement,
    version,
  });
}

export async function putResults(client, competitionId) {
  await client.put(`/moderation/competitions/${competitionId}/results`);
}
