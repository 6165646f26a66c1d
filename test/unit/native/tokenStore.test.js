import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {tokenStore} from '~native/tokenStore';

jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'no authentication'},
    getGenericPassword: jest.fn(
      async ({service}) => credentialsByService.get(service) ?? false,
    ),
    setGenericPassword: jest.fn(async (username, password, {service}) =>
      credentialsByService.set(service, {username, password}),
    ),
    resetGenericPassword: async ({service}) =>
      credentialsByService.delete(service),
  };
});

beforeEach(() => tokenStore.writeToken('abc'));

it('reads the token that was written', async () => {
  expect(await tokenStore.readToken()).toBe('abc');
});

it('reads null after the token is deleted', async () => {
  await tokenStore.deleteToken();

  expect(await tokenStore.readToken()).toBeNull();
});

it('reads null when the entry cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Key invalidated'));

  expect(await tokenStore.readToken()).toBeNull();
});

it('binds the token to this device', () => {
  expect(setGenericPassword.mock.lastCall[2].accessible).toBe(
    'this device only',
  );
});
