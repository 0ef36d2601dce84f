import type { Old } from '../old-records';

export const motorTablesOf = ({ motors, settings }: Old): Old => ({
  motors,
  settings: { ...settings, level: 0 },
});
