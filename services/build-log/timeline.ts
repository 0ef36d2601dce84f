import { weakMapMemoize } from 'reselect';
import { dayOf } from '../dates';
import type { LoggedWeighIn } from '../masses/logged-weigh-ins';
import type { LogEntry, NoteEntry, PhotoEntry, Stage, WallTime } from '../records';
import { compareText, wordsIn } from '../text';
import type { Format } from '../units';
import { isPhoto, type LogItem } from './log';
import { searchFor } from './search';

export interface LogFilter {
  query: string;
  stage: Stage | null;
  kind: LogItem['kind'] | null;
  oldestFirst: boolean;
}

export type ItemRow = { key: string } &
  /** Of a note and its photos, `matches` are those that the filter asks for. The rest are shown for their sake. */
  (
    | { type: 'note'; entry: NoteEntry; photos: readonly PhotoEntry[]; matches: readonly LogEntry[] }
    | { type: 'photos'; entries: PhotoEntry[]; startsSitting: boolean }
    | { type: 'grid'; entries: PhotoEntry[] }
    | { type: 'weigh-in'; weighIn: LoggedWeighIn }
  );

export type LogRow = ItemRow | { key: string; type: 'day'; at: WallTime };

export const NO_FILTER: LogFilter = { query: '', stage: null, kind: null, oldestFirst: false };
export const GRID_COLUMNS = 3;
const SITTING_GAP_MINUTES = 60;
const NO_PHOTOS: readonly PhotoEntry[] = [];

/** Each note that holds photos, by its id. A photo whose note has been deleted stands by itself. */
const notesWithPhotos = weakMapMemoize((items: readonly LogItem[]) => {
  const photosByNote = new Map<string, PhotoEntry[]>();
  for (const item of items)
    if (isPhoto(item) && item.noteId !== null)
      photosByNote.set(item.noteId, [...(photosByNote.get(item.noteId) ?? []), item]);
  const notes = new Map<string | null, { note: LogItem; photos: PhotoEntry[] }>();
  for (const note of items) {
    const photos = photosByNote.get(note.id);
    if (photos) notes.set(note.id, { note, photos });
  }
  return notes;
});

/** Items of one moment keep the order that they were added in. */
const inOrderOfTime = weakMapMemoize((items: readonly LogItem[]) =>
  [...items].sort((a, b) => compareText(a.at, b.at)),
);

/** What has a place of its own on the timeline. A note's photos are shown on the note's day. */
export const onTimeline = weakMapMemoize((items: readonly LogItem[]) => {
  const notes = notesWithPhotos(items);
  return inOrderOfTime(items).filter((item) => !(isPhoto(item) && notes.has(item.noteId)));
});

interface Found {
  item: LogItem;
  /** Those of a note's photos that pass the filter. */
  photos: readonly PhotoEntry[];
  isOnlyHolder: boolean;
}

/** What passes the filter, in its order. A photo is found by its note's words too, and is shown in its note. */
function foundIn(
  items: readonly LogItem[],
  { query, stage, kind, oldestFirst }: LogFilter,
  format: Format,
): Found[] {
  const hasWords = searchFor(wordsIn(query), format);
  const notes = notesWithPhotos(items);
  const passes = (item: LogItem): boolean => {
    const note = isPhoto(item) && notes.get(item.noteId)?.note;
    const group = note ? [item, note] : [item];
    return (!stage || group.some((each) => each.stage === stage)) && hasWords(group);
  };
  const found: Found[] = [];
  for (const item of kind === 'photo' ? inOrderOfTime(items) : onTimeline(items)) {
    if (kind && item.kind !== kind) continue;
    const held = notes.get(item.id)?.photos ?? NO_PHOTOS;
    const isOnlyHolder = !passes(item);
    const photos = isOnlyHolder ? held.filter(passes) : held;
    if (!isOnlyHolder || photos.length > 0) found.push({ item, photos, isOnlyHolder });
  }
  return oldestFirst ? found : found.reverse();
}

/** The photos that the log shows under this filter, in its order. */
export const photosShown = (items: readonly LogItem[], filter: LogFilter, format: Format): PhotoEntry[] =>
  foundIn(items, filter, format).flatMap(({ item, photos }) => (isPhoto(item) ? item : photos));

const minuteOfDay = (time: WallTime): number => Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));

const isOneSitting = (a: LogEntry, b: LogEntry): boolean =>
  a.stage === b.stage && Math.abs(minuteOfDay(a.at) - minuteOfDay(b.at)) <= SITTING_GAP_MINUTES;

/** A heading a day, then its items, with the photos of one sitting side by side. */
export function timelineRows(all: readonly LogItem[], filter: LogFilter, format: Format): LogRow[] {
  const rows: LogRow[] = [];
  let day = '';
  for (const { item, photos, isOnlyHolder } of foundIn(all, filter, format)) {
    if (!day || !item.at.startsWith(day)) {
      day = dayOf(item.at);
      rows.push({ key: day, type: 'day', at: item.at });
    }
    const above = rows[rows.length - 1];
    if (item.kind === 'weigh-in') rows.push({ key: item.id, type: 'weigh-in', weighIn: item });
    else if (item.kind === 'note') {
      const matches = [
        ...(isOnlyHolder ? [] : [item]),
        ...(filter.kind === 'note' && !isOnlyHolder ? [] : photos),
      ];
      rows.push({ key: item.id, type: 'note', entry: item, photos, matches });
    } else if (above.type !== 'photos' || !isOneSitting(above.entries[above.entries.length - 1], item)) {
      rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: true });
    } else if (above.entries.length < GRID_COLUMNS) above.entries.push(item);
    else rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: false });
  }
  return rows;
}

export const inThrees = (photos: readonly PhotoEntry[]): PhotoEntry[][] =>
  Array.from({ length: Math.ceil(photos.length / GRID_COLUMNS) }, (_, row) =>
    photos.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
  );

export const gridRows = (photos: readonly PhotoEntry[]): ItemRow[] =>
  inThrees(photos).map((entries) => ({ key: entries[0].id, type: 'grid', entries }));

export function entriesIn(row: LogRow): readonly LogEntry[] {
  if (row.type === 'note') return [row.entry, ...row.photos];
  return 'entries' in row ? row.entries : [];
}

/** What All, or a day's tick, takes of a row. */
export const matchesIn = (row: LogRow): readonly LogEntry[] =>
  row.type === 'note' ? row.matches : entriesIn(row);

/** The entries that match under each day's heading, by the heading's key. */
export const entriesByDay = weakMapMemoize((rows: readonly LogRow[]) => {
  const byDay = new Map<string, LogEntry[]>();
  let ofDay: LogEntry[] = [];
  for (const row of rows) {
    if (row.type === 'day') byDay.set(row.key, (ofDay = []));
    else ofDay.push(...matchesIn(row));
  }
  return byDay;
});
