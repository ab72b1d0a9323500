import { strings } from '../../translations';

const text = strings.notifications;

/** Whether this version of the app can show the notification. */
export const isSupportedType = ({ type }) => type in text.sentences;

const MODERATION_TYPES = ['removed', 'hidden', 'restored'];

/** Whether a moderator or a teacher acted on a comment, and not on the design that it is under. */
export const isModeratedComment = ({ type, commentBody }) =>
  MODERATION_TYPES.includes(type) && commentBody !== null;

function getWordingKey(notification) {
  const { type, maze, competition, placement } = notification;
  if (placement) {
    return 'competitionWin';
  }
  if (competition && MODERATION_TYPES.includes(type)) {
    return `${type}Entry`;
  }
  if (maze && MODERATION_TYPES.includes(type)) {
    return `${type}Maze`;
  }
  return isModeratedComment(notification) ? `${type}Comment` : type;
}

/** `sentenceParts` alternates plain and bold text, starting with plain. */
export function describeNotification(notification) {
  const { type, actors, actorCount, designTitle, commentBody } = notification;
  const actorText = text.actors(
    actors.map(({ displayName }) => displayName),
    actorCount,
  );
  const kind = getWordingKey(notification);
  return {
    sentenceParts: text.sentences[kind](
      actorText,
      designTitle ??
        notification.maze?.title ??
        notification.challenge?.title ??
        notification.competition?.theme ??
        notification.className ??
        text.untitled,
      strings.competitions.place(notification.placement),
    ),
    detail:
      type === 'comment' ? text.quote(commentBody) : text.details[kind] ?? null,
  };
}
