import { dayOf } from '../dates';
import type { Component, LogEntry, Stage, WallTime, WeighIn } from '../records';
import { compareText, fold } from '../text';

export interface LogFilter {
  query: string;
  stage: Stage | null;
  kind: LogEntry['kind'] | 'weigh-in' | null;
  oldestFirst: boolean;
}

export interface LoggedWeighIn extends WeighIn {
  kind: 'weigh-in';
  componentName: string;
}

export type LogItem = LogEntry | LoggedWeighIn;

export type LogRow = { key: string } & (
  | { type: 'day'; at: WallTime }
  | { type: 'note'; entry: LogEntry }
  | { type: 'photos'; entries: LogEntry[]; startsSitting: boolean }
  | { type: 'grid'; entries: LogEntry[] }
  | { type: 'weigh-in'; weighIn: LoggedWeighIn }
);

export const NO_FILTER: LogFilter = { query: '', stage: null, kind: null, oldestFirst: false };
export const GRID_COLUMNS = 3;
const SITTING_GAP_MINUTES = 60;

export function loggedWeighIns(
  weighIns: readonly WeighIn[],
  components: readonly Component[],
): LoggedWeighIn[] {
  const names = new Map(components.map(({ id, name }) => [id, name]));
  return weighIns.map((weighIn) => ({
    ...weighIn,
    kind: 'weigh-in',
    componentName: names.get(weighIn.componentId) ?? '',
  }));
}

const foldedTexts = new WeakMap<LogItem, string>();

function foldedTextOf(item: LogItem): string {
  const folded =
    foldedTexts.get(item) ?? fold(item.kind === 'weigh-in' ? item.componentName : (item.text ?? ''));
  foldedTexts.set(item, folded);
  return folded;
}

/** The items that pass the filter, in its order. Items of one moment keep the order they were added in. */
export function filterLog<T extends LogItem>(
  items: readonly T[],
  { query, stage, kind, oldestFirst }: LogFilter,
): T[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const matching = items
    .filter(
      (item) =>
        (!kind || item.kind === kind) &&
        (!stage || ('stage' in item && item.stage === stage)) &&
        words.every((word) => foldedTextOf(item).includes(word)),
    )
    .sort((a, b) => compareText(a.at, b.at));
  return oldestFirst ? matching : matching.reverse();
}

const minuteOfDay = (time: WallTime): number => Number(time.slice(11, 13)) * 60 + Number(time.slice(14, 16));

const isOneSitting = (a: LogEntry, b: LogEntry): boolean =>
  a.stage === b.stage && Math.abs(minuteOfDay(a.at) - minuteOfDay(b.at)) <= SITTING_GAP_MINUTES;

/** A heading a day, then its items, with the photos of one sitting side by side. */
export function timelineRows(items: readonly LogItem[]): LogRow[] {
  const rows: LogRow[] = [];
  let day = '';
  for (const item of items) {
    if (dayOf(item.at) !== day) {
      day = dayOf(item.at);
      rows.push({ key: day, type: 'day', at: item.at });
    }
    const above = rows[rows.length - 1];
    if (item.kind === 'weigh-in') rows.push({ key: item.id, type: 'weigh-in', weighIn: item });
    else if (item.kind === 'note') rows.push({ key: item.id, type: 'note', entry: item });
    else if (above.type !== 'photos' || !isOneSitting(above.entries[above.entries.length - 1], item)) {
      rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: true });
    } else if (above.entries.length < GRID_COLUMNS) above.entries.push(item);
    else rows.push({ key: item.id, type: 'photos', entries: [item], startsSitting: false });
  }
  return rows;
}

export function gridRows(items: readonly LogItem[]): LogRow[] {
  const photos = items.filter((item): item is LogEntry => item.kind === 'photo');
  return Array.from({ length: Math.ceil(photos.length / GRID_COLUMNS) }, (_, row) => {
    const entries = photos.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS);
    return { key: entries[0].id, type: 'grid', entries };
  });
}
