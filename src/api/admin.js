/** @import { AxiosInstance } from 'axios' */
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

const PAGE_SIZE = 30;

/** Names, emails and future challenges are not stored on the device. */
const TRANSIENT_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

export const getAdminKey = userId => [userId, 'moderation'];

const createAdminQuery = (services, key, fetchData) => ({
  ...createQueryOptions(services, ['moderation', ...key], fetchData),
  ...TRANSIENT_OPTIONS,
});

const createPagedAdminQuery = (services, key, fetchPage) => ({
  ...createPagedQueryOptions(services, ['moderation', ...key], fetchPage),
  ...TRANSIENT_OPTIONS,
});

export const getOverviewQuery = services =>
  createQueryOptions(services, ['moderation', 'overview'], fetchOverview);

export const getCalendarQuery = (services, startDate) =>
  createAdminQuery(services, ['calendar', startDate], client =>
    fetchCalendarDays(client, startDate),
  );

export const getTemplatesQuery = services =>
  createAdminQuery(services, ['templates'], fetchTemplates);

export const getAccountsQuery = (services, search) =>
  createPagedAdminQuery(services, ['accounts', search], (client, cursor) =>
    fetchAccounts(client, { search, cursor }),
  );

export const getAccountQuery = (services, userId) =>
  createAdminQuery(services, ['account', userId], client =>
    fetchAccount(client, userId),
  );

export const getAuditLogQuery = (services, filters) =>
  createPagedAdminQuery(services, ['audit', filters], (client, cursor) =>
    fetchAuditEntries(client, { ...filters, cursor }),
  );

/** @param {AxiosInstance} client */
export async function fetchOverview(client) {
  const response = await client.get('/moderation/overview', {
    requiredField: 'judgingCount',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchCalendarDays(client, startDate) {
  const response = await client.get('/moderation/calendar', {
    params: { startDate },
    requiredField: 'days',
  });
  return response.data.days;
}

/** @param {AxiosInstance} client */
export async function putCalendarDay(client, date, templateId) {
  await client.put('/moderation/calendar', { date, templateId });
}

/** @param {AxiosInstance} client */
export async function fetchTemplates(client) {
  const response = await client.get('/moderation/challenge-templates', {
    requiredField: 'templates',
  });
  return response.data.templates;
}

/** @param {AxiosInstance} client */
export async function putTemplate(client, templateId, values) {
  const response = await client.put(
    `/moderation/challenge-templates/${templateId}`,
    values,
    { requiredField: 'id' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchAccounts(client, params) {
  const response = await client.get('/moderation/accounts', {
    params: { ...params, limit: PAGE_SIZE },
    requiredField: 'accounts',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchAccount(client, userId) {
  const response = await client.get(`/moderation/accounts/${userId}`, {
    requiredField: 'maker',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function putSuspension(client, userId, reason) {
  const response = await client.put(
    `/moderation/accounts/${userId}/suspension`,
    { reason },
    { requiredField: 'maker' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function deleteSuspension(client, userId) {
  const response = await client.delete(
    `/moderation/accounts/${userId}/suspension`,
    { requiredField: 'maker' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function postAccountPictures(client, userId) {
  const response = await client.post(
    `/moderation/accounts/${userId}/pictures`,
    undefined,
    { requiredField: 'pictureIds' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function fetchAuditEntries(client, params) {
  const response = await client.get('/moderation/audit-entries', {
    params: { ...params, limit: PAGE_SIZE },
    requiredField: 'entries',
  });
  return response.data;
}
