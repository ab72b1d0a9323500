/** @import { AxiosInstance } from 'axios' */
import {
  fetchClass,
  fetchClasses,
  fetchClassReports,
  fetchSignInCards,
} from './classes';
import { createPagedQueryOptions, createQueryOptions } from './queryOptions';

export const STUDENT_LIST_NAMES = [
  'designs',
  'submissions',
  'posts',
  'mazes',
  'comments',
];

const PAGE_SIZE = 24;

/** The prefix of every query about one class, which a `class.changed` event invalidates. */
export const getClassQueryKey = (userId, classId) => [
  userId,
  'classes',
  classId,
];

export const getClassListQuery = services =>
  createQueryOptions(services, ['classes', 'list'], fetchClasses);

export const getClassQuery = (services, classId) =>
  createQueryOptions(services, ['classes', classId, 'detail'], client =>
    fetchClass(client, classId),
  );

export const getSignInCardsQuery = (services, classId) => ({
  ...createQueryOptions(services, ['classes', classId, 'cards'], client =>
    fetchSignInCards(client, classId),
  ),
  // Picture passwords are neither stored on the device nor kept once their sheet has closed.
  gcTime: 0,
  meta: { isPersisted: false },
});

export const getClassReportsQuery = (services, classId) => ({
  ...createPagedQueryOptions(
    services,
    ['classes', classId, 'reports'],
    (client, cursor) => fetchClassReports(client, classId, cursor),
  ),
  meta: { isPersisted: false },
});

export const getStudentsQuery = (services, classId) =>
  createQueryOptions(services, ['classes', classId, 'students'], client =>
    fetchStudents(client, classId),
  );

/** @param {{ classId: string, userId: string, listName: string }} list */
export const getStudentListQuery = (services, list) => ({
  ...createPagedQueryOptions(
    services,
    ['classes', list.classId, 'student', list.userId, list.listName],
    (client, cursor) => fetchStudentList(client, list, cursor),
  ),
  // A student's work is not stored on the teacher's device.
  meta: { isPersisted: false },
});

/** @param {AxiosInstance} client */
export async function fetchStudents(client, classId) {
  const response = await client.get(`/classes/${classId}/students`, {
    requiredField: 'students',
  });
  return response.data.students;
}

/** @param {AxiosInstance} client */
export async function fetchStudentList(
  client,
  { classId, userId, listName },
  cursor,
) {
  const response = await client.get(
    `/classes/${classId}/students/${userId}/${listName}`,
    { params: { cursor, limit: PAGE_SIZE }, requiredField: 'items' },
  );
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<Uint8Array>}
 */
export async function downloadSignInCards(client, classId) {
  const response = await client.get(`/classes/${classId}/printable-cards`, {
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
