import * as SecureStore from 'expo-secure-store';
import type { KeyStore } from '../keyStore';

const ITEM_KEY = 'afterbell.sync';

// Readable while the phone is locked, for a timer from the watch. No other phone can restore it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const phoneKeyStore: KeyStore = {
  readSecret: () => SecureStore.getItemAsync(ITEM_KEY, OPTIONS),
  writeSecret: (secret) => SecureStore.setItemAsync(ITEM_KEY, secret, OPTIONS),
  deleteSecret: () => SecureStore.deleteItemAsync(ITEM_KEY, OPTIONS),
};
