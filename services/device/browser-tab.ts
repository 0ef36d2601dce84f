import type { BrowserTab } from './contracts';

// A phone runs one copy of the app, and has no page to close.
export const browserTab: BrowserTab = {
  claimRecords: () => Promise.resolve(),
  onClosing: () => undefined,
  keepsData: () => Promise.resolve(true),
  install: () => undefined,
  guardUnload: () => () => undefined,
};
