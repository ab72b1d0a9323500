/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { createQueryOptions } from './queryOptions';

export const getInsightsQuery = (services, classId) =>
  createQueryOptions(services, ['classes', classId, 'insights'], client =>
    fetchInsights(client, classId),
  );

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['ClassInsights']>}
 */
export async function fetchInsights(client, classId) {
  const response = await client.get(`/classes/${classId}/insights`, {
    requiredField: 'weeks',
  });
  return response.data;
}

/**
 * Returns bytes, because decoding the CSV as text would drop its byte order mark.
 *
 * @param {AxiosInstance} client
 * @returns {Promise<Uint8Array>}
 */
export async function downloadStudentTable(client, classId) {
  const response = await client.get(`/classes/${classId}/student-table`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
