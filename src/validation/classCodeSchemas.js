import Joi from 'joi';
import {
  JOIN_CODE_LENGTH,
  LOGIN_CODE_LENGTH,
  normalizeCode,
} from '../config/classCodes';
import { strings } from '../translations';

const text = strings.classAccounts;

export function createCodeSchema(length, message) {
  return Joi.string()
    .custom((typedText, helpers) => {
      const code = normalizeCode(typedText);
      return code.length === length ? code : helpers.error('any.invalid');
    })
    .required()
    .messages({ '*': message });
}

export const joinCodeSchema = Joi.object({
  joinCode: createCodeSchema(
    JOIN_CODE_LENGTH,
    text.joinCode.invalid(JOIN_CODE_LENGTH),
  ),
});

export const loginCodeSchema = Joi.object({
  loginCode: createCodeSchema(
    LOGIN_CODE_LENGTH,
    text.loginCode.invalid(LOGIN_CODE_LENGTH),
  ),
});
