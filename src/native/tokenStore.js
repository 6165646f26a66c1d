import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'uk.co.ferrule.app.session';
const USERNAME = 'token';

export const tokenStore = {
  async readToken() {
    try {
      const credentials = await getGenericPassword({service: SERVICE});
      return credentials ? credentials.password : null;
    } catch {
      // Android can invalidate a Keystore key. Signing in replaces the entry.
      return null;
    }
  },

  async writeToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // iOS: a backup does not restore the token to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: the manifest removes the biometric permissions.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
