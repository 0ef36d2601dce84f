// idb-keyval's own `createStore` always opens through the page's `indexedDB`. In WebKit that stays dead, until
// a reload, once the storage process has died.
import { promisifyRequest, type UseStore } from 'idb-keyval';

/** What a request fails with when its connection is gone, and not because of what it asked for. */
const CONNECTION_ERRORS = ['InvalidStateError', 'UnknownError'];

/** A database of one store. Work that meets a lost connection is done again on a new one, so it must be safe to repeat. */
export function reconnectingStore(name: string): UseStore {
  let frame: HTMLIFrameElement | undefined;
  let connection: Promise<IDBDatabase> | undefined;

  async function open(): Promise<IDBDatabase> {
    const request = (frame?.contentWindow ?? window).indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(name);
    const database = await promisifyRequest(request);
    // Left open, it would hold up the deletion of the database for good.
    database.onversionchange = () => database.close();
    return database;
  }

  /** A new frame is given a new link to the storage process. */
  function openInNewFrame(): Promise<IDBDatabase> {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), { hidden: true });
    document.body.append(frame);
    return open();
  }

  return (mode, work) => {
    const attempt = async (): Promise<Awaited<ReturnType<typeof work>>> => {
      const used = (connection ??= open().catch(openInNewFrame));
      let database: IDBDatabase | undefined;
      try {
        database = await used;
        return await unlessClosed(database, work(database.transaction(name, mode).objectStore(name)));
      } catch (error) {
        if (connection === used && (!database || isConnectionError(error))) {
          database?.close();
          connection = undefined;
        }
        throw error;
      }
    };
    return attempt().catch((error) => (isConnectionError(error) ? attempt() : Promise.reject(error)));
  };
}

/** When the site's data is cleared, Chromium never ends a transaction that is waiting to commit. */
function unlessClosed<T>(database: IDBDatabase, work: T | PromiseLike<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new DOMException('The connection was closed.', 'UnknownError'));
    database.addEventListener('close', fail);
    Promise.resolve(work)
      .finally(() => database.removeEventListener('close', fail))
      .then(resolve, reject);
  });
}

const isConnectionError = (error: unknown): boolean =>
  CONNECTION_ERRORS.includes((error as DOMException | null)?.name ?? '');
