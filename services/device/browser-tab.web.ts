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
  onClosing: (listener) => window.addEventListener('beforeunload', listener),
  guardUnload() {
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};
