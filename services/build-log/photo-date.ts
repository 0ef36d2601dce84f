import { toDate } from '../dates';
import type { WallTime } from '../records';

/** A picture's tags stand at its start. */
export const TAG_BYTES = 256 * 1024;

// "2026:11:14 23:30:00" in EXIF; "2026-11-14T23:30:00+01:00", "2026-11-14T23:30" or "2026-11-14" in XMP.
const DATE = /^((?:19|20)\d\d)[:-](\d\d)[:-](\d\d)(?:[ T](\d\d:\d\d)(:\d\d)?)?/;

/** The camera's own clock, whatever its zone. An unset clock writes zeros. */
function wallTimeOf(tag: unknown): WallTime | null {
  const [, year, month, day, clock = '12:00', seconds = ':00'] = DATE.exec(String(tag)) ?? [];
  const time = `${year}-${month}-${day}T${clock}${seconds}.000`;
  return !year || Number.isNaN(toDate(time).getTime()) ? null : time;
}

/** DateTimeDigitized is what ExifTool calls CreateDate. */
export const exifDateOf = (tagOf: (name: string) => unknown): WallTime | null =>
  wallTimeOf(tagOf('DateTimeOriginal')) ?? wallTimeOf(tagOf('DateTimeDigitized'));

/** From a file's start, read as text: `photoshop:DateCreated="2026-11-14"` or `<xmp:CreateDate>2026-11-14<`. */
export function xmpDateOf(start: string): WallTime | null {
  const dates = ['DateTimeOriginal', 'DateCreated', 'CreateDate'].map((name) =>
    wallTimeOf(new RegExp(`:${name}(?:\\s*=\\s*["']|>)\\s*([\\d:T-]+)`).exec(start)?.[1]),
  );
  return dates.find(Boolean) ?? null;
}
