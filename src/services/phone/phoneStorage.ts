import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createChunkedStorage } from './chunkedStorage';

export const phoneStorage = createChunkedStorage(
  {
    listKeys: () => AsyncStorage.getAllKeys(),
    readValue: (key) => AsyncStorage.getItem(key),
    writeValue: (key, value) => AsyncStorage.setItem(key, value),
    removeValues: (keys) => AsyncStorage.multiRemove(keys),
  },
  randomUUID,
);
