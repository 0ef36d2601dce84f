// The forms of one component, and of a weigh-in.
import { boolean, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { overallLength } from '../airframe';
import { MAX_MASS_G, TOLERANCE_MM } from '../limits';
import { massesOf, type Build } from '../masses/build';
import { outgrowsItsBalance } from '../masses/doubt';
import type { Measurement, Naming } from '../masses/edits';
import type { Component } from '../masses/replay';
import { NAMES_A_PART } from '../masses/usual-parts';
import type { Airframe, PointMass } from '../records';
import type { Format } from '../units';
import { measure, name, noConflicts, optionalMeasure, readTyped, type Conflict, type Typed } from './fields';

/** A part may hang behind the tail by this share of the length. Any further is a slip of the finger. */
const OVERHANG = 0.25;

export function partPosition(format: Format, airframe: Airframe): NumberSchema<number | null> {
  const tailMm = overallLength(airframe);
  return optionalMeasure(format, 'length', { min: 0, max: Infinity }).test(
    'on-the-rocket',
    `That is far behind the tail, which is at ${format.show('length', tailMm)}.`,
    (mm) => mm === null || mm <= (1 + OVERHANG) * tailMm + TOLERANCE_MM,
  );
}

/** With a sign, as in "+200", a mass is a gain or a loss. */
export const isSigned = (typed: Typed): boolean =>
  typeof typed === 'string' && /^\s*[+＋\u2212\u2010-\u2014-]/.test(typed);

/** A component as it was before the form, in its rocket. There is none for a first entry. */
export interface Weighed {
  build: Build;
  component: Component | undefined;
}

export const readWeighedMass = (format: Format, typed: Typed, before: PointMass | undefined): number =>
  readTyped(format, 'mass', typed) + (isSigned(typed) ? (before?.massG ?? 0) : 0);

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

export const measurementOf = (values: WeighInValues, { component }: Weighed): Measurement => ({
  massG: values.isRelative ? values.massG - (component?.massG ?? 0) : values.massG,
  isRelative: values.isRelative,
  cgPositionMm: values.cgPositionMm ?? (values.stillBalances ? 'same' : null),
});

function weighing(
  format: Format,
  weighed: Weighed,
  cgPositionMm: NumberSchema<number | null>,
  isUnmoved: (mm: number | null) => boolean,
): ObjectSchema<WeighInValues> {
  const { component } = weighed;
  return object({
    massG: measure(format, 'mass', { max: MAX_MASS_G }).transform((value: number | null, typed: Typed) =>
      value === null ? null : readWeighedMass(format, typed, component),
    ),
    isRelative: boolean().required(),
    cgPositionMm,
    stillBalances: boolean().required(),
  })
    .transform((typed: { massG: Typed }) => ({
      ...typed,
      isRelative: component !== undefined && isSigned(typed.massG),
    }))
    .test(
      noConflicts((values: WeighInValues) =>
        isUnmoved(values.cgPositionMm) && !values.stillBalances && needsBalancePoint(weighed, values.massG)
          ? [BALANCE_AGAIN]
          : [],
      ),
    );
}

/** `kind` is that of the line which it adds or corrects. Only a weigh-in may leave out the balance point. */
export function weighInSchema(
  format: Format,
  weighed: Weighed,
  kind: 'added' | 'weighed' | 'moved',
): ObjectSchema<WeighInValues> {
  const balance = partPosition(format, weighed.build.rocket).test(
    'given',
    'Enter where it balances.',
    (mm) => mm !== null || kind === 'weighed',
  );
  return weighing(format, weighed, balance, (mm) => mm === null);
}

export type ComponentValues = WeighInValues & Naming & PointMass & { wasOnScale: boolean };

export function componentSchema(format: Format, weighed: Weighed): ObjectSchema<ComponentValues> {
  const balance = partPosition(format, weighed.build.rocket).nonNullable('Enter a number.');
  return weighing(format, weighed, balance, (mm) => mm === weighed.component?.cgPositionMm).shape({
    name: name(),
    cgPositionMm: balance,
    partId: string().defined().nullable(),
    wasOnScale: boolean().required(),
  });
}

const NAMES_THE_WHOLE =
  /^(the )?(whole|finished|completed?|entire|built|painted|total)( rocket| model| kit| mass| weight)?$|^rocket$/i;

/** By its name; or by weighing about as much as all the others or more, and balancing where a whole rocket does. */
export function looksLikeWholeRocket(build: Build, part: PointMass & { name: string }): boolean {
  const { dry } = massesOf(build);
  const along = part.cgPositionMm / overallLength(build.rocket);
  if (!dry || along > 1) return false;
  if (NAMES_THE_WHOLE.test(part.name)) return true;
  return !NAMES_A_PART.test(part.name) && part.massG > 0.85 * dry.massG && along > 0.35 && along < 0.85;
}
