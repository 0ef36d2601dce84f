import type { Session } from './contracts';

// A phone runs one copy of the app, and has no page to close.
export const session: Session = {
  claimRecords: () => Promise.resolve(),
  guardUnload: () => () => undefined,
};
