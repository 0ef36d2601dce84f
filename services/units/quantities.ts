import type { UnitSystem } from '../records';

export interface Unit {
  symbol: string;
  /** One of this unit, in the quantity's stored unit. */
  size: number;
  /** Decimals shown in a result. */
  digits: number;
}

interface QuantityUnits extends Record<UnitSystem, Unit> {
  /** What may be typed after a number, and its size in the stored unit. */
  typed: Record<string, number>;
}

const INCH_MM = 25.4;
const FOOT_MM = 304.8;
const OUNCE_G = 28.349523125;

const LENGTHS = {
  mm: 1,
  cm: 10,
  m: 1000,
  in: INCH_MM,
  inch: INCH_MM,
  inches: INCH_MM,
  '"': INCH_MM,
  '”': INCH_MM,
  '″': INCH_MM,
  ft: FOOT_MM,
};
const MASSES = { g: 1, kg: 1000, oz: OUNCE_G, lb: 16 * OUNCE_G, lbs: 16 * OUNCE_G };

const unit = (symbol: string, size: number, digits: number): Unit => ({ symbol, size, digits });

const everywhere = (symbol: string, digits: number, typed: Record<string, number>): QuantityUnits => ({
  metric: unit(symbol, 1, digits),
  imperial: unit(symbol, 1, digits),
  typed,
});

export const QUANTITIES = {
  length: { metric: unit('mm', 1, 1), imperial: unit('in', INCH_MM, 2), typed: LENGTHS },
  rail: { metric: unit('m', 1000, 2), imperial: unit('ft', FOOT_MM, 1), typed: LENGTHS },
  mass: { metric: unit('g', 1, 1), imperial: unit('oz', OUNCE_G, 2), typed: MASSES },
  altitude: { metric: unit('m', 1, 0), imperial: unit('ft', FOOT_MM / 1000, 0), typed: {} },
  speed: { metric: unit('m/s', 1, 1), imperial: unit('ft/s', FOOT_MM / 1000, 1), typed: {} },
  motorDiameter: everywhere('mm', 1, LENGTHS),
  time: everywhere('s', 1, { s: 1, ms: 0.001 }),
  thrust: everywhere('N', 1, { n: 1 }),
  impulse: everywhere('N·s', 2, { ns: 1, 'n·s': 1, 'n-s': 1 }),
  plain: everywhere('', 2, {}),
} satisfies Record<string, QuantityUnits>;

export type Quantity = keyof typeof QUANTITIES;
