import '../../test/native/mocks/nativeModules';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { keyStore } from './keyStore';

const privateKey = Uint8Array.from({ length: 32 }, (_, index) => 255 - index);

describe('keyStore', () => {
  it('reads the key that it wrote', async () => {
    await keyStore.writePrivateKey(privateKey);
    const [username, password] = setGenericPassword.mock.lastCall;
    getGenericPassword.mockResolvedValueOnce({ username, password });

    expect(await keyStore.readPrivateKey()).toEqual(privateKey);
  });

  it('binds the key to this device', async () => {
    await keyStore.writePrivateKey(privateKey);

    const [, , options] = setGenericPassword.mock.lastCall;
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  });

  it('resolves to null if no key exists', async () => {
    expect(await keyStore.readPrivateKey()).toBeNull();
  });

  it('rejects if the keystore cannot be read', async () => {
    getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed.'));

    await expect(keyStore.readPrivateKey()).rejects.toThrow('not allowed');
  });

  it('rejects if the key was not stored', async () => {
    setGenericPassword.mockResolvedValueOnce(false);

    await expect(keyStore.writePrivateKey(privateKey)).rejects.toThrow('Keychain write failed');
  });
});
