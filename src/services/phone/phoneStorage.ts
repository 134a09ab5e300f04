import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export const phoneStorage: KeyValueStorage = {
  listKeys: () => AsyncStorage.getAllKeys(),
  readValue: (key) => AsyncStorage.getItem(key),
  writeValue: (key, value) => AsyncStorage.setItem(key, value),
};
