import * as v from 'valibot';

/** An ISO 8601 instant. */
export type Instant = string;
/** Wall-clock time with no zone (`2026-11-14T23:30:00.000`), so that it stays on its day wherever it is read. */
export type WallTime = string;

export const text = v.string();
// JSON has no NaN or Infinity.
export const number = v.pipe(v.number(), v.finite());
export const flag = v.boolean();
export const instant = v.pipe(text, v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d/));
export const wallTime = instant;
export const maybe = v.nullable;
export type Of<Schema extends v.GenericSchema> = v.InferOutput<Schema>;
