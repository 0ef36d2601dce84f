// Where masses lie after the shape has changed is a guess. It is shown, but never stored.
import { geometryOf, isSameShape, overallLength } from '../airframe';
import type { Airframe, UsualPart } from '../records';
import { usualPosition } from './usual-parts';

/** A shape that the rocket has had. */
export interface Shape {
  isOld: boolean;
  tailMm: number;
  /** Where a position on that shape probably lies today. */
  today(position: number | UsualPart): number;
}

/** Left at its distance from the tip, a mass would creep forward in a longer rocket and flatter the margin. */
function estimatePosition(positionMm: number, before: Airframe, now: Airframe): number {
  const longerByMm = overallLength(now) - overallLength(before);
  if (longerByMm === 0 && now.noseLength === before.noseLength) return positionMm;
  if (positionMm < before.noseLength) return (positionMm / before.noseLength) * now.noseLength;

  const finsMm = Math.max(...geometryOf(before).finSets.map(({ fromMm }) => fromMm));
  if (positionMm >= finsMm) return Math.max(now.noseLength, positionMm + longerByMm);
  const share = (positionMm - before.noseLength) / (finsMm - before.noseLength);
  return now.noseLength + share * Math.max(0, finsMm + longerByMm - now.noseLength);
}

export const shapeFrom = (before: Airframe, now: Airframe): Shape => ({
  isOld: before !== now && !isSameShape(before, now),
  tailMm: overallLength(before),
  today: (position) =>
    typeof position === 'number' ? estimatePosition(position, before, now) : usualPosition(position, now),
});
