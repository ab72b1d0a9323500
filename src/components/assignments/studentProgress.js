import { getStudentName } from '../teaching/describeStudent';

/** Those who may need help come first. */
const STATUS_ORDER = ['late', 'not_started', 'in_progress', 'submitted'];

export const getProgressName = ({ label, maker }) =>
  getStudentName({ ...maker, label });

/** `{ status, students }` for each status that a student has. */
export function groupByStatus(students) {
  return STATUS_ORDER.map(status => ({
    status,
    students: students.filter(student => student.status === status),
  })).filter(group => group.students.length > 0);
}

export const countMetGoals = ({ results }) =>
  results.filter(({ isMet }) => isMet).length;
