import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';
import * as classApi from '../api/classes';
import {
  getClassListQuery,
  getClassQuery,
  getClassQueryKey,
} from '../api/dashboard';
import { galleryKeys } from '../api/gallery';
import { getMeQueryKey } from '../api/me';
import { runWithToast } from '../components/runWithToast';
import { getStudentName } from '../components/teaching/describeStudent';
import {
  evictComments,
  evictDesign,
  evictEntries,
} from '../services/gallery/evictContent';
import { strings } from '../translations';
import { useUserServices } from './useUserServices';

const text = strings.teaching;
const pushText = strings.settings.push.classSetting;

/** Stores a class that the server returned, and refetches the two lists that name it. */
function storeClass(queryClient, services, schoolClass) {
  queryClient.setQueryData(
    getClassQuery(services, schoolClass.id).queryKey,
    schoolClass,
  );
  [
    getClassListQuery(services).queryKey,
    getMeQueryKey(services.userId),
  ].forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
  return schoolClass;
}

/** Returns `createClass(name)`, which resolves with the class or rejects with an ApiError. */
export function useCreateClass() {
  const services = useUserServices();
  const queryClient = useQueryClient();
  // A retry reuses the id, because the first request may have succeeded without a reply.
  const unconfirmedBodyRef = useRef(null);
  return async name => {
    if (unconfirmedBodyRef.current?.name !== name) {
      unconfirmedBodyRef.current = { id: createUuid(), name };
    }
    const schoolClass = await classApi.postClass(
      services.client,
      unconfirmedBodyRef.current,
    );
    unconfirmedBodyRef.current = null;
    return storeClass(queryClient, services, schoolClass);
  };
}

/** Returns a function that refetches everything on screen about the class. It never rejects. */
export function useRefreshClass(classId) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  return () =>
    queryClient.invalidateQueries({
      queryKey: getClassQueryKey(services.userId, classId),
    });
}

/**
 * A teacher's changes to a class, which are sent at once and never queued. `renameClass` and
 * `setLabel` reject, for their forms. The others show their outcome in a toast.
 */
export function useClassActions(classId) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const refreshClass = useRefreshClass(classId);

  async function updateClass(sendRequest, ...requestArguments) {
    const schoolClass = await sendRequest(
      services.client,
      classId,
      ...requestArguments,
    );
    storeClass(queryClient, services, schoolClass);
  }

  /** Resolves once the screen shows the change, which does not depend on the socket. */
  async function sendAndRefresh(sendRequest, ...requestArguments) {
    await sendRequest(services.client, classId, ...requestArguments);
    await refreshClass();
  }

  const sendWithToast = (message, ...request) =>
    runWithToast(message, () => sendAndRefresh(...request));
  const updateWithToast = (message, ...request) =>
    runWithToast(message, () => updateClass(...request));

  function updateLists({ targetType, targetId }, isHidden) {
    if (targetType === 'maze') {
      queryClient.invalidateQueries({ queryKey: [services.userId, 'mazes'] });
    } else if (targetType === 'entry') {
      evictEntries(queryClient, services);
    } else if (!isHidden) {
      queryClient.invalidateQueries({
        queryKey: galleryKeys.all(services.userId),
      });
    } else if (targetType === 'design') {
      evictDesign(queryClient, services, targetId);
    } else {
      evictComments(queryClient, services, ({ id }) => id === targetId);
    }
  }

  return {
    renameClass: name => updateClass(classApi.patchClass, { name }),
    setArchived: isArchived =>
      updateWithToast(
        isArchived ? text.settings.archived : text.settings.restored,
        classApi.patchClass,
        { isArchived },
      ),
    setJoiningOpen: isJoiningOpen =>
      updateWithToast(
        isJoiningOpen ? text.joining.opened : text.joining.closedToast,
        classApi.patchClass,
        { isJoiningOpen },
      ),
    setPushEnabled: isPushEnabled =>
      updateWithToast(
        isPushEnabled ? pushText.enabled : pushText.disabled,
        classApi.patchClass,
        { isPushEnabled },
      ),
    rotateJoinCode: () =>
      updateWithToast(text.joining.rotated, classApi.rotateJoinCode),

    approveMember: ({ id, displayName }) =>
      sendWithToast(
        text.pending.approved(displayName),
        classApi.patchStudent,
        id,
        { status: 'active' },
      ),
    declineMember: ({ id, displayName }) =>
      sendWithToast(
        text.pending.declined(displayName),
        classApi.deleteStudent,
        id,
      ),
    removeStudent: student =>
      sendWithToast(
        text.student.removed(getStudentName(student)),
        classApi.deleteStudent,
        student.id,
      ),
    setLabel: ({ id }, label) =>
      sendAndRefresh(classApi.patchStudent, id, { label }),
    resetPictures: ({ id }) =>
      sendWithToast(text.signInHelp.resetDone, classApi.resetPictures, id),
    clearLoginDelay: ({ id }) =>
      sendWithToast(text.signInHelp.delayCleared, classApi.clearLoginDelay, id),

    markReportSeen: ({ id }) =>
      sendWithToast(text.reports.markedSeen, classApi.markReportSeen, id),
    setHidden: (target, isHidden) =>
      runWithToast(
        isHidden ? text.hiding.hidden : text.hiding.restored,
        async () => {
          await sendAndRefresh(classApi.sendHidden, target, isHidden);
          updateLists(target, isHidden);
        },
      ),
  };
}
