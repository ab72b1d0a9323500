import Joi from 'joi';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_SHARED_TITLE_LENGTH,
  MIN_TAG_LENGTH,
} from '../config/limits';
import { strings } from '../translations';
import { createTextSchema } from './createTextSchema';

const text = strings.share.form;
const SEPARATOR_PATTERN = /[,#;\n،，、]/;

export function normalizeTag(typedText) {
  return typedText
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** Appends the tags in `typedText`, such as "#Space, ROBOT", that `tags` does not have yet. */
export function mergeTags(tags, typedText) {
  const typedTags = typedText.split(SEPARATOR_PATTERN).map(normalizeTag);
  return [...new Set([...tags, ...typedTags.filter(Boolean)])];
}

/** Splits `typedText` at its last separator, into finished tags and the one being typed. */
export function splitTypedTags(typedText) {
  const parts = typedText.split(SEPARATOR_PATTERN);
  const unfinishedText = parts.pop();
  return { finishedText: parts.join(','), unfinishedText };
}

/** Returns the message for the first limit that `tags` exceeds, or null. */
export function findTagError(tags) {
  const hasValidLength = tag =>
    [...tag].length >= MIN_TAG_LENGTH && [...tag].length <= MAX_TAG_LENGTH;
  if (!tags.every(hasValidLength)) {
    return text.tagLength(MIN_TAG_LENGTH, MAX_TAG_LENGTH);
  }
  return tags.length > MAX_TAG_COUNT ? text.tooManyTags(MAX_TAG_COUNT) : null;
}

const titleSchema = createTextSchema({
  minLength: MIN_SHARED_TITLE_LENGTH,
  maxLength: MAX_TITLE_LENGTH,
  tooShortMessage: text.titleTooShort(MIN_SHARED_TITLE_LENGTH),
  tooLongMessage: text.titleTooLong(MAX_TITLE_LENGTH),
});

export const mazePublicationSchema = Joi.object({
  title: titleSchema,
  classId: Joi.string().allow(null).strip(),
});

/**
 * `tagText`, the tag input's unfinished text, is merged into `tags` and removed. `classId` is
 * removed too, because the form resolves it against the user's current classes.
 */
export const shareSchema = Joi.object({
  title: titleSchema,
  description: createTextSchema({
    minLength: 0,
    maxLength: MAX_DESCRIPTION_LENGTH,
    tooShortMessage: '',
    tooLongMessage: text.descriptionTooLong(MAX_DESCRIPTION_LENGTH),
  }).allow(''),
  tags: Joi.array()
    .required()
    .custom((tags, helpers) => {
      const [{ tagText = '' }] = helpers.state.ancestors;
      const mergedTags = mergeTags(tags, tagText);
      const message = findTagError(mergedTags);
      return message ? helpers.message(message) : mergedTags;
    }),
  tagText: Joi.string().allow('').strip(),
  classId: Joi.string().allow(null).strip(),
  allowRemix: Joi.boolean().required(),
});
