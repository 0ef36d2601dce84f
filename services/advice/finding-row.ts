// The types that every group of findings shares. `Facts` maps each kind to the facts that its wording needs.
import type { Format } from '../units';

export type FindingOf<Facts> = { [Kind in keyof Facts]: { kind: Kind } & Facts[Kind] }[keyof Facts];

/** The list that a judge adds its findings to. */
export type Found<Facts> = Pick<FindingOf<Facts>[], 'push'>;

/** A grave finding stands beside every chip. A note never keeps a motor from being recommended. */
export type Severity = 'grave' | 'caution' | 'note';
export type Place = 'components' | 'stability' | 'simulation' | 'picker';
export type Remedy = 'weigh' | 'level' | 'class';

export type Words<Given> = string | ((facts: Given, format: Format) => string);

export interface FindingRow<Given> {
  level: Severity;
  /** Stability also shows whatever raises the alarm in the header. */
  places: Place[];
  /** The margin may not be the rocket's, or not the whole story, so its chip is never green. */
  doubtsMargin?: true;
  /** The chip's own word already says it. */
  isOnChip?: true;
  /** A caution that the flier meets by choosing the day, so the motor stays recommended. */
  allowsMotor?: true;
  remedies?: Remedy[];
  /** A few words, for a chip or a title. */
  brief: Words<Given>;
  detail: Words<Given>;
  /** For a motor's row in the picker, which otherwise gives the brief, and nothing for a note. */
  onRow?: Words<Given>;
}

export type FindingRows<Facts> = { [Kind in keyof Facts]: FindingRow<Facts[Kind]> };
