// The lift of one fin set, among the others. docs/method.md gives the reasons for the corrections.
import { finsAround, overlapOf, type Fins } from '../airframe';

// Crowded fins shade each other. These are OpenRocket's factors for fin-fin interference, in its FinSetCalc.
const EFFICIENCY_BY_COUNT = [1, 1, 1, 1, 1, 0.948, 0.913, 0.854, 0.81];

/** 1 + √(1 + q²). For a trapezoid, q is Barrowman's 2Lf/(Cr+Ct). */
const aspectTerm = ({ spanMm, areaMm2, midChordCosine }: Fins): number =>
  1 + Math.hypot(1, spanMm ** 2 / (areaMm2 * midChordCosine));

/** In clean air, on a tube of this radius. */
export const finCnAlpha = (fins: Fins, radiusMm: number, referenceMm: number): number =>
  ((1 + radiusMm / (fins.spanMm + radiusMm)) * 4 * fins.count * (fins.spanMm / referenceMm) ** 2) /
  aspectTerm(fins);

/** The share of its lift that the fins around it leave. */
export function shareUnshaded(fins: Fins, all: readonly Fins[]): number {
  const count = Math.min(finsAround(fins, all), EFFICIENCY_BY_COUNT.length - 1);
  const [fewer, more] = [EFFICIENCY_BY_COUNT[Math.floor(count)], EFFICIENCY_BY_COUNT[Math.ceil(count)]];
  return fewer + (more - fewer) * (count % 1);
}

const isAhead = (other: Fins, fins: Fins): boolean => other.fromMm + other.toMm < fins.fromMm + fins.toMm;

/** A set turns the air by its downwash gradient, as far out as it spans. What lies beside it is not in its wake. */
const lossBehind = (ahead: Fins, fins: Fins): number =>
  (1 - overlapOf(ahead, fins)) * (2 / aspectTerm(ahead)) * Math.min(1, ahead.spanMm / fins.spanMm) ** 2;

/** The share of its lift that the sets ahead leave. */
export const shareInDownwash = (fins: Fins, all: readonly Fins[]): number =>
  all
    .filter((other) => isAhead(other, fins))
    .reduce((share, ahead) => share * (1 - lossBehind(ahead, fins)), 1);
