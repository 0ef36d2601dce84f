import * as v from 'valibot';
import { number, text, type Of } from './fields';

export const PART_CATEGORIES = ['tube', 'fin', 'nose', 'motor', 'parachute', 'wadding', 'other'] as const;
export type PartCategory = (typeof PART_CATEGORIES)[number];

export const part = v.object({
  id: text,
  category: v.picklist(PART_CATEGORIES),
  name: text,
  quantity: number,
  minQuantity: number,
  notes: text,
});
export type Part = Of<typeof part>;
