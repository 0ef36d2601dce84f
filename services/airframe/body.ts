// The airframe without its fins: a row of segments from tip to tail.
import type { Airframe, NoseType, Transition } from '../records';
import { overallLength, transitionsOf, type Span } from './record';

export interface Frustum extends Span {
  foreD: number;
  aftD: number;
}

/** A nose, a tube or a transition. None has a waist or a bulge of its own. */
export interface Segment extends Frustum {
  /** The diameter at a share of the way from its front. */
  diameterAt(share: number): number;
  /** The shares between which its outline is as good as straight. */
  stations: readonly number[];
}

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
  vonKarman: (u) => {
    const angle = Math.acos(1 - 2 * u);
    return Math.sqrt(Math.max(0, angle - Math.sin(2 * angle) / 2) / Math.PI);
  },
};

const evenShares = (steps: number): number[] => Array.from({ length: steps + 1 }, (_, at) => at / steps);

const STRAIGHT = evenShares(1);
const CURVED = evenShares(12);
// They crowd where a blunt tip curves most.
const NOSE_STATIONS = evenShares(24).map((share) => share ** 2);

const noseSegment = ({ noseType, noseLength }: Airframe, baseD: number): Segment => ({
  fromMm: 0,
  toMm: noseLength,
  foreD: 0,
  aftD: baseD,
  diameterAt: (share) => baseD * NOSE_PROFILES[noseType](share, (2 * noseLength) / baseD),
  stations: NOSE_STATIONS,
});

const tubeSegment = (fromMm: number, toMm: number, diameter: number): Segment => ({
  fromMm,
  toMm,
  foreD: diameter,
  aftD: diameter,
  diameterAt: () => diameter,
  stations: STRAIGHT,
});

/** A curved one is a parabola that leaves the wider tube smoothly. */
function transitionSegment({ foreD, aftD, length, position, curved }: Transition): Segment {
  const progress = (share: number): number => {
    if (!curved) return share;
    return foreD > aftD ? share ** 2 : 1 - (1 - share) ** 2;
  };
  return {
    fromMm: position,
    toMm: position + length,
    foreD,
    aftD,
    diameterAt: (share) => foreD + progress(share) * (aftD - foreD),
    stations: curved ? CURVED : STRAIGHT,
  };
}

/** The nose first. It stands on the foremost tube, and each transition leaves the diameter of the tube behind it. */
export function segmentsOf(airframe: Airframe): Segment[] {
  const transitions = transitionsOf(airframe).sort((a, b) => a.position - b.position);
  const segments = [noseSegment(airframe, transitions[0]?.foreD ?? airframe.bodyDiameter)];
  const addTubeUpTo = (toMm: number): void => {
    const { toMm: fromMm, aftD } = segments[segments.length - 1];
    if (toMm > fromMm) segments.push(tubeSegment(fromMm, toMm, aftD));
  };
  for (const transition of transitions) {
    addTubeUpTo(transition.position);
    // Its fore diameter may be a measuring error off the tube's, which must make no step in the skin.
    segments.push(transitionSegment({ ...transition, foreD: segments[segments.length - 1].aftD }));
  }
  addTubeUpTo(overallLength(airframe));
  return segments;
}

/** The outside diameter at a position. Behind the tail it is the tail's. */
export function diameterAt(segments: readonly Segment[], positionMm: number): number {
  if (positionMm <= 0) return 0;
  const segment = segments.find(({ toMm }) => positionMm < toMm);
  if (!segment) return segments[segments.length - 1].aftD;
  return segment.diameterAt((positionMm - segment.fromMm) / (segment.toMm - segment.fromMm));
}

export const narrowestAlong = (segments: readonly Segment[], { fromMm, toMm }: Span): number =>
  segments.reduce(
    (least, joint) => (joint.toMm > fromMm && joint.toMm < toMm ? Math.min(least, joint.aftD) : least),
    Math.min(diameterAt(segments, fromMm), diameterAt(segments, toMm)),
  );

const inside = (positions: number[], { fromMm, toMm }: Span): number[] =>
  positions.filter((positionMm) => positionMm > fromMm && positionMm < toMm);

/** Where the skin changes direction within a span, from the front. */
export const bendsWithin = (segments: readonly Segment[], span: Span): number[] =>
  inside(
    segments.flatMap(({ fromMm, toMm, stations }) =>
      stations.slice(1).map((share) => fromMm + share * (toMm - fromMm)),
    ),
    span,
  );

/** The mean, by length, of a figure that is worked out for each segment's part of a span. */
export function meanAlong(
  segments: readonly Segment[],
  span: Span,
  valueBetween: (fromMm: number, toMm: number) => number,
): number {
  const joints = inside(
    segments.map(({ toMm }) => toMm),
    span,
  );
  if (joints.length === 0) return valueBetween(span.fromMm, span.toMm);
  const ends = [span.fromMm, ...joints, span.toMm];
  const sum = ends
    .slice(1)
    .reduce((total, toMm, at) => total + (toMm - ends[at]) * valueBetween(ends[at], toMm), 0);
  return sum / (span.toMm - span.fromMm);
}

/** The segment as truncated cones. */
export function frustumsOf(segment: Segment): Frustum[] {
  const { fromMm, toMm, stations } = segment;
  const diameters = stations.map(segment.diameterAt);
  return stations.slice(1).map((share, at) => ({
    fromMm: fromMm + stations[at] * (toMm - fromMm),
    toMm: fromMm + share * (toMm - fromMm),
    foreD: diameters[at],
    aftD: diameters[at + 1],
  }));
}
