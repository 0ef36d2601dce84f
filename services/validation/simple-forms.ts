// The forms that need no rules between their fields.
import { boolean, object, string, type AnyObjectSchema, type NumberSchema, type StringSchema } from 'yup';
import { MAX_NOTE_CHARS, MAX_POSITION_MM, MAX_QUANTITY, MAX_STEP_CHARS } from '../limits';
import { PART_CATEGORIES, STAGES, STEP_GROUPS } from '../records';
import type { Format } from '../units';
import { mass, measure, name, text } from './fields';

export const componentSchema = (format: Format): AnyObjectSchema =>
  object({
    name: name(),
    massG: mass(format),
    cgPositionMm: measure(format, 'length', { min: 0, max: MAX_POSITION_MM }),
    partId: string().defined().nullable(),
  });

const count = (format: Format): NumberSchema<number> =>
  measure(format, 'plain', { min: 0, max: MAX_QUANTITY }).integer('Use a whole number.');

export const partSchema = (format: Format): AnyObjectSchema =>
  object({
    name: name(),
    category: string().required().oneOf(PART_CATEGORIES),
    quantity: count(format),
    minQuantity: count(format),
    notes: text(MAX_NOTE_CHARS),
  });

const entrySchema = (words: StringSchema<string>): AnyObjectSchema =>
  object({ text: words, stage: string().defined().nullable().oneOf(STAGES), at: string().required() });

export const ENTRY_SCHEMAS = {
  note: (): AnyObjectSchema => entrySchema(text(MAX_NOTE_CHARS).required('Write something first.')),
  photo: (): AnyObjectSchema => entrySchema(text(MAX_NOTE_CHARS)),
};

export const templateSchema = (): AnyObjectSchema => object({ name: name() });

export const stepSchema = (): AnyObjectSchema =>
  object({
    text: text(MAX_STEP_CHARS).required('Say what to check.'),
    group: string().required().oneOf(STEP_GROUPS),
    required: boolean().required(),
  });
