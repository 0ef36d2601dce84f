// What is measured on each kind of part. The form, its checks, the drawing's highlight and the card all read this.
import { MAX_LENGTH_MM, MAX_POSITION_MM } from '../limits';
import type { NoseType, Transition } from '../records';
import type { Outline } from './fin-outline';
import { finReachOf, type Fins, type Geometry } from './geometry';

/** A position along the rocket, and a distance from its axis. */
export type Spot = [positionMm: number, radiusMm: number];

export interface Dimension<Part> {
  label: string;
  /** Its name on the card. */
  brief: string;
  help: string;
  /** With no `min`, it must be more than 0. */
  range: { min?: number; max: number };
  valueOf(part: Part): number;
  /** Where it is drawn. */
  endsOf(part: Part): [Spot, Spot];
}

const A_LENGTH = { max: MAX_LENGTH_MM };
const A_POSITION = { max: MAX_POSITION_MM };

type Measuring<Part> = Pick<Dimension<Part>, 'valueOf' | 'endsOf'>;

/** Measured along the rocket. */
const along = <Part>(
  placeOf: (part: Part) => [from: number, to: number, radius?: number],
): Measuring<Part> => ({
  valueOf: (part) => placeOf(part)[1] - placeOf(part)[0],
  endsOf(part) {
    const [from, to, radius = 0] = placeOf(part);
    return [
      [from, radius],
      [to, radius],
    ];
  },
});

/** Measured square to the axis. With no `from`, it is a diameter. */
const across = <Part>(
  placeOf: (part: Part) => [at: number, size: number, from?: number],
): Measuring<Part> => ({
  valueOf: (part) => placeOf(part)[1],
  endsOf(part) {
    const [at, size, from = -size / 2] = placeOf(part);
    return [
      [at, from],
      [at, from + size],
    ];
  },
});

export const NOSE_NAMES: Record<NoseType, string> = {
  conical: 'Conical',
  ogive: 'Ogive',
  parabolic: 'Parabolic',
  elliptical: 'Elliptical',
  vonKarman: 'Von Kármán',
};

/** The first joint that has the body's diameter, or as near it as any. */
function bodyStationOf({ segments, bodyDiameterMm }: Geometry): number {
  const offBy = ({ aftD }: { aftD: number }): number => Math.abs(aftD - bodyDiameterMm);
  return segments.reduce((best, each) => (offBy(each) < offBy(best) ? each : best)).toMm;
}

export type BodyDimension = 'noseLength' | 'bodyDiameter' | 'bodyLength';

export const BODY_DIMENSIONS: Record<BodyDimension, Dimension<Geometry>> = {
  noseLength: {
    label: 'Nose length',
    brief: 'length',
    help: 'From the tip to the tube, without the shoulder that slides inside.',
    range: A_LENGTH,
    ...along(({ segments: [nose] }) => [0, nose.toMm]),
  },
  bodyDiameter: {
    label: 'Body diameter',
    brief: 'diameter',
    help: 'Outside of the tube.',
    range: A_LENGTH,
    ...across((geometry) => [bodyStationOf(geometry), geometry.bodyDiameterMm]),
  },
  bodyLength: {
    label: 'Body length',
    brief: 'length',
    help: 'Nose’s base to tail.',
    range: A_LENGTH,
    ...along(({ segments: [nose], lengthMm }) => [nose.toMm, lengthMm]),
  },
};

export type TransitionDimension = Exclude<keyof Transition, 'curved'>;

export const TRANSITION_DIMENSIONS: Record<TransitionDimension, Dimension<Transition>> = {
  foreD: {
    label: 'Fore diameter',
    brief: 'from',
    help: 'Of the tube ahead.',
    range: A_LENGTH,
    ...across(({ position, foreD }) => [position, foreD]),
  },
  aftD: {
    label: 'Aft diameter',
    brief: 'to',
    help: 'Of the tube behind.',
    range: A_LENGTH,
    ...across(({ position, length, aftD }) => [position + length, aftD]),
  },
  length: {
    label: 'Transition length',
    brief: 'length',
    help: 'Part of the body length.',
    range: A_LENGTH,
    ...along(({ position, length }) => [position, position + length]),
  },
  position: {
    label: 'Transition position',
    brief: 'at',
    help: 'Nose tip to its front.',
    range: A_POSITION,
    ...along(({ position }) => [0, position]),
  },
};

export type FinDimension = 'finRoot' | 'finTip' | 'finSpan' | 'finSweep' | 'finPosition';

/** A trapezoid's tip lies between its second corner and its last but one. */
const tipOf = ({ fromMm, corners }: Fins): [number, number] => [
  fromMm + corners[1].x,
  fromMm + corners[corners.length - 2].x,
];

export const FIN_DIMENSIONS: Record<FinDimension, Dimension<Fins>> = {
  finRoot: {
    label: 'Root chord',
    brief: 'root',
    help: 'The edge on the tube.',
    range: A_LENGTH,
    ...along(({ fromMm, toMm, baseRadiusMm }) => [fromMm, toMm, baseRadiusMm]),
  },
  finTip: {
    label: 'Tip chord',
    brief: 'tip',
    help: 'The outer edge; 0 if pointed.',
    range: { ...A_LENGTH, min: 0 },
    ...along((fins) => [...tipOf(fins), finReachOf(fins)]),
  },
  finSpan: {
    label: 'Semi-span',
    brief: 'span',
    help: 'From tube to tip.',
    range: A_LENGTH,
    ...across((fins) => [(tipOf(fins)[0] + tipOf(fins)[1]) / 2, fins.spanMm, finReachOf(fins) - fins.spanMm]),
  },
  finSweep: {
    label: 'Sweep length',
    brief: 'sweep',
    help: 'How far back the tip starts; negative if forward.',
    range: { ...A_LENGTH, min: -MAX_LENGTH_MM },
    ...along((fins) => [fins.fromMm, tipOf(fins)[0], finReachOf(fins)]),
  },
  finPosition: {
    label: 'Fin position',
    brief: 'at',
    help: 'From the nose tip to the front of the root.',
    range: A_POSITION,
    ...along(({ fromMm }) => [0, fromMm]),
  },
};

/** What is typed for each outline, besides the position. */
export const OUTLINE_DIMENSIONS: Record<Outline, Exclude<FinDimension, 'finPosition'>[]> = {
  trapezoid: ['finRoot', 'finTip', 'finSpan', 'finSweep'],
  ellipse: ['finRoot', 'finSpan'],
  corners: [],
};

/** One dimension of one part. `index` is the part's place in the order of entry. */
export type Focus =
  | { part: 'body'; dimension: BodyDimension }
  | { part: 'transition'; index: number; dimension: TransitionDimension }
  | { part: 'fins'; index: number; dimension: FinDimension };

export function dimensionOf(focus: Focus): Omit<Dimension<never>, keyof Measuring<never>> {
  if (focus.part === 'body') return BODY_DIMENSIONS[focus.dimension];
  return focus.part === 'fins' ? FIN_DIMENSIONS[focus.dimension] : TRANSITION_DIMENSIONS[focus.dimension];
}

/** Undefined if the part has been removed since it had the focus. */
export function endsOf(geometry: Geometry, focus: Focus): [Spot, Spot] | undefined {
  if (focus.part === 'body') return BODY_DIMENSIONS[focus.dimension].endsOf(geometry);
  const [fins, transition] = [geometry.finSets.at(focus.index), geometry.transitions.at(focus.index)];
  return focus.part === 'fins'
    ? fins && FIN_DIMENSIONS[focus.dimension].endsOf(fins)
    : transition && TRANSITION_DIMENSIONS[focus.dimension].endsOf(transition);
}
