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

export type ItemRow = { key: string } & (
  | { type: 'note'; entry: NoteEntry; photos: readonly PhotoEntry[] }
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

/** What passes the filter, in its order. A note is found by its photos, and a photo by its note. */
export function filterLog(
  items: readonly LogItem[],
  { query, stage, kind, oldestFirst }: LogFilter,
  format: Format,
): LogItem[] {
  const words = wordsIn(query);
  const hasWords = searchFor(words, format);
  const notes = notesWithPhotos(items);
  const groupOf = (item: LogItem): LogItem[] => {
    const held = notes.get(isPhoto(item) ? item.noteId : item.id);
    if (!held) return [item];
    return isPhoto(item) ? [item, held.note] : [item, ...held.photos];
  };
  const passes = (item: LogItem): boolean => {
    if (kind && item.kind !== kind) return false;
    if (!stage && words.length === 0) return true;
    const group = groupOf(item);
    return (!stage || group.some((each) => each.stage === stage)) && hasWords(group);
  };
  const matching = (kind === 'photo' ? inOrderOfTime(items) : onTimeline(items)).filter(passes);
  return oldestFirst ? matching : matching.reverse();
}

/** The photos that the log shows under this filter, in its order. */
export function photosShown(items: readonly LogItem[], filter: LogFilter, format: Format): PhotoEntry[] {
  const notes = notesWithPhotos(items);
  return filterLog(items, filter, format).flatMap((item) =>
    isPhoto(item) ? item : (notes.get(item.id)?.photos ?? []),
  );
}

const minuteOfDay = (time: WallTime): number => Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));

const isOneSitting = (a: LogEntry, b: LogEntry): boolean =>
  a.stage === b.stage && Math.abs(minuteOfDay(a.at) - minuteOfDay(b.at)) <= SITTING_GAP_MINUTES;

/** A heading a day, then its items, with the photos of one sitting side by side. */
export function timelineRows(all: readonly LogItem[], filter: LogFilter, format: Format): LogRow[] {
  const notes = notesWithPhotos(all);
  const rows: LogRow[] = [];
  let day = '';
  for (const item of filterLog(all, filter, format)) {
    if (!day || !item.at.startsWith(day)) {
      day = dayOf(item.at);
      rows.push({ key: day, type: 'day', at: item.at });
    }
    const above = rows[rows.length - 1];
    if (item.kind === 'weigh-in') rows.push({ key: item.id, type: 'weigh-in', weighIn: item });
    else if (item.kind === 'note')
      rows.push({ key: item.id, type: 'note', entry: item, photos: notes.get(item.id)?.photos ?? NO_PHOTOS });
    else if (above.type !== 'photos' || !isOneSitting(above.entries[above.entries.length - 1], item)) {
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

/** The entries that are shown under each day's heading, by the heading's key. */
export const entriesByDay = weakMapMemoize((rows: readonly LogRow[]) => {
  const byDay = new Map<string, LogEntry[]>();
  let ofDay: LogEntry[] = [];
  for (const row of rows) {
    if (row.type === 'day') byDay.set(row.key, (ofDay = []));
    else ofDay.push(...entriesIn(row));
  }
  return byDay;
});
