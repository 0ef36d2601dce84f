// The records that the app stores. Each schema gives both the type and the check made on saving and reading.
// They check shapes, not the forms' limits, so that a tightened limit never locks anyone out.
// Lengths are in mm and masses in g; positions run from the nose tip.
import * as v from 'valibot';
import { run, template } from './checklists';
import { text, type Of } from './fields';
import { housekeeping } from './housekeeping';
import { draft, logEntry } from './log';
import { historyLine } from './masses';
import { motor } from './motor';
import { part } from './part';
import { rocket } from './rocket';
import { settings } from './settings';

export type { Instant, WallTime } from './fields';
export * from './airframe';
export * from './checklists';
export * from './housekeeping';
export * from './log';
export * from './masses';
export * from './motor';
export * from './part';
export * from './rocket';
export * from './settings';

/** All that is stored. Results are never among it: selectors derive them. Lists are by rocket. */
export const RECORDS = v.strictObject({
  rockets: v.record(text, rocket),
  history: v.record(text, v.array(historyLine)),
  log: v.record(text, v.array(logEntry)),
  drafts: v.record(text, v.array(draft)),
  motors: v.record(text, motor),
  parts: v.record(text, part),
  templates: v.record(text, template),
  runs: v.record(text, run),
  settings,
  housekeeping,
});
export type Records = Of<typeof RECORDS>;
