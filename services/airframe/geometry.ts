// The record, turned into body segments and fin polygons. The CP, the drag, the drawings and the card read only this.
import type { Airframe, Corner, FinEdge, NoseType, Transition } from '../records';
import { diameterAt, frustumsOf, segmentsOf, type Frustum, type Segment } from './body';
import { cornersOf, outlineOf, type Outline } from './fin-outline';
import { radiusUnder, rootOnSkin } from './fin-root';
import { LEVEL_ROOT, planformOf, type Planform } from './planform';
import {
  finSetName,
  finSetsOf,
  overallLength,
  rootOf,
  transitionName,
  transitionsOf,
  usualFinThicknessMm,
  widestDiameter,
  type Span,
} from './record';

/** Its span along the rocket is that of its root. */
export interface Fins extends Span, Planform {
  name: string;
  count: number;
  outline: Outline;
  corners: readonly Corner[];
  thicknessMm: number;
  edge: FinEdge;
  /** The airframe's, at the middle of the root. */
  bodyRadiusMm: number;
  /** How far from the axis a corner at y = 0 lies. */
  baseRadiusMm: number;
}

export interface Geometry {
  noseType: NoseType;
  /** From the tip to the tail of the body. */
  lengthMm: number;
  bodyDiameterMm: number;
  widestMm: number;
  /** The nose first. */
  segments: readonly Segment[];
  frustums: readonly Frustum[];
  /** Both in the order of entry. */
  transitions: readonly (Transition & { name: string })[];
  finSets: readonly Fins[];
}

export function geometryOf(airframe: Airframe): Geometry {
  const segments = segmentsOf(airframe);
  const finSets = finSetsOf(airframe).map((set, index, all): Fins => {
    const corners = cornersOf(set);
    const outline = outlineOf(set);
    const root = rootOf(airframe, set);
    const bodyRadiusMm = radiusUnder(segments, root);
    // Barrowman's trapezoid, and the ellipse, have a level root wherever they stand.
    const onSkin = outline === 'corners' ? rootOnSkin(segments, root, corners[corners.length - 1]) : null;
    return {
      name: finSetName(index, all.length),
      count: set.finCount,
      outline,
      corners,
      ...(onSkin
        ? planformOf([...corners, ...onSkin.backToFront], onSkin, true)
        : planformOf(corners, LEVEL_ROOT, false)),
      ...root,
      thicknessMm: set.finThicknessMm ?? usualFinThicknessMm(airframe.bodyDiameter),
      edge: set.finEdge,
      bodyRadiusMm,
      baseRadiusMm: onSkin ? diameterAt(segments, root.fromMm) / 2 : bodyRadiusMm,
    };
  });
  return {
    noseType: airframe.noseType,
    lengthMm: overallLength(airframe),
    bodyDiameterMm: airframe.bodyDiameter,
    widestMm: widestDiameter(airframe),
    segments,
    frustums: segments.flatMap(frustumsOf),
    transitions: transitionsOf(airframe).map((each, index, all) => ({
      ...each,
      name: transitionName(index, all.length),
    })),
    finSets,
  };
}

/** The least span that holds all of these positions. */
export const spanOver = (positions: readonly number[]): Span => ({
  fromMm: Math.min(...positions),
  toMm: Math.max(...positions),
});

export const finExtentOf = ({ fromMm, corners }: Fins): Span => spanOver(corners.map(({ x }) => fromMm + x));

/** With the fins that overhang. */
export const extentOf = ({ lengthMm, finSets }: Geometry): Span =>
  spanOver([0, lengthMm, ...finSets.map(finExtentOf).flatMap(({ fromMm, toMm }) => [fromMm, toMm])]);

/** How far the tips stand from the axis. */
export const finReachOf = ({ baseRadiusMm, corners }: Fins): number =>
  baseRadiusMm + Math.max(...corners.map(({ y }) => y));

/** How much of the shorter root lies beside the other, from 0 to 1. */
export const overlapOf = (a: Span, b: Span): number =>
  Math.max(0, Math.min(a.toMm, b.toMm) - Math.max(a.fromMm, b.fromMm)) /
  Math.min(a.toMm - a.fromMm, b.toMm - b.fromMm);

/** Its own fins, and those of each other set by how far the two overlap. */
export const finsAround = <Set extends Span & { count: number }>(set: Set, all: readonly Set[]): number =>
  all.reduce((sum, each) => sum + overlapOf(each, set) * each.count, 0);
