import Joi from 'joi';
import { strings } from '../translations';
import { createCodeSchema } from './classCodeSchemas';

const text = strings.friends;
const FRIEND_CODE_LENGTH = 8;
export const MIN_TARGET_SECONDS = 0.1;
export const MAX_TARGET_SECONDS = 3600;

export const friendCodeSchema = Joi.object({
  friendCode: createCodeSchema(
    FRIEND_CODE_LENGTH,
    text.add.invalid(FRIEND_CODE_LENGTH),
  ),
});

/** Returns NaN for anything but a decimal number. Some keypads have a comma for the point. */
export function parseSeconds(typedText) {
  const decimalText = typedText.trim().replace(',', '.');
  return /^\d*\.?\d+$|^\d+\.$/.test(decimalText) ? Number(decimalText) : NaN;
}

/** `targetMs` is typed in seconds, and converted. */
export const mazeChallengeSchema = Joi.object({
  toUserId: Joi.string().required().messages({ '*': text.send.friendRequired }),
  targetMs: Joi.string()
    .custom((typedText, helpers) => {
      const seconds = parseSeconds(typedText);
      return seconds >= MIN_TARGET_SECONDS && seconds <= MAX_TARGET_SECONDS
        ? Math.round(seconds * 1000)
        : helpers.error('any.invalid');
    })
    .required()
    .messages({ '*': text.send.targetInvalid(MAX_TARGET_SECONDS) }),
});
