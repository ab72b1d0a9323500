// The token lives only in the keychain. This key names its user, and is written last and removed
// first. A token without it is left over from an interrupted sign-in or sign-out, or from an
// earlier installation: the iOS keychain outlives the app's other data.
const TOKEN_OWNER_KEY = 'tokenOwnerId';
const KEYCHAIN_RETRY_DELAYS_MS = [100, 400];

export async function writeCredentials(
  { keyValueStore, tokenStore },
  { userId, token },
) {
  await keyValueStore.removeItem(TOKEN_OWNER_KEY);
  await tokenStore.writeToken(token);
  await keyValueStore.setItem(TOKEN_OWNER_KEY, userId);
}

/** Never rejects: removing either half ends the session. */
export async function clearCredentials({ keyValueStore, tokenStore }) {
  await Promise.allSettled([
    keyValueStore.removeItem(TOKEN_OWNER_KEY),
    tokenStore.clearToken(),
  ]);
}

/** One failed read must not end the session: offline, the user could not sign in again. */
async function readTokenWithRetries(tokenStore) {
  for (const delayMs of KEYCHAIN_RETRY_DELAYS_MS) {
    try {
      return await tokenStore.readToken();
    } catch {
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }
  return tokenStore.readToken();
}

/** Resolves with the stored token if it belongs to `userId`. Any other token is removed. */
export async function readTokenOfUser(platform, userId) {
  const ownerId = await platform.keyValueStore.getItem(TOKEN_OWNER_KEY);
  if (userId && ownerId === userId) {
    return readTokenWithRetries(platform.tokenStore);
  }
  await clearCredentials(platform);
  return null;
}
