/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */

const REPORT_PAGE_SIZE = 20;

const getStudentPath = (classId, userId) =>
  `/classes/${classId}/students/${userId}`;

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Class'][]>}
 */
export async function fetchClasses(client) {
  const response = await client.get('/classes', { requiredField: 'classes' });
  return response.data.classes;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Class']>}
 */
export async function fetchClass(client, classId) {
  const response = await client.get(`/classes/${classId}`, {
    requiredField: 'id',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {components['schemas']['CreateClassRequest']} body
 * @returns {Promise<components['schemas']['Class']>}
 */
export async function postClass(client, body) {
  const response = await client.post('/classes', body, { requiredField: 'id' });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} classId
 * @param {components['schemas']['UpdateClassRequest']} changes
 * @returns {Promise<components['schemas']['Class']>}
 */
export async function patchClass(client, classId, changes) {
  const response = await client.patch(`/classes/${classId}`, changes, {
    requiredField: 'id',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Class']>}
 */
export async function rotateJoinCode(client, classId) {
  const response = await client.post(
    `/classes/${classId}/join-code`,
    undefined,
    { requiredField: 'id' },
  );
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @param {string} classId
 * @param {string} userId
 * @param {components['schemas']['UpdateMemberRequest']} changes
 * @returns {Promise<components['schemas']['ClassMember']>}
 */
export async function patchStudent(client, classId, userId, changes) {
  const response = await client.patch(
    getStudentPath(classId, userId),
    changes,
    { requiredField: 'userId' },
  );
  return response.data;
}

/** @param {AxiosInstance} client */
export async function deleteStudent(client, classId, userId) {
  await client.delete(getStudentPath(classId, userId));
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<string[]>} The student's new picture ids.
 */
export async function resetPictures(client, classId, userId) {
  const response = await client.post(
    `${getStudentPath(classId, userId)}/pictures`,
    undefined,
    { requiredField: 'pictureIds' },
  );
  return response.data.pictureIds;
}

/** @param {AxiosInstance} client */
export async function clearLoginDelay(client, classId, userId) {
  await client.delete(`${getStudentPath(classId, userId)}/login-delay`);
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['SignInCard'][]>}
 */
export async function fetchSignInCards(client, classId) {
  const response = await client.get(`/classes/${classId}/sign-in-cards`, {
    requiredField: 'cards',
  });
  return response.data.cards;
}

/**
 * Hides or restores a student's post or comment.
 *
 * @param {AxiosInstance} client
 * @param {string} classId
 * @param {{ targetType: 'design' | 'maze' | 'comment', targetId: string }} target
 * @param {boolean} isHidden
 */
export async function sendHidden(client, classId, target, isHidden) {
  const { targetType, targetId } = target;
  const collection = targetType === 'entry' ? 'entries' : `${targetType}s`;
  await client.request({
    method: isHidden ? 'put' : 'delete',
    url: `/classes/${classId}/hidden-${collection}/${targetId}`,
  });
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['ClassReportPage']>}
 */
export async function fetchClassReports(client, classId, cursor) {
  const response = await client.get(`/classes/${classId}/reports`, {
    params: { cursor, limit: REPORT_PAGE_SIZE },
    requiredField: 'reports',
  });
  return response.data;
}

/** @param {AxiosInstance} client */
export async function markReportSeen(client, classId, reportId) {
  await client.put(`/classes/${classId}/seen-reports/${reportId}`);
}
