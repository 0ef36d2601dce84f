import type { Loadout } from '../loadout';
import type { Format } from '../units';
import { flightOf, verdictOf } from './verdict';

/** What nose weight does to the flight, and whatever new it gives the judge to say. */
export function weightCost(loadout: Loadout, weighted: Loadout, format: Format): string {
  const [before, after] = [flightOf(loadout), flightOf(weighted)];
  if (!before || !after) return 'With a motor it will need more.';
  const known = verdictOf(loadout, before, format).findings.map(({ kind }) => kind);
  const added = verdictOf(weighted, after, format).findings.filter(
    ({ kind, level }) => level === 'grave' && !known.includes(kind),
  );
  const catches = added.length
    ? ` But then: ${added.map(({ brief }) => brief.toLowerCase()).join('; ')}.`
    : '';
  if (before.outcome !== 'flies' || after.outcome !== 'flies') return catches.trim();
  const [from, to] = [before, after].map(({ apogeeM }) => format.show('altitude', apogeeM));
  return (from === to ? `The apogee stays about ${to}.` : `The apogee goes from ${from} to ${to}.`) + catches;
}
