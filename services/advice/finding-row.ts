import type { Format } from '../units';
import type { Finding, FindingKind } from './findings';

/** A grave finding stands beside every chip. A motor is recommended only with nothing but notes. */
export type Severity = 'grave' | 'caution' | 'note';
export type Place = 'components' | 'stability' | 'simulation' | 'picker';
export type Remedy = 'weigh' | 'confirm' | 'level';

export type Words<Kind extends FindingKind> = string | ((finding: Finding<Kind>, format: Format) => string);

export interface Row<Kind extends FindingKind> {
  level: Severity;
  /** Stability also shows whatever raises the alarm in the header. */
  places: Place[];
  /** The margin may not be the rocket's, or not the whole story, so its chip is never green. */
  doubtsMargin?: true;
  /** The chip's own word already says it. */
  isOnChip?: true;
  remedies?: Remedy[];
  /** A few words, for a chip or a title. */
  brief: Words<Kind>;
  detail: Words<Kind>;
  /** For a motor's row in the picker, which otherwise gives the brief of an objection and no note. */
  onRow?: Words<Kind>;
}
