// Each subject gives its own tables in format 3, from the whole of format 2.
import type { Old } from '../old-records';
import { housekeepingOf } from './housekeeping';
import { logTablesOf } from './log';
import { motorTablesOf } from './motors';
import { rocketTablesOf } from './rockets';
import { runsOf } from './runs';

export function toFormatThree(old: Old): Old {
  const migrated = {
    ...rocketTablesOf(old),
    ...logTablesOf(old),
    ...motorTablesOf(old),
    parts: old.parts,
    templates: old.templates,
    housekeeping: housekeepingOf(old),
  };
  return { ...migrated, runs: runsOf(old, migrated) };
}
