export { createFormat, type Format } from './format';
export { parseNumber, type ParsedNumber } from './parse-number';
export type { Quantity } from './quantities';
