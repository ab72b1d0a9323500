import { useMemo } from 'react';
import { countDaysUntil } from './dueDates';
import { useAssignment, useAssignments } from './useAssignments';

/**
 * The assignment that is due next, or else the one that was due last, with each student's status.
 *
 * @returns {{ assignment: object | null, statusByUserId: Map<string, string> }}
 */
export function useCurrentAssignment(classId) {
  const { data: assignments = [] } = useAssignments(classId);
  const assignment =
    assignments.find(({ dueDate }) => countDaysUntil(dueDate) >= 0) ??
    assignments.at(-1) ??
    null;
  const students = useAssignment(classId, assignment?.id).data?.students;
  const statusByUserId = useMemo(
    () => new Map(students?.map(({ userId, status }) => [userId, status])),
    [students],
  );
  return { assignment, statusByUserId };
}
