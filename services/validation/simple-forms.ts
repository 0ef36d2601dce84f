// The forms that need no rules between their fields.
import { boolean, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { MAX_NOTE_CHARS, MAX_QUANTITY, MAX_STEP_CHARS } from '../limits';
import { PART_CATEGORIES, STEP_GROUPS, type ChecklistStep, type Part } from '../records';
import type { Format } from '../units';
import { measure, name, text } from './fields';

const WHOLE_NUMBER = 'Use a whole number, as in 3 or 1200.';

const count = (format: Format): NumberSchema<number> =>
  measure(format, 'plain', { min: 0, max: MAX_QUANTITY }).typeError(WHOLE_NUMBER).integer(WHOLE_NUMBER);

export type PartValues = Omit<Part, 'id'>;

export const partSchema = (format: Format): ObjectSchema<PartValues> =>
  object({
    name: name(),
    category: string().required().oneOf(PART_CATEGORIES),
    quantity: count(format),
    minQuantity: count(format),
    notes: text(MAX_NOTE_CHARS),
  });

export const templateSchema = (): ObjectSchema<{ name: string }> => object({ name: name() });

export type StepValues = Pick<ChecklistStep, 'text' | 'group' | 'required'>;

export const stepSchema = (): ObjectSchema<StepValues> =>
  object({
    text: text(MAX_STEP_CHARS).required('Say what to check.'),
    group: string().required().oneOf(STEP_GROUPS),
    required: boolean().required(),
  });
