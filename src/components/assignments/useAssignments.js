import { useMutation, useQuery } from '@tanstack/react-query';
import {
  getAssignmentQuery,
  getAssignmentsQuery,
  getLessonLibraryQuery,
} from '../../api/assignments';
import { useRefreshClass } from '../../hooks/useClassActions';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';

function useResource(options) {
  const query = useQuery(options);
  const status = useQueryStatus(query);
  // A 404 outranks cached data: the item was withdrawn on another device.
  return query.error?.status === 404
    ? { ...status, data: undefined, error: query.error }
    : { ...status, data: query.data };
}

export function useLessonLibrary() {
  return useResource(getLessonLibraryQuery(useUserServices()));
}

export function useAssignments(classId) {
  return useResource(getAssignmentsQuery(useUserServices(), classId));
}

/** Disabled while `assignmentId` is undefined. */
export function useAssignment(classId, assignmentId) {
  return useResource({
    ...getAssignmentQuery(useUserServices(), classId, assignmentId),
    enabled: Boolean(assignmentId),
  });
}

/** Returns a function that finds the class's assignment of a template id. */
export function useAssignmentLookup(classId) {
  const { data: assignments } = useAssignments(classId);
  return templateId =>
    assignments?.find(({ template }) => template.id === templateId);
}

/** A mutation of `sendRequest(client, variables)` that then refetches the class's queries. */
export function useClassMutation(classId, sendRequest) {
  const services = useUserServices();
  const refreshClass = useRefreshClass(classId);
  return useMutation({
    mutationFn: variables => sendRequest(services.client, variables),
    // After a timeout the server may still have applied the request.
    onSettled() {
      refreshClass();
    },
  });
}
