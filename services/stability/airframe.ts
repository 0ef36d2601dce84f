import type { Airframe, NoseType } from '../records';

export const overallLength = (airframe: Pick<Airframe, 'noseLength' | 'bodyLength'>): number =>
  airframe.noseLength + airframe.bodyLength;

/** The diameter that calibers and frontal area refer to. */
export const widestDiameter = ({ bodyDiameter, transition }: Airframe): number =>
  transition ? Math.max(bodyDiameter, transition.foreD, transition.aftD) : bodyDiameter;

export const noseBaseDiameter = (airframe: Airframe): number =>
  airframe.transition?.foreD ?? airframe.bodyDiameter;

/** Radius as a share of the base's, at share `u` of the length. `slenderness` is length over base radius. */
const NOSE_PROFILES: Record<NoseType, (u: number, slenderness: number) => number> = {
  conical: (u) => u,
  // The paraboloid, which is the shape whose CP lies at half its length.
  parabolic: (u) => Math.sqrt(u),
  elliptical: (u) => Math.sqrt(u * (2 - u)),
  ogive: (u, slenderness) => {
    // A tangent ogive cannot be blunter than a hemisphere.
    const length = Math.max(slenderness, 1);
    const arcRadius = (1 + length ** 2) / 2;
    return Math.max(0, Math.sqrt(Math.max(0, arcRadius ** 2 - (length * (1 - u)) ** 2)) + 1 - arcRadius);
  },
};

/** The outside diameter at a position. Behind the tail it is the tail's. */
export function diameterAt(airframe: Airframe, positionMm: number): number {
  const { noseType, noseLength, transition } = airframe;
  const baseDiameter = noseBaseDiameter(airframe);
  if (positionMm <= 0) return 0;
  if (positionMm < noseLength) {
    return baseDiameter * NOSE_PROFILES[noseType](positionMm / noseLength, (2 * noseLength) / baseDiameter);
  }
  if (!transition || positionMm <= transition.position) return baseDiameter;
  const share = Math.min(1, (positionMm - transition.position) / transition.length);
  return transition.foreD + share * (transition.aftD - transition.foreD);
}
