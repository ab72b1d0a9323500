import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'app.shapeshore.session';
const ACCOUNT_NAME = 'token';

export const tokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword(ACCOUNT_NAME, token, {
      service: SERVICE,
      // Readable while the screen is locked, and not restored to another device from a backup.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android's other ciphers ask for biometrics or are deprecated.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain refused the token of service=${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
