// Drag built up from the shape, at no angle of attack. The terms are Barrowman's, Hoerner's and Fleeman's, as
// collected in section 3.4 of Niskanen's OpenRocket technical documentation. docs/method.md lists them.
import { geometryOf, type Fins, type Frustum, type Geometry } from '../airframe';
import type { Airframe, Finish } from '../records';

export const DEFAULT_FINISH: Finish = 'painted';

/** The specification's fixed Cd. */
export const TEXTBOOK_CD = 0.75;

const ROUGHNESS_MM: Record<Finish, number> = { bare: 0.06, painted: 0.02, polished: 0.005 };

/** Each refers to the frontal area. */
export type DragParts = Record<'friction' | 'base' | 'finEdges' | 'nose' | 'guide', number>;

export interface Drag {
  /** What the Reynolds number is taken on. */
  lengthM: number;
  partsAt(mach: number, reynolds: number): DragParts;
}

export const totalCd = ({ friction, base, finEdges, nose, guide }: DragParts): number =>
  friction + base + finEdges + nose + guide;

function skinFriction(mach: number, reynolds: number, roughLimit: number): number {
  const turbulent = 1 / (1.5 * Math.log(Math.max(reynolds, 1e4)) - 5.6) ** 2;
  return (
    Math.max(turbulent, roughLimit) * (mach <= 1 ? 1 - 0.1 * mach ** 2 : (1 + 0.15 * mach ** 2) ** -0.58)
  );
}

const baseCd = (mach: number): number => (mach <= 1 ? 0.12 + 0.13 * mach ** 2 : 0.25 / mach);

const squareEdgeCd = (mach: number): number =>
  0.85 *
  (mach <= 1
    ? 1 + mach ** 2 / 4 + mach ** 4 / 40
    : 1.84 - 0.76 / mach ** 2 + 0.166 / mach ** 4 + 0.035 / mach ** 6);

function roundedEdgeCd(mach: number): number {
  if (mach <= 0.9) return (1 - mach ** 2) ** -0.417 - 1;
  return mach <= 1 ? 1 - 1.785 * (mach - 0.9) : 1.214 - 0.502 / mach ** 2 + 0.1095 / mach ** 4;
}

/** `sine` is of the half-angle of a cone of the same length, and `subsonic` is the Cd up to Mach 0.8. */
function coneCd(mach: number, sine: number, subsonic: number): number {
  if (mach <= 0.8) return subsonic;
  const supersonic = 2.1 * sine ** 2 + (0.5 * sine) / Math.sqrt(Math.max(mach, 1.3) ** 2 - 1);
  return subsonic + (supersonic - subsonic) * Math.min(1, (mach - 0.8) / 0.3);
}

const halfAngleSine = ({ fromMm, toMm, foreD, aftD }: Frustum): number =>
  (aftD - foreD) / Math.hypot(aftD - foreD, 2 * (toMm - fromMm));

const FLAT_FACE_CD = 0.8;

/** None, down to a hemisphere. A blunter one nears a flat face. */
const curvedNoseCd = ({ toMm: lengthMm, aftD }: Frustum): number =>
  FLAT_FACE_CD * Math.max(0, 1 - (2 * lengthMm) / aftD) ** 2;

/** The share of a reducer's step on which the flow breaks away, as it does at the tail. */
const separatedShare = ({ fromMm, toMm, foreD, aftD }: Frustum): number =>
  Math.min(1, Math.max(0, (3 - (toMm - fromMm) / (foreD - aftD)) / 2));

const skinMm2 = ({ fromMm, toMm, foreD, aftD }: Frustum): number =>
  (Math.PI / 2) * (foreD + aftD) * Math.hypot(toMm - fromMm, (aftD - foreD) / 2);

/** Both sides, times 1 + 2 · thickness / mean chord. */
const finSkinMm2 = ({ count, areaMm2, spanMm, thicknessMm }: Fins): number =>
  2 * count * (areaMm2 + 2 * thicknessMm * spanMm);

function finEdgeCd({ edge, leadingSweepRad }: Fins, mach: number): number {
  const facing = Math.cos(leadingSweepRad) ** 2;
  return edge === 'rounded'
    ? facing * roundedEdgeCd(mach) + baseCd(mach) / 2
    : facing * squareEdgeCd(mach) + baseCd(mach);
}

const sumOf = <Part>(parts: readonly Part[], valueOf: (part: Part) => number): number =>
  parts.reduce((sum, part) => sum + valueOf(part), 0);

export function dragOn(geometry: Geometry, finish: Finish): Drag {
  const { lengthMm, widestMm, segments, frustums, finSets, noseType } = geometry;
  const [nose] = segments;
  const roughLimit = 0.032 * (ROUGHNESS_MM[finish] / lengthMm) ** 0.2;

  // From here on, an area is a share of the frontal area.
  const share = (mm2: number): number => mm2 / ((Math.PI / 4) * widestMm ** 2);
  const disc = (acrossMm: number): number => (acrossMm / widestMm) ** 2;
  const step = ({ foreD, aftD }: Frustum): number => Math.abs(disc(aftD) - disc(foreD));
  const wetted = share(
    sumOf(frustums, skinMm2) * (1 + widestMm / (2 * lengthMm)) + sumOf(finSets, finSkinMm2),
  );
  const reducers = segments.filter(({ foreD, aftD }) => aftD < foreD);
  const base =
    disc(segments[segments.length - 1].aftD) + sumOf(reducers, (each) => step(each) * separatedShare(each));
  // A flare counts as a conical nose on its step.
  const cones = segments
    .filter(({ foreD, aftD }) => aftD > foreD)
    .map((each) => ({
      area: step(each),
      sine: halfAngleSine(each),
      subsonic:
        each === nose && noseType !== 'conical'
          ? curvedNoseCd(nose)
          : FLAT_FACE_CD * halfAngleSine(each) ** 2,
    }));
  const guide = disc(Math.max(4.5, 0.09 * widestMm));

  return {
    lengthM: lengthMm / 1000,
    partsAt: (mach, reynolds) => ({
      friction: wetted * skinFriction(mach, reynolds, roughLimit),
      base: base * baseCd(mach),
      finEdges: sumOf(
        finSets,
        (fins) => share(fins.count * fins.thicknessMm * fins.spanMm) * finEdgeCd(fins, mach),
      ),
      nose: sumOf(cones, ({ area, sine, subsonic }) => area * coneCd(mach, sine, subsonic)),
      guide,
    }),
  };
}

export const dragOf = (shape: Airframe & { finish?: Finish }): Drag =>
  dragOn(geometryOf(shape), shape.finish ?? DEFAULT_FINISH);
