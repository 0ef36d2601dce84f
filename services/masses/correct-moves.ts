// A length that was mistyped in an earlier change has moved parts and masses. Correcting it corrects that move.
import { airframeOf, placedPartsOf } from '../airframe';
import { TOLERANCE_MM } from '../limits';
import type { Airframe, Line, Move } from '../records';
import { movedPart } from './move';

type Reshaped = Line<'reshaped'>;

/** A length was mistyped in the last change to it, or else that change was reckoned from a figure already wrong. */
export type WrongSince = 'last-change' | 'start';

export interface Slip extends Pick<Move, 'noseByMm' | 'tubeByMm'> {
  since: WrongSince;
  /** Parts whose position is corrected. */
  retyped: Move['carried'];
}

export interface Correction {
  /** Where a part or a nozzle would have been put, had the figure been right. One that was typed stays. */
  moved(positionMm: number): number;
  historyEndingAs(shape: Airframe): Line[];
  /** False if another move was worked out from the wrong figure, and cannot be worked out again. */
  isExact: boolean;
  /** The wrong figure is taken to have been typed as a change. */
  isOfAChange: boolean;
}

const isNear = (aMm: number, bMm: number): boolean => Math.abs(aMm - bMm) <= TOLERANCE_MM;

const lastIndex = (lines: Reshaped[], by: 'noseByMm' | 'tubeByMm'): number =>
  lines.map(({ move }) => move[by] !== 0).lastIndexOf(true);

const through = (lines: Reshaped[], positionMm: number): number =>
  lines.reduce((mm, { move }) => movedPart(move, mm), positionMm);

export function correctMoves(history: readonly Line[], slip: Slip): Correction {
  const before = history.filter((line) => line.kind === 'reshaped');
  // −1 stands for the moment when the rocket was entered.
  const suspects = slip.since === 'start' ? [] : before;
  const [noseAt, tubeAt] = [lastIndex(suspects, 'noseByMm'), lastIndex(suspects, 'tubeByMm')];
  const after = before.map((line, at): Reshaped => {
    const { noseMm, noseByMm, tube, tubeByMm, carried } = line.move;
    const shiftMm = noseAt >= 0 && at > noseAt ? slip.noseByMm : 0;
    const move: Move = {
      noseMm: noseMm + (at > noseAt ? slip.noseByMm : 0),
      noseByMm: noseByMm + (at === noseAt ? slip.noseByMm : 0),
      tube: { fromMm: tube.fromMm + shiftMm, toMm: tube.toMm + shiftMm },
      tubeByMm: tubeByMm + (at === tubeAt ? slip.tubeByMm : 0),
      carried: carried.map((zone) => {
        const nowMm = through(before.slice(at + 1), zone.startsAtMm);
        const retyped = slip.retyped.find(({ fromMm }) => isNear(fromMm, nowMm));
        return { ...zone, startsAtMm: zone.startsAtMm + (retyped ? retyped.startsAtMm - nowMm : 0) };
      }),
    };
    return { ...line, move };
  });

  const wrongFrom = Math.min(slip.noseByMm ? noseAt : Infinity, slip.tubeByMm ? tubeAt : Infinity);
  return {
    moved(positionMm) {
      for (const [at, { from, nozzleMm }] of before.entries()) {
        const starts = [...placedPartsOf(from).map(({ fromMm }) => fromMm), nozzleMm ?? NaN];
        const startMm = starts.find((mm) => isNear(through(before.slice(at), mm), positionMm));
        if (startMm !== undefined)
          return positionMm + (through(after.slice(at), startMm) - through(before.slice(at), startMm));
      }
      return positionMm;
    },
    historyEndingAs(shape) {
      const last = after.at(-1);
      // Only a change that itself held the wrong figure ends in another shape for its correction.
      const heldIt =
        last && JSON.stringify(last.move) !== JSON.stringify(before.at(-1)?.move) && wrongFrom >= 0;
      const lines = heldIt ? [...after.slice(0, -1), { ...last, to: airframeOf(shape) }] : after;
      return history.map((line) => (line.kind === 'reshaped' ? lines[before.indexOf(line)] : line));
    },
    isOfAChange: (slip.noseByMm !== 0 && noseAt >= 0) || (slip.tubeByMm !== 0 && tubeAt >= 0),
    isExact: before.every(
      ({ move }, at) =>
        at <= wrongFrom || (move.carried.length === 0 && (wrongFrom >= 0 || move.tubeByMm === 0)),
    ),
  };
}
