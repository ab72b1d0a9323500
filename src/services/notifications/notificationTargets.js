import { isModeratedComment } from './describeNotification';

const TEACHER_TYPES = [
  'student_joined',
  'student_joined_elsewhere',
  'join_requested',
];

const createTabTarget = (screen, params) => ({
  name: 'Tabs',
  params: { screen, params },
});

/** Returns the route that a tap on `notification` opens, or null. */
export function getNotificationTarget(notification) {
  const { type, designId, classId, challenge, competition, maze } =
    notification;
  if (competition) {
    return { name: 'Competition', params: { competitionId: competition.id } };
  }
  if (challenge) {
    return { name: 'Challenge', params: { challengeId: challenge.id } };
  }
  if (TEACHER_TYPES.includes(type)) {
    return { name: 'Class', params: { classId } };
  }
  if (type === 'join_approved') {
    return createTabTarget('Gallery', { tab: 'class' });
  }
  if (type === 'friend_request' || type === 'friend_accepted') {
    return { name: 'Friends' };
  }
  if (maze) {
    const tab = type.startsWith('maze_challenge') ? 'challenges' : 'mine';
    return createTabTarget('Games', { tab });
  }
  if (designId) {
    return { name: 'SharedDesign', params: { designId } };
  }
  // The user's own design is in the Workshop once it has left the gallery.
  return isModeratedComment(notification) ? null : createTabTarget('Workshop');
}

export function openTarget(navigation, { name, params }) {
  navigation.navigate(name, params, { pop: name === 'Tabs' });
}
