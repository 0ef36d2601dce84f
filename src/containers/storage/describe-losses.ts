import type { Loss } from '@/services/records';
import { shorten } from '@/services/text';

const WORDS: Partial<Record<string, string>> = {
  rockets: 'rocket designs',
  history: 'masses',
  components: 'masses',
  weighIns: 'weigh-ins',
  log: 'notes and photos',
  drafts: 'unfinished notes',
  motors: 'custom motors',
  parts: 'inventory parts',
  templates: 'checklists',
  runs: 'checklist runs',
  settings: 'your settings and flying field',
  housekeeping: 'the app’s own bookkeeping',
};

const MOST_NAMES = 3;

function namesOf(rockets: string[]): string {
  const more = rockets.length - MOST_NAMES;
  return (
    rockets
      .slice(0, MOST_NAMES)
      .map((name) => shorten(name, 20))
      .join(', ') + (more > 0 ? ` and ${more} more` : '')
  );
}

/** A damaged piece does not say what it held, so this goes only by the rows that are left. */
function detailOf({ slice, rockets }: Loss): string {
  if (slice !== 'rockets') return rockets.length > 0 ? ` (perhaps of ${namesOf(rockets)})` : '';
  if (rockets.length === 0) return ' (rockets may be missing)';
  return ` (${rockets.length} kept as “Lost design”, and others may be missing)`;
}

/** Such as "notes and photos (perhaps of Kestrel, Dart); custom motors". */
export const describeLosses = (losses: Loss[]): string =>
  losses.map((loss) => (WORDS[loss.slice] ?? 'other records') + detailOf(loss)).join('; ');
