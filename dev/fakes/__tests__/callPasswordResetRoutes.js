import {
  postPasswordReset,
  postResetCodeRequest,
} from '../../../src/api/passwordReset';

export async function callPasswordResetRoutes(client) {
  const email = 'maker@example.com';
  await postResetCodeRequest(client, { email });
  await postPasswordReset(client, {
    email,
    code: 'ABCD2345',
    password: 'a new password',
  });
}
