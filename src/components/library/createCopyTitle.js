import { MAX_TITLE_LENGTH } from '../../config/limits';
import { strings } from '../../translations';

/** Appends the copy suffix, shortening `title` so that the result fits the limit. */
export function createCopyTitle(title) {
  const { copySuffix } = strings.workshop;
  const codePoints = [...title].slice(0, MAX_TITLE_LENGTH - copySuffix.length);
  return codePoints.join('').trimEnd() + copySuffix;
}
