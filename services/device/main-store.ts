import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './contracts';

export const mainStore: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) => {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  write: (entries) => AsyncStorage.multiSet(entries),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
