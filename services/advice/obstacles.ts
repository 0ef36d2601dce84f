// Why a mount has few recommended motors, in words.
import type { FindingKind } from './findings';
import type { Ranking } from './ranking';

export const ENOUGH_MOTORS = 3;

/** Under three are recommended, or under a tenth of those that fit. */
export const hasFew = ({ recommended: { length }, others }: Ranking): boolean =>
  length < Math.max(ENOUGH_MOTORS, (length + others.length) / 10);

const SHORT_OF_MARGIN: FindingKind[] = ['unstable', 'marginal', 'breeze'];

export const isAboutMargin = (kind: FindingKind): boolean => SHORT_OF_MARGIN.includes(kind);

/** A motor counts under the first that applies, so those which no change would cure come first. */
const OBSTACLES: [words: string, kinds: FindingKind[]][] = [
  ['hybrid', ['hybrid']],
  ['entered with wrong masses', ['impossible-motor']],
  [
    'too weak for this rocket',
    ['low-thrust', 'no-liftoff', 'stalls-on-rail', 'falls-under-power', 'ejects-low'],
  ],
  ['too fast for it', ['too-fast', 'transonic', 'timed-out']],
  ['over its largest class', ['over-class']],
  ['high power above your level', ['over-level']],
  ['marginal or unstable in it', SHORT_OF_MARGIN],
  ['too slow off the rail', ['slow-rail', 'slowish-rail']],
  ['without a delay that suits', ['no-ejection', 'untimed-ejection', 'booster', 'delay-off']],
];

const OF_THE_MOTOR = new Set(OBSTACLES.flatMap(([, kinds]) => kinds));
const UNWEIGHED = 'in doubt until it is weighed and balanced';

/** Whatever else stands against a motor that fits is about the rocket's masses. */
export const isAboutMasses = (kind: FindingKind): boolean => !OF_THE_MOTOR.has(kind);

const obstacleOf = (objections: FindingKind[]): string =>
  OBSTACLES.find(([, kinds]) => kinds.some((kind) => objections.includes(kind)))?.[0] ?? UNWEIGHED;

/** "12 are too slow off the rail, 8 are over its largest class and 1 is hybrid." Each motor counts once. */
export function obstaclesText(others: Ranking['others']): string {
  const counts = new Map<string, number>();
  for (const words of others.map(({ objections }) => obstacleOf(objections)))
    counts.set(words, (counts.get(words) ?? 0) + 1);
  const named = [...counts]
    .sort(([, a], [, b]) => b - a)
    .map(([words, count]) => `${count} ${count === 1 ? 'is' : 'are'} ${words}`);
  return `${[named.slice(0, -1).join(', '), named.at(-1)].filter(Boolean).join(' and ')}.`;
}
