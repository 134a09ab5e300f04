import * as SecureStore from 'expo-secure-store';
import { phoneKeyStore } from './phoneKeyStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

it('stores the secret so that no backup can restore it on another phone', async () => {
  await phoneKeyStore.writeSecret('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('afterbell.sync', 'secret', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
