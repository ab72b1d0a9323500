import { useQuery } from '@tanstack/react-query';
import {
  getClassListQuery,
  getClassQuery,
  getClassReportsQuery,
  getSignInCardsQuery,
  getStudentsQuery,
} from '../api/dashboard';
import { usePagedQuery } from './usePagedQuery';
import { useQueryStatus } from './useQueryStatus';
import { useUserServices } from './useUserServices';

function splitMembers(members) {
  return {
    students: members.filter(({ status }) => status === 'active'),
    pendingMembers: members.filter(({ status }) => status === 'pending'),
  };
}

export function useClasses() {
  const query = useQuery(getClassListQuery(useUserServices()));
  return { classes: query.data, ...useQueryStatus(query) };
}

export function useClass(classId) {
  const query = useQuery(getClassQuery(useUserServices(), classId));
  return { schoolClass: query.data, ...useQueryStatus(query) };
}

/** `students` and `pendingMembers` are in the order of joining, and undefined until they load. */
export function useClassStudents(classId) {
  const query = useQuery({
    ...getStudentsQuery(useUserServices(), classId),
    select: splitMembers,
  });
  return { ...query.data, ...useQueryStatus(query) };
}

export function useClassReports(classId) {
  return usePagedQuery(
    getClassReportsQuery(useUserServices(), classId),
    'reports',
  );
}

/** `pictureIds` is undefined until it loads, and null if the server cannot recover the pictures. */
export function useSignInPictures(classId, userId) {
  const query = useQuery({
    ...getSignInCardsQuery(useUserServices(), classId),
    select: cards =>
      cards.find(({ student }) => student.id === userId)?.pictureIds ?? null,
  });
  return { pictureIds: query.data, ...useQueryStatus(query) };
}
