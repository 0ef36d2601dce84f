import { boolean, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { overallLength } from '../airframe';
import { MAX_MASS_G, TOLERANCE_MM } from '../limits';
import { massesOf, type Build } from '../masses/build';
import type { ComponentValues, Measurement } from '../masses/edits';
import { outgrowsItsBalance, type Component } from '../masses/ledger';
import type { Airframe } from '../records';
import type { Format } from '../units';
import { measure, name, noConflicts, optionalMeasure, readTyped, type Conflict, type Typed } from './fields';

/** A part may hang behind the tail by this share of the length. Any further is a slip of the finger. */
const OVERHANG = 0.25;

function position(format: Format, airframe: Airframe, isWhole = false): NumberSchema<number | null> {
  const tailMm = overallLength(airframe);
  const tail = format.show('length', tailMm);
  return optionalMeasure(format, 'length', { min: 0, max: Infinity }).test(
    'on-the-rocket',
    isWhole
      ? `A rocket cannot balance behind its tail, which is at ${tail}.`
      : `That is far behind the tail, which is at ${tail}.`,
    (mm) => mm === null || mm <= (isWhole ? 1 : 1 + OVERHANG) * tailMm + TOLERANCE_MM,
  );
}

/** With a sign, as in "+200", a mass is a gain or a loss. */
export const isSigned = (typed: Typed): boolean =>
  typeof typed === 'string' && /^\s*[+＋\u2212\u2010-\u2014-]/.test(typed);

export const readWeighedMass = (format: Format, typed: Typed, beforeG: number | null): number =>
  readTyped(format, 'mass', typed) + (isSigned(typed) ? (beforeG ?? 0) : 0);

/** What is put on the scale: a component, or else the whole rocket, as it was before. */
export interface Weighed {
  build: Build;
  component: Component | undefined;
  beforeG: number | null;
}

export const needsBalancePoint = ({ build, component }: Weighed, massG: number): boolean =>
  component !== undefined &&
  massG > 0 &&
  massG !== component.massG &&
  outgrowsItsBalance(component, massesOf(build).dry?.massG ?? 0, massG);

const BALANCE_AGAIN: Conflict = [
  'cgPositionMm',
  'This is most of the rocket, so a new mass can move its balance point. Enter the new one, or confirm below that it has not moved.',
];

export interface WeighInValues {
  /** What it weighs now, also where a gain was typed. */
  massG: number;
  isRelative: boolean;
  cgPositionMm: number | null;
  stillBalances: boolean;
}

export const measurementOf = (values: WeighInValues, { beforeG }: Weighed): Measurement => ({
  massG: values.isRelative ? values.massG - (beforeG ?? 0) : values.massG,
  isRelative: values.isRelative,
  cgPositionMm: values.cgPositionMm ?? (values.stillBalances ? 'same' : null),
});

/** Which of a part's new figures may only describe better what the whole-rocket weigh-in had. A gain never does. */
export function questionAbout(
  { isRelative, cgPositionMm }: WeighInValues,
  { component }: Weighed,
): 'restated' | 'rebalanced' | null {
  if (!component?.onScale) return null;
  if (!isRelative) return 'restated';
  return cgPositionMm === null || cgPositionMm === component.cgPositionMm ? null : 'rebalanced';
}

function weighing(
  format: Format,
  weighed: Weighed,
  cgPositionMm: NumberSchema<number | null>,
  isUnmoved: (mm: number | null) => boolean,
): ObjectSchema<WeighInValues> {
  const { beforeG } = weighed;
  return object({
    massG: measure(format, 'mass', { max: MAX_MASS_G }).transform((value: number | null, typed: Typed) =>
      value === null ? null : readWeighedMass(format, typed, beforeG),
    ),
    isRelative: boolean().required(),
    cgPositionMm,
    stillBalances: boolean().required(),
  })
    .transform((typed: { massG: Typed }) => ({
      ...typed,
      isRelative: beforeG !== null && isSigned(typed.massG),
    }))
    .test(
      noConflicts((values: WeighInValues) =>
        isUnmoved(values.cgPositionMm) && !values.stillBalances && needsBalancePoint(weighed, values.massG)
          ? [BALANCE_AGAIN]
          : [],
      ),
    );
}

export type LineValues = WeighInValues & { isChange: boolean };

/** `kind` is that of the line which it adds or corrects. Only a component's weigh-in may leave out the balance point. */
export function weighInSchema(
  format: Format,
  weighed: Weighed,
  kind: 'added' | 'weighed' | 'moved' | 'whole',
): ObjectSchema<LineValues> {
  const balance = position(format, weighed.build.rocket, kind === 'whole').test(
    'given',
    'Enter where it balances.',
    (mm) => mm !== null || kind === 'weighed',
  );
  return weighing(format, weighed, balance, (mm) => mm === null).shape({ isChange: boolean().required() });
}

export type ComponentFormValues = WeighInValues & ComponentValues;

export function componentSchema(format: Format, weighed: Weighed): ObjectSchema<ComponentFormValues> {
  const balance = position(format, weighed.build.rocket).nonNullable('Enter a number.');
  return weighing(format, weighed, balance, (mm) => mm === weighed.component?.cgPositionMm).shape({
    name: name(),
    cgPositionMm: balance,
    partId: string().defined().nullable(),
  });
}
