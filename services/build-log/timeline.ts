import { weakMapMemoize } from 'reselect';
import { dayOf } from '../dates';
import type { LoggedWeighIn } from '../masses/logged-weigh-ins';
import { STAGES, type LogEntry, type Stage, type WallTime } from '../records';
import { compareText, fold, wordsIn } from '../text';

export interface LogFilter {
  query: string;
  stage: Stage | null;
  kind: LogItem['kind'] | null;
  oldestFirst: boolean;
}

export type LogItem = LogEntry | LoggedWeighIn;

export type LogRow = { key: string } & (
  | { type: 'day'; at: WallTime }
  | { type: 'note'; entry: LogEntry; photos: readonly LogEntry[] }
  | { type: 'photos'; entries: LogEntry[]; startsSitting: boolean }
  | { type: 'grid'; entries: LogEntry[] }
  | { type: 'weigh-in'; weighIn: LoggedWeighIn }
);

export const NO_FILTER: LogFilter = { query: '', stage: null, kind: null, oldestFirst: false };
export const GRID_COLUMNS = 3;
const SITTING_GAP_MINUTES = 60;
const NO_PHOTOS: readonly LogEntry[] = [];

/** By note. A photo whose note is unfinished or deleted stands by itself. */
const photosByNote = weakMapMemoize((items: readonly LogItem[]) => {
  const held = items.filter(
    (item): item is LogEntry & { noteId: string } => item.kind === 'photo' && item.noteId !== null,
  );
  const noteIds = new Set(held.length ? items.map(({ id }) => id) : []);
  const byNote = new Map<string | null, LogEntry[]>();
  for (const photo of held)
    if (noteIds.has(photo.noteId)) byNote.set(photo.noteId, [...(byNote.get(photo.noteId) ?? []), photo]);
  return byNote;
});

const searchTextOf = weakMapMemoize((item: LogItem) =>
  fold(item.kind === 'weigh-in' ? `weigh-ins ${item.text} ${item.change ?? ''}` : (item.text ?? '')),
);

/** Items of one moment keep the order that they were added in. */
const inOrderOfTime = weakMapMemoize((items: readonly LogItem[]) =>
  [...items].sort((a, b) => compareText(a.at, b.at)),
);

/** What passes the filter, in its order. A note stands for its photos, unless it is photos that are asked for. */
export function filterLog(
  items: readonly LogItem[],
  { query, stage, kind, oldestFirst }: LogFilter,
): LogItem[] {
  const words = wordsIn(query);
  const byNote = photosByNote(items);
  const passes = (item: LogItem): boolean => {
    if (kind ? item.kind !== kind : item.kind === 'photo' && byNote.has(item.noteId)) return false;
    if (!stage && words.length === 0) return true;
    const group = [item, ...(byNote.get(item.id) ?? NO_PHOTOS)];
    return (
      (!stage || group.some((each) => each.stage === stage)) &&
      words.every((word) => group.some((each) => searchTextOf(each).includes(word)))
    );
  };
  const matching = inOrderOfTime(items).filter(passes);
  return oldestFirst ? matching : matching.reverse();
}

/** The photos that the log shows under this filter, in its order. */
export const photosShown = (items: readonly LogItem[], filter: LogFilter): LogEntry[] =>
  filterLog(items, filter).flatMap((item) =>
    item.kind === 'photo' ? item : (photosByNote(items).get(item.id) ?? []),
  );

const minuteOfDay = (time: WallTime): number => Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));

const isOneSitting = (a: LogEntry, b: LogEntry): boolean =>
  a.stage === b.stage && Math.abs(minuteOfDay(a.at) - minuteOfDay(b.at)) <= SITTING_GAP_MINUTES;

/** A heading a day, then its items, with the photos of one sitting side by side. */
export function timelineRows(all: readonly LogItem[], filter: LogFilter): LogRow[] {
  const byNote = photosByNote(all);
  const rows: LogRow[] = [];
  let day = '';
  for (const item of filterLog(all, filter)) {
    if (!day || !item.at.startsWith(day)) {
      day = dayOf(item.at);
      rows.push({ key: day, type: 'day', at: item.at });
    }
    const above = rows[rows.length - 1];
    if (item.kind === 'weigh-in') rows.push({ key: item.id, type: 'weigh-in', weighIn: item });
    else if (item.kind === 'note')
      rows.push({ key: item.id, type: 'note', entry: item, photos: byNote.get(item.id) ?? NO_PHOTOS });
    else if (above.type !== 'photos' || !isOneSitting(above.entries[above.entries.length - 1], item)) {
      rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: true });
    } else if (above.entries.length < GRID_COLUMNS) above.entries.push(item);
    else rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: false });
  }
  return rows;
}

export const inThrees = (photos: readonly LogEntry[]): LogEntry[][] =>
  Array.from({ length: Math.ceil(photos.length / GRID_COLUMNS) }, (_, row) =>
    photos.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
  );

export const gridRows = (photos: readonly LogEntry[]): LogRow[] =>
  inThrees(photos).map((entries) => ({ key: entries[0].id, type: 'grid', entries }));

export function entriesIn(row: LogRow): readonly LogEntry[] {
  if (row.type === 'note') return [row.entry, ...row.photos];
  return 'entries' in row ? row.entries : [];
}

export interface LogSummary {
  from: WallTime;
  to: WallTime;
  notes: number;
  photos: number;
  /** In the order of a build, and only those in use. */
  stages: { stage: Stage; count: number }[];
}

export function summaryOf(items: readonly LogItem[]): LogSummary | null {
  const sorted = inOrderOfTime(items);
  if (sorted.length === 0) return null;
  const counts: Record<string, number> = { note: 0, photo: 0 };
  for (const { kind, stage } of sorted) {
    counts[kind]++;
    if (stage) counts[stage] = (counts[stage] ?? 0) + 1;
  }
  const stages = STAGES.filter((stage) => counts[stage]).map((stage) => ({ stage, count: counts[stage] }));
  return {
    from: sorted[0].at,
    to: sorted[sorted.length - 1].at,
    notes: counts.note,
    photos: counts.photo,
    stages,
  };
}
