/** @import { AxiosInstance } from 'axios' */
/** @import { components } from './schema' */
import { createQueryOptions } from './queryOptions';

const getPath = (classId, assignmentId) =>
  `/classes/${classId}/assignments/${assignmentId}`;

export const getLessonLibraryQuery = services =>
  createQueryOptions(services, ['lessonLibrary'], fetchLessonLibrary);

export const getAssignmentsQuery = (services, classId) =>
  createQueryOptions(services, ['classes', classId, 'assignments'], client =>
    fetchAssignments(client, classId),
  );

export const getAssignmentQuery = (services, classId, assignmentId) =>
  createQueryOptions(
    services,
    ['classes', classId, 'assignment', assignmentId],
    client => fetchAssignment(client, classId, assignmentId),
  );

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['LessonLibrary']>}
 */
export async function fetchLessonLibrary(client) {
  const response = await client.get('/lesson-library', {
    requiredField: 'templates',
  });
  return response.data;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['Assignment'][]>} In order of due date.
 */
export async function fetchAssignments(client, classId) {
  const response = await client.get(`/classes/${classId}/assignments`, {
    requiredField: 'assignments',
  });
  return response.data.assignments;
}

/**
 * @param {AxiosInstance} client
 * @returns {Promise<components['schemas']['AssignmentDetail']>}
 */
export async function fetchAssignment(client, classId, assignmentId) {
  const response = await client.get(getPath(classId, assignmentId), {
    requiredField: 'students',
  });
  return response.data;
}

/**
 * Idempotent on `assignmentId`.
 *
 * @param {AxiosInstance} client
 * @param {{ templateId: string, dueDate: string }} body
 */
export async function putAssignment(client, classId, assignmentId, body) {
  await client.put(getPath(classId, assignmentId), body, {
    requiredField: 'students',
  });
}

/** @param {AxiosInstance} client */
export async function patchDueDate(client, classId, assignmentId, dueDate) {
  await client.patch(
    getPath(classId, assignmentId),
    { dueDate },
    { requiredField: 'students' },
  );
}

/** @param {AxiosInstance} client */
export async function deleteAssignment(client, classId, assignmentId) {
  await client.delete(getPath(classId, assignmentId));
}

/** @param {AxiosInstance} client */
export async function putUnit(client, classId, unitId, firstDueDate) {
  await client.put(
    `/classes/${classId}/units/${unitId}`,
    { firstDueDate },
    { requiredField: 'assignments' },
  );
}

/**
 * @param {AxiosInstance} client
 * @param {{ userId: string, body: string }} feedback
 */
export async function putFeedback(
  client,
  classId,
  assignmentId,
  { userId, body },
) {
  await client.put(
    `${getPath(classId, assignmentId)}/feedback/${userId}`,
    { body },
    { requiredField: 'body' },
  );
}
