import type { UnitSystem } from '../records';

export interface Scale {
  /** One of this unit, in the quantity's stored unit. */
  size: number;
  /** Its 0, in the stored unit. */
  zero?: number;
}

export interface Unit extends Scale {
  symbol: string;
  /** Decimals shown in a result. */
  digits: number;
  /** Decimals shown in a field, if not 4. */
  fieldDigits?: number;
}

interface QuantityUnits extends Record<UnitSystem, Unit> {
  /** What may be typed after a number. */
  typed: Record<string, Scale>;
}

const INCH_MM = 25.4;
const FOOT_MM = 304.8;
const FOOT_M = FOOT_MM / 1000;
const OUNCE_G = 28.349523125;
const FAHRENHEIT = { size: 5 / 9, zero: -160 / 9 };

/** From spellings, set apart by spaces, to their size. */
const spelled = (sizes: Record<string, number>): Record<string, Scale> =>
  Object.fromEntries(
    Object.entries(sizes).flatMap(([names, size]) => names.split(' ').map((name) => [name, { size }])),
  );

const LENGTHS = spelled({ mm: 1, cm: 10, m: 1000, 'in inch inches "': INCH_MM, "ft foot feet '": FOOT_MM });
const HEIGHTS = spelled({ m: 1, km: 1000, "ft foot feet '": FOOT_M });
const MASSES = spelled({
  'g gram grams': 1,
  kg: 1000,
  'oz ounce ounces': OUNCE_G,
  'lb lbs pound pounds': 16 * OUNCE_G,
});

const unit = (symbol: string, size: number, digits: number, fieldDigits?: number): Unit => ({
  symbol,
  size,
  digits,
  fieldDigits,
});

const everywhere = (symbol: string, digits: number, typed: Record<string, Scale>): QuantityUnits => ({
  metric: unit(symbol, 1, digits),
  imperial: unit(symbol, 1, digits),
  typed,
});

export const QUANTITIES = {
  length: { metric: unit('mm', 1, 1), imperial: unit('in', INCH_MM, 2), typed: LENGTHS },
  rail: { metric: unit('m', 1000, 2, 2), imperial: unit('ft', FOOT_MM, 1, 1), typed: LENGTHS },
  mass: { metric: unit('g', 1, 1), imperial: unit('oz', OUNCE_G, 2), typed: MASSES },
  altitude: { metric: unit('m', 1, 0, 0), imperial: unit('ft', FOOT_M, 0, 0), typed: HEIGHTS },
  speed: { metric: unit('m/s', 1, 1), imperial: unit('ft/s', FOOT_M, 1), typed: {} },
  wind: { metric: unit('km/h', 1 / 3.6, 0), imperial: unit('mph', (5280 * FOOT_M) / 3600, 0), typed: {} },
  temperature: {
    metric: unit('°C', 1, 0, 1),
    imperial: { ...unit('°F', 1, 0, 1), ...FAHRENHEIT },
    typed: { c: { size: 1 }, f: FAHRENHEIT },
  },
  motorDiameter: everywhere('mm', 1, LENGTHS),
  time: everywhere('s', 1, spelled({ 's sec': 1, ms: 0.001 })),
  thrust: everywhere('N', 1, spelled({ n: 1 })),
  impulse: everywhere('N·s', 2, spelled({ 'ns n·s n-s': 1 })),
  plain: everywhere('', 2, {}),
} satisfies Record<string, QuantityUnits>;

export type Quantity = keyof typeof QUANTITIES;
