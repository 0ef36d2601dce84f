import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from './contracts';

const database = createStore('records', 'records');

export const spareStore: KeyValueStore = {
  keys: () => keys<string>(database),
  read: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
  write: (entries) => setMany(entries, database),
  remove: (unwanted) => delMany(unwanted, database),
};
