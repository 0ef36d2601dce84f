// Positions run from the nose tip, so a change of length must carry them along. docs/method.md has the table.
import { overallLength, placedPartsOf, type Span } from '../airframe';
import { TOLERANCE_MM } from '../limits';
import type { Airframe, Move } from '../records';

/** Nobody measures a part's place more finely. */
export const FLUSH_WITHIN_MM = 1;

/** Where a transition, a fin root or a nozzle goes. They keep their own length. */
export const movedPart = ({ noseByMm, tube, tubeByMm }: Move, positionMm: number): number =>
  positionMm + noseByMm + (positionMm >= tube.fromMm - TOLERANCE_MM ? tubeByMm : 0);

/** What lies in the nose, or in the tube that changed, keeps its share of it. */
export function stretched({ noseMm, noseByMm, tube, tubeByMm }: Move, positionMm: number): number {
  if (positionMm < noseMm) return positionMm + (positionMm / noseMm) * noseByMm;
  const share =
    positionMm >= tube.toMm ? 1 : Math.max(0, positionMm - tube.fromMm) / (tube.toMm - tube.fromMm || 1);
  return Math.max(0, positionMm + noseByMm + share * tubeByMm);
}

export function movedMass(move: Move, positionMm: number): number {
  const carrier = move.carried.find(({ fromMm, toMm }) => positionMm >= fromMm && positionMm <= toMm);
  return carrier ? carrier.startsAtMm + positionMm - carrier.fromMm : stretched(move, positionMm);
}

export interface Tube extends Span {
  /** What it lies between. */
  ahead: string;
  behind: string;
}

/** The stretches of bare tube, from the front. */
export function tubesOf(airframe: Airframe): Tube[] {
  const tailMm = overallLength(airframe);
  const parts = placedPartsOf(airframe).sort((a, b) => a.fromMm - b.fromMm);
  const tubes: Tube[] = [];
  let ahead = { name: 'Nose', toMm: airframe.noseLength };
  for (const part of [...parts, { name: 'Tail', fromMm: tailMm, toMm: tailMm }]) {
    if (part.fromMm - ahead.toMm > FLUSH_WITHIN_MM)
      tubes.push({ fromMm: ahead.toMm, toMm: part.fromMm, ahead: ahead.name, behind: part.name });
    if (part.toMm > ahead.toMm) ahead = part;
  }
  return tubes;
}
