import Joi from 'joi';
import { strings } from '../translations';
import { createTextSchema } from './createTextSchema';

const MAX_FEEDBACK_LENGTH = 200;
const text = strings.assignments.feedback;

export const feedbackSchema = Joi.object({
  body: createTextSchema({
    maxLength: MAX_FEEDBACK_LENGTH,
    tooShortMessage: text.empty,
    tooLongMessage: text.tooLong(MAX_FEEDBACK_LENGTH),
  }),
});
