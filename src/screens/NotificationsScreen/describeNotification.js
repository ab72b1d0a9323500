import { strings } from '../../translations';

const text = strings.notifications;

/** Whether this version of the app can show the notification. */
export const isSupportedType = ({ type }) => type in text.sentences;

/** `sentenceParts` alternates plain and bold text, starting with plain. */
export function describeNotification(notification) {
  const { type, actors, actorCount, designTitle, commentBody } = notification;
  const actorText = text.actors(
    actors.map(({ displayName }) => displayName),
    actorCount,
  );
  return {
    sentenceParts: text.sentences[type](
      actorText,
      designTitle ?? text.untitled,
    ),
    detail: commentBody ? text.quote(commentBody) : text.details[type] ?? null,
  };
}
