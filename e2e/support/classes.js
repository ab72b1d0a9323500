import { randomUUID } from 'node:crypto';

import { createAccount, requestApi } from './api';

export const PICTURE_IDS = ['cat', 'moon', 'rocket'];

export function createTeacher(overrides) {
  return createAccount({
    displayName: 'Ms Okoro',
    role: 'teacher',
    ...overrides,
  });
}

export function createClass(teacher, name = 'Year 4 Otters') {
  return requestApi('POST', '/classes', {
    account: teacher,
    body: { id: randomUUID(), name },
  });
}

export function updateClass(teacher, schoolClass, changes) {
  return requestApi('PATCH', `/classes/${schoolClass.id}`, {
    account: teacher,
    body: changes,
  });
}

export function rotateJoinCode(teacher, schoolClass) {
  return requestApi('POST', `/classes/${schoolClass.id}/join-code`, {
    account: teacher,
  });
}

/**
 * Creates an eight-year-old's class account. Returns `{ token, user, pictureIds }`. A `displayName`
 * must be a generated pair, and is replaced if the class already has it.
 */
export async function joinClass(schoolClass, overrides) {
  const body = {
    mutationId: randomUUID(),
    joinCode: schoolClass.joinCode,
    displayName: 'Brave Otter',
    birthYear: new Date().getFullYear() - 8,
    pictureIds: PICTURE_IDS,
    timeZone: 'Europe/London',
    ...overrides,
  };
  const { token, user } = await requestApi('POST', '/auth/join-class', {
    body,
  });
  return { token, user, pictureIds: body.pictureIds };
}

/** An email account is pending until `updateStudent` sets its status to 'active'. */
export function requestMembership(account, schoolClass) {
  return requestApi('POST', '/me/classes', {
    account,
    body: { joinCode: schoolClass.joinCode },
  });
}

export function updateStudent(teacher, schoolClass, student, changes) {
  return requestApi(
    'PATCH',
    `/classes/${schoolClass.id}/students/${student.user.id}`,
    { account: teacher, body: changes },
  );
}
