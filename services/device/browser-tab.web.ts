import type { BrowserTab } from './contracts';

// A reloading page may hold the lock for a moment longer.
const RELOAD_GRACE_MS = 400;

let claimed: Promise<void> | undefined;

export const browserTab: BrowserTab = {
  async claimRecords(onWait) {
    claimed ??= new Promise((resolve, reject) => {
      navigator.locks
        .request('records', () => {
          resolve();
          // Held until this tab closes.
          return new Promise(() => undefined);
        })
        .catch(reject);
    });
    const timer = setTimeout(onWait, RELOAD_GRACE_MS);
    await claimed.finally(() => clearTimeout(timer));
  },
  onClosing(listener) {
    // The first leaves more time to write, but iOS has only the second.
    window.addEventListener('beforeunload', listener);
    window.addEventListener('pagehide', listener);
  },
  async keepsData(ask) {
    const isPersistent = await (ask ? navigator.storage.persist() : navigator.storage.persisted());
    return isPersistent || matchMedia('(display-mode: standalone)').matches;
  },
  install() {
    // The development server has no worker. Without one the app still runs, but only online.
    if (!__DEV__) navigator.serviceWorker?.register('sw.js').catch(() => undefined);
  },
  guardUnload() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
