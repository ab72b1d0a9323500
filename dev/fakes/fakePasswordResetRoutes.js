export function createFakePasswordResetRoutes() {
  return {
    'POST /auth/password-reset': () => ({ status: 204 }),
    'POST /auth/password-reset/confirm': () => ({ status: 204 }),
  };
}
