import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './contracts';

export const asyncStorage: KeyValueStore = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  async write(entries) {
    // iOS carries on past a value that it could not write, so the last entry is written separately.
    if (entries.length > 1) await AsyncStorage.multiSet(entries.slice(0, -1));
    await AsyncStorage.multiSet(entries.slice(-1));
  },
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
