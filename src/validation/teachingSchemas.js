import { MAX_CLASS_NAME_LENGTH, MAX_LABEL_LENGTH } from '../config/limits';
import { strings } from '../translations';
import { createTextSchema } from './createTextSchema';

const text = strings.teaching;

export const classNameSchema = createTextSchema({
  maxLength: MAX_CLASS_NAME_LENGTH,
  tooShortMessage: text.className.empty,
  tooLongMessage: text.className.tooLong(MAX_CLASS_NAME_LENGTH),
});

const labelMessage = text.student.labelTooLong(MAX_LABEL_LENGTH);

/** An empty label removes the current one. */
export const labelSchema = createTextSchema({
  maxLength: MAX_LABEL_LENGTH,
  tooShortMessage: labelMessage,
  tooLongMessage: labelMessage,
}).allow('');
