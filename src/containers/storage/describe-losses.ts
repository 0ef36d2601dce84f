import type { Loss } from '@/services/records';
import { shorten } from '@/services/text';

const WORDS: Partial<Record<string, string>> = {
  rockets: 'rocket designs, each now a “Lost design” to type in again',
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

/** Such as "notes and photos (Kestrel, Dart); custom motors". */
export const describeLosses = (losses: Loss[]): string =>
  losses
    .map(
      ({ slice, rockets }) =>
        `${WORDS[slice] ?? 'other records'}${rockets.length ? ` (${namesOf(rockets)})` : ''}`,
    )
    .join('; ');
