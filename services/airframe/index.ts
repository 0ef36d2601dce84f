import type { Airframe, NoseType, Transition } from '../records';

/** The shape alone, out of a record that has more. */
export function airframeOf(shape: Airframe): Airframe {
  const { noseType, noseLength, bodyDiameter, bodyLength, transition } = shape;
  const { finCount, finRoot, finTip, finSpan, finSweep, finPosition } = shape;
  // prettier-ignore
  return { noseType, noseLength, bodyDiameter, bodyLength, finCount, finRoot, finTip, finSpan, finSweep, finPosition, transition };
}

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

const NOSE_SEGMENTS = 24;

export const jointsOf = ({ noseLength, transition }: Airframe): number[] =>
  transition ? [noseLength, transition.position, transition.position + transition.length] : [noseLength];

/** Positions between which the outline is as good as straight. They crowd where a blunt tip curves most. */
export const stationsOf = (airframe: Airframe): number[] => [
  ...Array.from({ length: NOSE_SEGMENTS }, (_, at) => airframe.noseLength * (at / NOSE_SEGMENTS) ** 2),
  ...jointsOf(airframe),
  overallLength(airframe),
];

/** The airframe without fins, as truncated cones from tip to tail. */
export function frustumsOf(airframe: Airframe): Transition[] {
  const stations = stationsOf(airframe);
  const diameters = stations.map((position) => diameterAt(airframe, position));
  return stations.slice(0, -1).map((position, at) => ({
    position,
    length: stations[at + 1] - position,
    foreD: diameters[at],
    aftD: diameters[at + 1],
  }));
}
