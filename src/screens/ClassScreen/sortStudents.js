import { getStudentName } from '../../components/teaching/describeStudent';

/** Those who most need attention come first in ascending order. */
const STATUS_ORDER = ['late', 'not_started', 'in_progress', 'submitted'];

const SORT_KEYS = {
  level: student => student.level,
  completedCount: student => student.completedCount,
  lastActiveAt: student => Date.parse(student.lastActiveAt) || 0,
  status: student => STATUS_ORDER.indexOf(student.assignmentStatus),
};

const DESCENDING_FIRST_COLUMNS = ['level', 'completedCount', 'lastActiveAt'];

export const DEFAULT_SORT = { column: 'name', isDescending: false };

function compareNames(first, second) {
  return getStudentName(first)
    .toLowerCase()
    .localeCompare(getStudentName(second).toLowerCase());
}

/** Selecting the current column again reverses it. */
export function getNextSort(sort, column) {
  return {
    column,
    isDescending:
      column === sort.column
        ? !sort.isDescending
        : DESCENDING_FIRST_COLUMNS.includes(column),
  };
}

/** Returns a sorted copy. Ties are in ascending order of name in both directions. */
export function sortStudents(students, { column, isDescending }) {
  const getKey = SORT_KEYS[column];
  const compare = getKey
    ? (first, second) => getKey(first) - getKey(second)
    : compareNames;
  return [...students].sort(
    (first, second) =>
      (isDescending ? -1 : 1) * compare(first, second) ||
      compareNames(first, second),
  );
}
