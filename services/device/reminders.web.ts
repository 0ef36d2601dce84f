import type { Reminders } from './contracts';

// A page cannot schedule a notification. The banner in the app stands in for it.
export const reminders: Reminders = {
  access: () => Promise.resolve('unsupported'),
  requestAccess: () => Promise.resolve(),
  replaceSchedule: () => Promise.resolve(),
};
