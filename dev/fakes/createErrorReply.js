export function createErrorReply(status, code, message = 'That did not work.') {
  return { status, body: { code, message } };
}
