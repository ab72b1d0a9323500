export function createFakeSettingsTables() {
  return { pushTokensByUserId: new Map() };
}

export function createFakeSettingsRoutes(database) {
  return {
    'PUT /me/display-name': ({ user, body }) => ({
      body: database.addUser({ ...user, ...body }),
    }),
    'PUT /me/password': () => ({ status: 204 }),
    'PUT /me/email': ({ user, body: { email } }) => ({
      body: database.addUser({
        ...user,
        email,
        accountType: 'email',
        loginCode: null,
        isMinor: false,
        emailEligibility: 'none',
        isPushAllowed: true,
      }),
    }),
    'GET /contact': () => ({ body: { email: 'hello@example.com' } }),
    'PUT /me/push-token': ({ user, body: { token } }) => {
      database.pushTokensByUserId.set(user.id, token);
      return { status: 204 };
    },
    'DELETE /me/push-token': ({ user }) => {
      database.pushTokensByUserId.delete(user.id);
      return { status: 204 };
    },
  };
}
