// Why a mount has few recommended motors, in one sentence.
import type { FindingKind } from './findings';

/** A motor counts under the first that applies, so those which no change would cure come first. */
const OBSTACLES: [words: string, kinds: FindingKind[]][] = [
  ['out of production', ['discontinued']],
  ['too big to fit', ['misfit']],
  ['hybrid', ['hybrid']],
  [
    'too weak for this rocket',
    ['low-thrust', 'no-liftoff', 'stalls-on-rail', 'falls-under-power', 'ejects-low'],
  ],
  ['too fast to predict', ['transonic', 'timed-out']],
  ['over your class limit', ['over-class']],
  ['high power above your level', ['over-level']],
  ['too heavy for it to stay stable', ['unstable', 'marginal', 'breeze']],
  ['too slow off the rail', ['slow-rail', 'slowish-rail']],
  ['without a delay that suits', ['no-ejection', 'untimed-ejection', 'booster', 'delay-off']],
];

const KNOWN = new Set(OBSTACLES.flatMap(([, kinds]) => kinds));
const NAMED = 3;

/**
 * "12 are too slow off the rail, 8 are out of production and 1 is hybrid."
 * Null where the fault is in the masses, which holds for every motor and has a notice of its own.
 */
export function obstaclesText(objections: readonly FindingKind[][]): string | null {
  if (objections.length === 0 || objections.flat().some((kind) => !KNOWN.has(kind))) return null;
  const firsts = objections.map((found) =>
    OBSTACLES.find(([, kinds]) => kinds.some((kind) => found.includes(kind))),
  );
  const named = OBSTACLES.map((obstacle) => ({
    words: obstacle[0],
    count: firsts.filter((first) => first === obstacle).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, NAMED)
    .map(({ words, count }) => `${count} ${count === 1 ? 'is' : 'are'} ${words}`);
  return `${[named.slice(0, -1).join(', '), named.at(-1)].filter(Boolean).join(' and ')}.`;
}
