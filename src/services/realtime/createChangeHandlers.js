import { getCompetitionsKey } from '../../api/competitions';
import { getClassListQuery, getClassQueryKey } from '../../api/dashboard';
import { friendKeys } from '../../api/friends';
import { galleryKeys } from '../../api/gallery';
import { getMeQueryKey } from '../../api/me';
import { getNotificationsQuery } from '../../api/notifications';
import { handleGalleryChange } from '../gallery/galleryChanges';

/** What each type of `change` event refreshes. Events carry no content, only a type and an id. */
export function createChangeHandlers({ services, queryClient, invalidateKey }) {
  const { userId } = services;
  return {
    notification() {
      // A closed list may quote a removed comment, which must not show when the list next opens.
      queryClient.removeQueries({
        queryKey: getNotificationsQuery(services).queryKey,
        type: 'inactive',
      });
      invalidateKey([userId, 'notifications']);
    },
    moderation: () => invalidateKey([userId, 'moderation']),
    design(designId) {
      invalidateKey(galleryKeys.detail(userId, designId));
      invalidateKey(galleryKeys.comments(userId, designId));
    },
    gallery(removedId) {
      handleGalleryChange(queryClient, removedId);
      invalidateKey(galleryKeys.maker(userId));
    },
    own_design: () => services.requestPull(),
    own_maze: () => services.requestMazePull(),
    'class.changed'(classId) {
      invalidateKey(getClassQueryKey(userId, classId));
      invalidateKey(getClassListQuery(services).queryKey);
    },
    assignment: () => invalidateKey([userId, 'challenges']),
    challenges() {
      invalidateKey([userId, 'challenges']);
      invalidateKey([userId, 'moderation']);
    },
    competition: () => invalidateKey(getCompetitionsKey(userId)),
    friends: () => invalidateKey(friendKeys.all(userId)),
    membership() {
      invalidateKey(friendKeys.all(userId));
      invalidateKey(getMeQueryKey(userId));
      invalidateKey([userId, 'challenges']);
      handleGalleryChange(queryClient, null);
    },
  };
}
