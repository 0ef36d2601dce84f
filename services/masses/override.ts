import type { Line } from '../records';

/** The liftoff-mass override, without the motor. It has `just-ended` until the edit after the one that ended it. */
export type Override = { state: 'stands'; massG: number } | { state: 'just-ended' | 'none' };

/** Any mass that is entered later ends it, since the flier's scale may have counted that mass already. */
export function overrideIn(history: readonly Line[]): Override {
  const at = history.findIndex(({ kind }) => kind === 'liftoff');
  const line = history[at];
  if (line?.kind !== 'liftoff') return { state: 'none' };
  const editTimes = history
    .slice(at)
    .flatMap((each) => ('at' in each && each.kind !== 'moved' ? each.at : []));
  if (editTimes.length === 0) return { state: 'stands', massG: line.massG };
  return { state: new Set(editTimes).size === 1 ? 'just-ended' : 'none' };
}
