import dayjs from 'dayjs';
import Joi from 'joi';
import { PICTURE_PASSWORD_LENGTH } from '../config/loginPictures';
import { strings } from '../translations';
import { createTextSchema, limitCodePointCount } from './createTextSchema';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_DISPLAY_NAME_LENGTH = 24;
const MIN_BIRTH_YEAR = 1900;
const EMAIL_ACCOUNT_MIN_AGE = 13;
const TEACHER_MIN_AGE = 18;

const text = strings.auth;

/** Whether the year alone leaves it open if the user is old enough for `role`. */
export function isBoundaryBirthYear(birthYear, role) {
  const ageAtYearEnd = dayjs().year() - Number(birthYear);
  return (
    ageAtYearEnd === EMAIL_ACCOUNT_MIN_AGE ||
    (role === 'teacher' && ageAtYearEnd === TEACHER_MIN_AGE)
  );
}

/** Whether the answers so far show that the user is too young for an email account. */
export function isUnderEmailAccountAge(birthYear, hasHadBirthday) {
  const ageAtYearEnd = dayjs().year() - Number(birthYear);
  return ageAtYearEnd === EMAIL_ACCOUNT_MIN_AGE
    ? hasHadBirthday === false
    : ageAtYearEnd >= 0 && ageAtYearEnd < EMAIL_ACCOUNT_MIN_AGE;
}

const emailSchema = Joi.string()
  .trim()
  .email({ tlds: false })
  .required()
  .messages({ 'string.empty': text.email.empty, '*': text.email.invalid });

const newPasswordSchema = limitCodePointCount(Joi.string(), {
  minLength: MIN_PASSWORD_LENGTH,
  maxLength: MAX_PASSWORD_LENGTH,
  tooShortMessage: text.password.tooShort(MIN_PASSWORD_LENGTH),
  tooLongMessage: text.password.tooLong(MAX_PASSWORD_LENGTH),
});

const currentPasswordSchema = Joi.string()
  .required()
  .messages({ '*': text.password.empty });

export const displayNameSchema = createTextSchema({
  minLength: MIN_DISPLAY_NAME_LENGTH,
  maxLength: MAX_DISPLAY_NAME_LENGTH,
  tooShortMessage: text.displayName.tooShort(MIN_DISPLAY_NAME_LENGTH),
  tooLongMessage: text.displayName.tooLong(MAX_DISPLAY_NAME_LENGTH),
});

export const signInSchema = Joi.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export const signUpSchema = Joi.object({
  role: Joi.valid('maker', 'teacher').required(),
  displayName: displayNameSchema,
  birthYear: Joi.number()
    .integer()
    .min(MIN_BIRTH_YEAR)
    .custom((year, helpers) =>
      year > dayjs().year() ? helpers.error('any.invalid') : year,
    )
    .required()
    .messages({ '*': text.birthYear.invalid }),
  // The server requires it in a boundary year, and names the field if it is missing.
  hasHadBirthday: Joi.boolean(),
  email: emailSchema,
  password: newPasswordSchema,
});

export const resetCodeRequestSchema = Joi.object({ email: emailSchema });

export const passwordResetSchema = Joi.object({
  code: Joi.string()
    .trim()
    .required()
    .messages({ '*': text.passwordReset.code.empty }),
  password: newPasswordSchema,
});

export const changePasswordSchema = Joi.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const addEmailSchema = Joi.object({
  hasHadBirthday: Joi.boolean(),
  email: emailSchema,
  password: newPasswordSchema,
  pictureIds: Joi.array()
    .length(PICTURE_PASSWORD_LENGTH)
    .messages({ '*': strings.settings.addEmail.picturesMissing }),
});
