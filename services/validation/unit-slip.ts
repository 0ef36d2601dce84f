// A design that was typed in inches while the app is in millimetres, or the other way round.
import { widestDiameter } from '../airframe';
import type { Airframe, UnitSystem } from '../records';
import type { Format } from '../units';
import type { DesignForm } from './design-form';
import type { Typed } from './fields';

// Only a MicroMaxx goes in a tube under 13 mm, and hardly any rocket is 13 in wide.
const DIVIDING_DIAMETER = 13;

/** The units in which the figure of its diameter is a usual one. */
export const likelyUnitsOf = (airframe: Airframe, format: Format): UnitSystem =>
  widestDiameter(airframe) / format.unit('length').size < DIVIDING_DIAMETER ? 'imperial' : 'metric';

/** A new rocket's fins, with what the corner editor worked out as text, so that it changes unit with what was typed. */
export function finSetsAsText({ finSets }: DesignForm, format: Format): DesignForm['finSets'] {
  const asText = (typed: Typed): string =>
    typeof typed === 'number' ? format.toField('length', typed) : typed;
  return finSets.map((set) => ({
    ...set,
    finPosition: asText(set.finPosition),
    corners: set.corners.map(({ x, y }) => ({ x: asText(x), y: asText(y) })),
  }));
}
