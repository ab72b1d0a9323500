import Joi from 'joi';

/** Requires a string, and counts its length in Unicode code points as the server does. */
export function limitCodePointCount(
  stringSchema,
  { minLength = 1, maxLength, tooShortMessage, tooLongMessage },
) {
  return stringSchema
    .required()
    .custom((value, helpers) => {
      const codePointCount = [...value].length;
      if (codePointCount < minLength) {
        return helpers.error('string.min');
      }
      return codePointCount > maxLength ? helpers.error('string.max') : value;
    })
    .messages({
      'string.empty': tooShortMessage,
      'string.min': tooShortMessage,
      'string.max': tooLongMessage,
    });
}

/** A single-line text in NFC, trimmed, with each run of whitespace or control characters as one space. */
export function createTextSchema(lengthOptions) {
  const singleLineSchema = Joi.string()
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^ | $/g, '');
  return limitCodePointCount(singleLineSchema, lengthOptions);
}
