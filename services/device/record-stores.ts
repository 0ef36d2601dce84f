// react-native-fs would encode each string in JavaScript, at 0.7 s a megabyte.
import * as FileSystem from 'expo-file-system/legacy';
import { asyncStorage } from './async-storage';
import type { KeyValueStore, RecordStores } from './contracts';

const PATIENCE_MS = 5000;

const uriOf = (key = ''): string => `${FileSystem.documentDirectory}records/${key}`;

/** A backup that hangs must not hold up the app. */
function inTime<T>(work: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The backup did not answer.')), PATIENCE_MS);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

async function oneByOne<T, Result>(items: T[], work: (item: T) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await inTime(work(item)));
  return results;
}

/** Keeps each key in its own file, beside the photos. If a kill leaves half a file, its checksum fails. */
const files: KeyValueStore = {
  keys: async () =>
    (await inTime(FileSystem.getInfoAsync(uriOf()))).exists
      ? inTime(FileSystem.readDirectoryAsync(uriOf()))
      : [],
  read: (keys) => oneByOne(keys, (key) => FileSystem.readAsStringAsync(uriOf(key))),
  async write(entries) {
    await inTime(FileSystem.makeDirectoryAsync(uriOf(), { intermediates: true }));
    await oneByOne(entries, ([key, value]) => FileSystem.writeAsStringAsync(uriOf(key), value));
  },
  async remove(keys) {
    await oneByOne(keys, (key) => FileSystem.deleteAsync(uriOf(key), { idempotent: true }));
  },
};

export const recordStores: RecordStores = {
  main: asyncStorage,
  backup: files,
  formatOne: [asyncStorage, files],
};
