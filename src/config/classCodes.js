export const JOIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LENGTH = 8;

/** Codes ignore case, white space and hyphens. */
export function normalizeCode(typedText) {
  return typedText.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}

/** Splits `loginCode` into two groups, which are easier to copy. */
export function formatLoginCode(loginCode) {
  const groupLength = LOGIN_CODE_LENGTH / 2;
  return `${loginCode.slice(0, groupLength)} ${loginCode.slice(groupLength)}`;
}
