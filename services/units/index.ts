export { createFormat, type Format, type Separators } from './format';
export { parseNumber, type ParsedNumber } from './parse-number';
export type { Quantity } from './quantities';
