import type { Loadout } from '../loadout';
import type { Format } from '../units';
import { flightOf, verdictOf } from './verdict';
import { railExitText } from './wording';

const changeText = (name: string, from: string, to: string): string =>
  from === to ? `The ${name} stays about ${to}.` : `The ${name} goes from ${from} to ${to}.`;

/** What nose weight does to the flight, and any new warning that it brings. */
export function weightCost(loadout: Loadout, weighted: Loadout, format: Format): string {
  const [before, after] = [flightOf(loadout), flightOf(weighted)];
  if (!before || !after) return 'With a motor it will need more.';
  const known = verdictOf(loadout, before, format).findings.map(({ kind }) => kind);
  const added = verdictOf(weighted, after, format).findings.filter(
    ({ kind, level }) => level !== 'note' && !known.includes(kind),
  );
  const catches = added.length ? [`But then: ${added.map(({ brief }) => `${brief}.`).join(' ')}`] : [];
  if (before.outcome !== 'flies' || after.outcome !== 'flies') return catches.join('');
  return [
    changeText('apogee', format.show('altitude', before.apogeeM), format.show('altitude', after.apogeeM)),
    changeText(
      'speed off the rail',
      railExitText(before.railExitMs, format),
      railExitText(after.railExitMs, format),
    ),
    ...catches,
  ].join(' ');
}
