import { delMany, getMany, keys, promisifyRequest } from 'idb-keyval';
import { asyncStorage } from './async-storage';
import type { KeyValueStore, RecordStores } from './contracts';
import { reconnectingStore } from './indexed-db.web';

const database = reconnectingStore('records');

const indexedDb: KeyValueStore = {
  keys: () => keys<string>(database),
  read: async (wanted) => (await getMany<string | undefined>(wanted, database)).map((value) => value ?? null),
  write: (entries) =>
    database('readwrite', (store) => {
      for (const [key, value] of entries) store.put(value, key);
      // Left to commit by itself, it would be dropped with a page that is closing.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    }),
  remove: (unwanted) => delMany(unwanted, database),
};

// A second copy in the same site's storage would be erased along with the first.
export const recordStores: RecordStores = {
  main: indexedDb,
  backup: null,
  formatOne: [asyncStorage, indexedDb],
};
