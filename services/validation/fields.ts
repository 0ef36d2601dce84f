import {
  number,
  string,
  ValidationError,
  type NumberSchema,
  type ObjectSchema,
  type Schema,
  type StringSchema,
  type TestConfig,
} from 'yup';
import { MAX_LENGTH_MM, MAX_MASS_G, MAX_NAME_CHARS, TOLERANCE_MM } from '../limits';
import type { Format, Quantity } from '../units';

/**
 * What a number field holds: the stored number until someone types, then their text.
 * An untouched field therefore never passes through a rounded display.
 */
export type Typed = number | string;

/** A form's values, for a record whose numbers are typed. */
export type FormOf<T> = {
  [K in keyof T]: number extends T[K]
    ? Typed
    : NonNullable<T[K]> extends object
      ? FormOf<NonNullable<T[K]>>
      : T[K];
};

export interface Range {
  /** Left out, the value must be more than 0. */
  min?: number;
  max: number;
}

// Below this, squares and ratios of dimensions stop being meaningful numbers.
const SMALLEST = 0.001;

/** In stored units, or NaN while it cannot be read. */
export function readTyped(format: Format, quantity: Quantity, typed: Typed): number {
  if (typeof typed === 'number') return typed;
  const parsed = format.fromField(quantity, typed);
  return parsed.ok ? parsed.value : NaN;
}

/** A limit as it is shown, rounded so that the figure itself is allowed. */
export function limitText(format: Format, quantity: Quantity, limit: number, side: 'most' | 'least'): string {
  const { size, zero = 0, digits: usual } = format.unit(quantity);
  const digits = side === 'least' && Math.abs(limit / size) < 1 ? 6 : usual;
  const steps = ((limit - zero) / size) * 10 ** digits;
  const inside = side === 'most' ? Math.floor(steps + 1e-7) : Math.ceil(steps - 1e-7);
  return format.show(quantity, (inside / 10 ** digits) * size + zero, digits);
}

/** A number in the user's units, cast to stored units; null when left blank. */
export function optionalMeasure(
  format: Format,
  quantity: Quantity,
  { min, max }: Range,
): NumberSchema<number | null> {
  return number()
    .transform((_, typed: unknown) => {
      if (typeof typed !== 'string') return typed;
      return typed.trim() === '' ? null : readTyped(format, quantity, typed);
    })
    .defined()
    .nullable()
    .typeError(({ originalValue }) => {
      const parsed = format.fromField(quantity, String(originalValue));
      return parsed.ok ? 'That is not a number.' : parsed.reason;
    })
    .test('range', (value, { createError }) => {
      const refuse = (message: string): ReturnType<typeof createError> => createError({ message });
      if (value === null) return true;
      if (value > max + TOLERANCE_MM) return refuse(`At most ${limitText(format, quantity, max, 'most')}.`);
      if (min !== undefined)
        return (
          value >= min - (min && TOLERANCE_MM) ||
          refuse(`At least ${limitText(format, quantity, min, 'least')}.`)
        );
      if (value <= 0) return refuse('Must be more than 0.');
      return value >= SMALLEST || refuse(`At least ${limitText(format, quantity, SMALLEST, 'least')}.`);
    });
}

export const measure = (format: Format, quantity: Quantity, range: Range): NumberSchema<number> =>
  optionalMeasure(format, quantity, range).nonNullable('Enter a number.');

export const length = (format: Format, min?: number): NumberSchema<number> =>
  measure(format, 'length', { min, max: MAX_LENGTH_MM });

export const mass = (format: Format): NumberSchema<number> => measure(format, 'mass', { max: MAX_MASS_G });

export const text = (maxChars: number): StringSchema<string> =>
  string()
    .defined()
    .trim()
    .test('length', (value, { createError }) => {
      // An emoji is one character to the person counting.
      const count = [...value].length;
      return (
        count <= maxChars || createError({ message: `At most ${maxChars} characters; this has ${count}.` })
      );
    });

export const name = (): StringSchema<string> => text(MAX_NAME_CHARS).required('Enter a name.');

/** A broken rule between fields, and the field that shows it. */
export type Conflict = [path: string, message: string];

const CONFLICT = 'fits-together';

export const noConflicts = <Values>(conflictsIn: (values: Values) => Conflict[]): TestConfig => ({
  name: CONFLICT,
  test(values, { createError }) {
    const errors = conflictsIn(values as Values).map(([path, message]) => createError({ path, message }));
    return errors.length === 0 || new ValidationError(errors);
  },
});

/** The fields that show a broken rule between fields. */
export function conflictPaths<Values extends object>(schema: ObjectSchema<Values>, typed: unknown): string[] {
  try {
    schema.validateSync(typed, { abortEarly: false, recursive: false });
    return [];
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return error.inner.flatMap(({ type, path }) => (type === CONFLICT && path ? path : []));
  }
}

export function validOrNull<Values extends object>(
  schema: ObjectSchema<Values>,
  typed: unknown,
): Values | null {
  try {
    return schema.validateSync(typed) as Values;
  } catch (error) {
    if (ValidationError.isError(error)) return null;
    throw error;
  }
}

/** For a field that stands alone, outside a form. */
export function checkField<Value>(
  schema: Schema<Value>,
  typed: string,
): { value: Value } | { problem: string } {
  try {
    return { value: schema.validateSync(typed) as Value };
  } catch (error) {
    if (ValidationError.isError(error)) return { problem: error.message };
    throw error;
  }
}
