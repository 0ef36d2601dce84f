import { dayOf } from '../dates';
import { STAGES, type Stage, type WallTime } from '../records';
import { countOf } from '../text';
import type { Format } from '../units';
import { kindOf } from './flights';
import type { LogItem } from './log';
import { onTimeline } from './timeline';

export interface LogSummary {
  from: WallTime;
  to: WallTime;
  notes: number;
  photos: number;
  flights: number;
  /** In the order of a build, and only those in use. */
  stages: { stage: Stage; count: number }[];
}

export function summaryOf(items: readonly LogItem[]): LogSummary | null {
  const placed = onTimeline(items);
  if (placed.length === 0) return null;
  const kinds = { note: 0, photo: 0, flight: 0, 'weigh-in': 0 };
  const inStage: Partial<Record<Stage, number>> = {};
  for (const item of items) {
    kinds[item.kind === 'weigh-in' ? item.kind : kindOf(item)]++;
    if (item.stage) inStage[item.stage] = (inStage[item.stage] ?? 0) + 1;
  }
  return {
    from: placed[0].at,
    to: placed[placed.length - 1].at,
    notes: kinds.note,
    photos: kinds.photo,
    flights: kinds.flight,
    stages: STAGES.map((stage) => ({ stage, count: inStage[stage] ?? 0 })).filter(({ count }) => count > 0),
  };
}

/** "Nov 3, 2026 to Dec 6, 2026 · 9 notes, 16 photos, 2 flights" */
export function summaryText({ from, to, notes, photos, flights }: LogSummary, format: Format): string {
  const dates =
    format.when('date', from) + (dayOf(from) === dayOf(to) ? '' : ` to ${format.when('date', to)}`);
  const counts = Object.entries({ note: notes, photo: photos, flight: flights }).flatMap(([noun, count]) =>
    count > 0 ? countOf(count, noun) : [],
  );
  return counts.length > 0 ? `${dates} · ${counts.join(', ')}` : dates;
}
