// Drag built up from the shape, at no angle of attack. The terms are Barrowman's, Hoerner's and Fleeman's, as
// collected in section 3.4 of Niskanen's OpenRocket technical documentation. docs/method.md lists them.
import type { Airframe, Finish, Rocket } from '../records';
import { diameterAt, frustumsOf, noseBaseDiameter, overallLength, widestDiameter } from '../airframe';

export type Surfaces = Pick<Rocket, 'finThicknessMm' | 'finEdge' | 'finish'>;

export const DEFAULT_SURFACES: Surfaces = { finThicknessMm: null, finEdge: 'square', finish: 'painted' };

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

export const defaultFinThicknessMm = ({ bodyDiameter }: Pick<Airframe, 'bodyDiameter'>): number =>
  Math.max(2.4, 0.035 * bodyDiameter);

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

/** `sine` is of the half-angle of a cone of the same length. A curved nose has no drag of its own below Mach 0.8. */
function coneCd(mach: number, sine: number, isConical: boolean): number {
  const subsonic = isConical ? 0.8 * sine ** 2 : 0;
  if (mach <= 0.8) return subsonic;
  const supersonic = 2.1 * sine ** 2 + (0.5 * sine) / Math.sqrt(Math.max(mach, 1.3) ** 2 - 1);
  return subsonic + (supersonic - subsonic) * Math.min(1, (mach - 0.8) / 0.3);
}

const halfAngleSine = (widensByMm: number, lengthMm: number): number =>
  widensByMm / Math.hypot(widensByMm, 2 * lengthMm);

export function dragOf(shape: Airframe & Partial<Surfaces>): Drag {
  const { finCount, finSpan, finSweep, transition } = shape;
  const thicknessMm = shape.finThicknessMm ?? defaultFinThicknessMm(shape);
  const isRounded = (shape.finEdge ?? DEFAULT_SURFACES.finEdge) === 'rounded';
  const lengthMm = overallLength(shape);
  const diameterMm = widestDiameter(shape);
  const roughLimit = 0.032 * (ROUGHNESS_MM[shape.finish ?? DEFAULT_SURFACES.finish] / lengthMm) ** 0.2;

  // From here on, an area is a share of the frontal area.
  const share = (mm2: number): number => mm2 / ((Math.PI / 4) * diameterMm ** 2);
  const disc = (acrossMm: number): number => (acrossMm / diameterMm) ** 2;
  const bodyMm2 = frustumsOf(shape).reduce(
    (sum, { length, foreD, aftD }) =>
      sum + (Math.PI / 2) * (foreD + aftD) * Math.hypot(length, (aftD - foreD) / 2),
    0,
  );
  const meanChordMm = (shape.finRoot + shape.finTip) / 2;
  const finsMm2 = 2 * finCount * meanChordMm * finSpan;
  const wetted = share(
    bodyMm2 * (1 + diameterMm / (2 * lengthMm)) + finsMm2 * (1 + (2 * thicknessMm) / meanChordMm),
  );
  const edges = share(finCount * thicknessMm * finSpan);
  const sweepCos2 = finSpan ** 2 / (finSpan ** 2 + finSweep ** 2);

  const { foreD, aftD, length } = transition ?? { foreD: 1, aftD: 1, length: 1 };
  const step = disc(aftD) - disc(foreD);
  const separated = step < 0 ? Math.min(1, Math.max(0, (3 - length / (foreD - aftD)) / 2)) : 0;
  const base = disc(diameterAt(shape, lengthMm)) - step * separated;
  const flare = Math.max(0, step);
  const flareSine = halfAngleSine(Math.max(0, aftD - foreD), length);
  const noseBase = disc(noseBaseDiameter(shape));
  const noseSine = halfAngleSine(noseBaseDiameter(shape), shape.noseLength);
  const guide = disc(Math.max(4.5, 0.09 * diameterMm));

  return {
    lengthM: lengthMm / 1000,
    partsAt: (mach, reynolds) => ({
      friction: wetted * skinFriction(mach, reynolds, roughLimit),
      base: base * baseCd(mach),
      finEdges:
        edges *
        (isRounded
          ? sweepCos2 * roundedEdgeCd(mach) + baseCd(mach) / 2
          : sweepCos2 * squareEdgeCd(mach) + baseCd(mach)),
      nose:
        noseBase * coneCd(mach, noseSine, shape.noseType === 'conical') +
        flare * coneCd(mach, flareSine, true),
      guide,
    }),
  };
}
