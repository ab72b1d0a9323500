import { strings } from '../../translations';

const text = strings.notifications;

/** Whether this version of the app can show the notification. */
export const isSupportedType = ({ type }) => type in text.sentences;

export const isRemovedComment = ({ type, commentBody }) =>
  type === 'removed' && commentBody !== null;

/** `sentenceParts` alternates plain and bold text, starting with plain. */
export function describeNotification(notification) {
  const { type, actors, actorCount, designTitle, commentBody } = notification;
  const actorText = text.actors(
    actors.map(({ displayName }) => displayName),
    actorCount,
  );
  const kind = isRemovedComment(notification) ? 'removedComment' : type;
  return {
    sentenceParts: text.sentences[kind](
      actorText,
      designTitle ?? text.untitled,
    ),
    detail:
      type === 'comment' ? text.quote(commentBody) : text.details[kind] ?? null,
  };
}
