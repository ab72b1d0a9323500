import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';

import { isNotFound } from '../api/ApiError';
import { getClassListQuery, getClassQueryKey } from '../api/dashboard';
import { getMeQueryKey } from '../api/me';
import { deleteClass } from '../api/privacy';
import { runWithToast } from '../components/runWithToast';
import { strings } from '../translations';
import { useUserServices } from './useUserServices';

/** Returns a function that deletes the class and opens the list of classes. It never rejects. */
export function useDeleteClass(classId) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  return () =>
    runWithToast(strings.privacy.deleteClass.done, async () => {
      await deleteClass(services.client, classId).catch(error => {
        // An earlier request succeeded without a reply.
        if (!isNotFound(error)) {
          throw error;
        }
      });
      await Promise.all(
        [
          getClassListQuery(services).queryKey,
          getMeQueryKey(services.userId),
        ].map(queryKey =>
          queryClient.invalidateQueries({
            queryKey,
            exact: true,
            refetchType: 'all',
          }),
        ),
      );
      navigation.popTo('Classes');
      queryClient.removeQueries({
        queryKey: getClassQueryKey(services.userId, classId),
      });
    });
}
