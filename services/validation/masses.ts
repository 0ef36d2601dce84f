import { boolean, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { MAX_MASS_G, TOLERANCE_MM } from '../limits';
import { needsBalancePoint, type Build } from '../masses/build';
import type { ComponentValues, Measurement } from '../masses/edits';
import type { Airframe, Component } from '../records';
import { overallLength } from '../airframe';
import type { Format } from '../units';
import {
  mass,
  measure,
  name,
  noConflicts,
  optionalMeasure,
  readTyped,
  type Conflict,
  type Typed,
} from './fields';

/** A part may hang behind the tail by this share of the length. Any further is a slip of the finger. */
const OVERHANG = 0.25;

function position(format: Format, airframe: Airframe): NumberSchema<number | null> {
  const tailMm = overallLength(airframe);
  return optionalMeasure(format, 'length', { min: 0, max: Infinity }).test(
    'on-the-rocket',
    `That is far behind the tail, which is at ${format.show('length', tailMm)}.`,
    (mm) => mm === null || mm <= (1 + OVERHANG) * tailMm + TOLERANCE_MM,
  );
}

const BALANCE_AGAIN: Conflict = [
  'cgPositionMm',
  'This is most of the rocket, so a new mass can move its balance point. Enter the new one, or confirm below that it has not moved.',
];

export interface ComponentForm extends ComponentValues {
  stillBalances: boolean;
  isAlreadyWeighed: boolean;
}

export const componentSchema = (
  format: Format,
  build: Build,
  stored?: Component,
): ObjectSchema<ComponentForm> =>
  object({
    name: name(),
    massG: mass(format),
    cgPositionMm: position(format, build.rocket).nonNullable('Enter a number.'),
    partId: string().defined().nullable(),
    stillBalances: boolean().required(),
    isAlreadyWeighed: boolean().required(),
  }).test(
    noConflicts(({ massG, cgPositionMm, stillBalances }: ComponentForm) =>
      stored &&
      massG > 0 &&
      cgPositionMm === stored.cgPositionMm &&
      !stillBalances &&
      needsBalancePoint(build, stored, massG)
        ? [BALANCE_AGAIN]
        : [],
    ),
  );

/** With a sign, as in "+200", it is a change from `beforeG`. */
export function readWeighedMass(format: Format, typed: Typed, beforeG: number | null): number {
  const isChange = typeof typed === 'string' && /^\s*[+＋\u2212\u2010-\u2014-]/.test(typed);
  return readTyped(format, 'mass', typed) + (isChange ? (beforeG ?? 0) : 0);
}

export interface WeighInForm extends Measurement {
  stillBalances: boolean;
}

/** With no component, it is the whole rocket that is weighed. */
export const weighInSchema = (
  format: Format,
  build: Build,
  component: Component | undefined,
  beforeG: number | null,
): ObjectSchema<WeighInForm> =>
  object({
    massG: measure(format, 'mass', { max: MAX_MASS_G }).transform((value: number | null, typed: Typed) =>
      value === null ? null : readWeighedMass(format, typed, beforeG),
    ),
    cgPositionMm: position(format, build.rocket).test(
      'given',
      'Enter where it balances.',
      (mm) => mm !== null || component !== undefined,
    ),
    stillBalances: boolean().required(),
  }).test(
    noConflicts(({ massG, cgPositionMm, stillBalances }: WeighInForm) =>
      component &&
      massG > 0 &&
      cgPositionMm === null &&
      !stillBalances &&
      needsBalancePoint(build, component, massG)
        ? [BALANCE_AGAIN]
        : [],
    ),
  );
