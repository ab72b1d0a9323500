import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { requestApi } from './api';

export const getDateAfter = dayCount =>
  dayjs().add(dayCount, 'day').format('YYYY-MM-DD');

/** Assigns the template `slug`, due in `dayCount` days, and returns the assignment. */
export async function assignTemplate(teacher, schoolClass, slug, dayCount) {
  const { templates } = await requestApi('GET', '/lesson-library', {
    account: teacher,
  });
  const { assignment } = await requestApi(
    'PUT',
    `/classes/${schoolClass.id}/assignments/${randomUUID()}`,
    {
      account: teacher,
      body: {
        templateId: templates.find(template => template.slug === slug).id,
        dueDate: getDateAfter(dayCount),
      },
    },
  );
  return assignment;
}

export function assignUnit(teacher, schoolClass, unitId, dayCount) {
  return requestApi('PUT', `/classes/${schoolClass.id}/units/${unitId}`, {
    account: teacher,
    body: { firstDueDate: getDateAfter(dayCount) },
  });
}

export function sendFeedback(teacher, schoolClass, assignment, student, body) {
  return requestApi(
    'PUT',
    `/classes/${schoolClass.id}/assignments/${assignment.id}/feedback/${student.user.id}`,
    { account: teacher, body: { body } },
  );
}

export function fetchAssignedChallenge(student, { challengeId }) {
  return requestApi('GET', `/challenges/${challengeId}`, { account: student });
}

/** A button whose name starts with `title` and goes on with a list of facts. */
export function getTitledButton(scope, title) {
  return scope.getByRole('button', {
    name: new RegExp(`^${title.replace(/[?.]/g, '\\$&')}, `),
  });
}
