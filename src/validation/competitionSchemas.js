import Joi from 'joi';
import { MAX_TITLE_LENGTH, MIN_SHARED_TITLE_LENGTH } from '../config/limits';
import { strings } from '../translations';
import { createTextSchema } from './createTextSchema';

const MAX_THEME_LENGTH = 40;
const MAX_DESCRIPTION_LENGTH = 200;
const text = strings.competitions;

const createFieldSchema = maxLength =>
  createTextSchema({
    minLength: MIN_SHARED_TITLE_LENGTH,
    maxLength,
    tooShortMessage: text.tooShort(MIN_SHARED_TITLE_LENGTH),
    tooLongMessage: text.tooLong(maxLength),
  });

export const entrySchema = Joi.object({
  title: createFieldSchema(MAX_TITLE_LENGTH),
});

export const competitionSchema = Joi.object({
  month: Joi.string().required(),
  theme: createFieldSchema(MAX_THEME_LENGTH),
  description: createFieldSchema(MAX_DESCRIPTION_LENGTH),
  artId: Joi.string().required(),
  closesAt: Joi.string().required(),
});
