import { geometryOf, type Fins } from '../airframe';
import type { Airframe, PointMass, UsualPart } from '../records';
import { combinedMass } from '../stability';

export const NAMES_A_PART =
  /nose|cone|chute|streamer|recovery|cord|tube|\bbt\b|coupler|\bfins?\b|mount|bay|payload|camera|altimeter|ballast|egg|booster|section|upper|lower|\bcan$/i;

/** A set of fins as triangles fanning out from the root's front, with their volumes standing in for masses. */
const trianglesOf = ({ corners, fromMm, count, thicknessMm }: Fins): PointMass[] =>
  corners.slice(1).map((to, at) => {
    const from = corners[at];
    const areaMm2 = (to.x * from.y - from.x * to.y) / 2;
    return { massG: areaMm2 * thicknessMm * count, cgPositionMm: fromMm + (from.x + to.x) / 3 };
  });

/** Where it balances in most rockets of this shape, to the millimetre. */
export function usualPosition(part: UsualPart, airframe: Airframe): number {
  const { noseLength, bodyLength, bodyDiameter } = airframe;
  const { lengthMm, finSets } = geometryOf(airframe);
  const positions = {
    // Its wide end and its shoulder hold most of the material.
    'Nose cone': 0.75 * noseLength,
    Parachute: noseLength + bodyLength / 4,
    'Body tube': noseLength + bodyLength / 2,
    'Motor mount': lengthMm - Math.min(bodyDiameter, bodyLength / 4),
    Fins: combinedMass(finSets.flatMap(trianglesOf))?.cgPositionMm ?? lengthMm,
  };
  return Math.round(positions[part]);
}
