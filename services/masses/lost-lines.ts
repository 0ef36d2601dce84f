import type { Line, Records } from '../records';

/** For rockets whose history may have been in a piece of storage that was lost. */
export function withMassesInDoubt(records: Records, rocketIds: Iterable<string>): Records {
  const history = { ...records.history };
  for (const rocketId of rocketIds) {
    const lines: Line[] = history[rocketId] ?? [];
    if (lines.at(-1)?.kind !== 'lost')
      history[rocketId] = [...lines, { kind: 'lost', id: `lost-${lines.length}` }];
  }
  return { ...records, history };
}
