/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { createQueryOptions } from './queryOptions';

/** @typedef {{ id: string, classId: string, name: string }} Student A class account, as its teacher names it. */

export const MAX_DELETION_LOOKUP_COUNT = 100;
const RANGE_TIMEOUT_MS = 60000;

/** Without `student`, the account is the caller's own. */
function getAccountPath(student) {
  return student ? `/classes/${student.classId}/students/${student.id}` : '/me';
}

export const getDataExportQuery = (services, student) => ({
  ...createQueryOptions(services, ['dataExport', student?.id], client =>
    fetchDataExport(client, student),
  ),
  meta: { isPersisted: false },
  gcTime: 0,
});

/**
 * @param {AxiosInstance} client
 * @param {Student} [student]
 * @returns {Promise<components['schemas']['DataExport'] | null>}
 */
export async function fetchDataExport(client, student) {
  const response = await client.get(`${getAccountPath(student)}/data-export`, {
    requiredField: 'dataExport',
  });
  return response.data.dataExport;
}

/**
 * @param {AxiosInstance} client
 * @param {Student} [student]
 * @returns {Promise<components['schemas']['DataExport']>}
 */
export async function postDataExport(client, student) {
  const response = await client.post(
    `${getAccountPath(student)}/data-export`,
    undefined,
    { requiredField: 'dataExport' },
  );
  return response.data.dataExport;
}

/**
 * Downloads the archive's bytes in [`start`, `end`).
 *
 * @param {AxiosInstance} client
 * @returns {Promise<Uint8Array>}
 */
export async function downloadExportRange(
  client,
  { student, exportId, start, end },
) {
  const response = await client.get(
    `${getAccountPath(student)}/data-export/${exportId}`,
    {
      headers: { Range: `bytes=${start}-${end - 1}` },
      responseType: 'arraybuffer',
      timeout: RANGE_TIMEOUT_MS,
    },
  );
  return new Uint8Array(response.data);
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['DeleteAccountRequest']} credentials The caller's own.
 * @param {Student} [student]
 */
export async function postDeletion(client, credentials, student) {
  await client.post(`${getAccountPath(student)}/deletion`, credentials);
}

/**
 * Needs no token.
 *
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['AccountDeletion'][]>}
 */
export async function lookUpDeletions(client, userIds) {
  const response = await client.post(
    '/account-deletions/lookup',
    { userIds },
    { requiredField: 'deletions' },
  );
  return response.data.deletions;
}

/** @param {AxiosInstance} client */
export async function deleteClass(client, classId) {
  await client.delete(`/classes/${classId}`);
}
