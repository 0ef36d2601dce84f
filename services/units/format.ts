import { toDate } from '../dates';
import type { Instant, UnitSystem, WallTime } from '../records';
import { decimalMarkOf, type ParsedNumber } from './parse-number';
import { parseQuantity } from './parse-quantity';
import { QUANTITIES, type Quantity, type Unit } from './quantities';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  month: { month: 'long' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Writes and reads values in one unit system and locale. Callers deal in stored units only. */
export interface Format {
  unit(quantity: Quantity): Unit;
  decimalMark: string;
  /** With exactly this many decimals. */
  fixed(value: number, digits: number): string;
  /** With its unit, and no trailing zeros. */
  show(quantity: Quantity, value: number, digits?: number): string;
  /** As `show`, with a plus sign on a gain. */
  change(quantity: Quantity, value: number): string;
  toField(quantity: Quantity, value: number): string;
  fromField(quantity: Quantity, text: string): ParsedNumber;
  when(style: keyof typeof DATE_STYLES, time: WallTime | Instant): string;
}

/** A phone's region can set these apart from its language. */
export interface Separators {
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
}

/** Enough decimals for two figures, so that a light part never reads as 0 g. */
const digitsForLight = (value: number): number => Math.min(6, 1 - Math.floor(Math.log10(Math.abs(value))));

export function createFormat(units: UnitSystem, locale: string, region?: Separators): Format {
  const regionMark = region?.decimalSeparator;
  const decimalMark = regionMark === ',' || regionMark === '.' ? regionMark : decimalMarkOf(locale);
  const isOverridden = decimalMark !== decimalMarkOf(locale);
  const numberLocale = isOverridden ? (decimalMark === ',' ? 'de-DE' : 'en-US') : locale;
  const usualGroupMark = decimalMark === ',' ? '.' : ',';
  const groupMark = (isOverridden && region?.digitGroupingSeparator) || usualGroupMark;

  // Building an Intl formatter costs far more than using one.
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};

  const number = (value: number, least: number, most: number): string => {
    const formatter = (numberFormats[`${least}-${most}`] ??= new Intl.NumberFormat(numberLocale, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    }));
    // Adding zero turns −0 into 0.
    return formatter
      .format(Number(value.toFixed(most)) + 0)
      .replace('-', '−')
      .replaceAll(usualGroupMark, groupMark);
  };
  const unit: Format['unit'] = (quantity) => QUANTITIES[quantity][units];
  const inUnit = (quantity: Quantity, value: number): number =>
    (value - (unit(quantity).zero ?? 0)) / unit(quantity).size;
  const show: Format['show'] = (quantity, value, digits) => {
    const { symbol, digits: usualDigits } = unit(quantity);
    const shown = inUnit(quantity, value);
    const most = digits ?? (quantity === 'mass' ? Math.max(usualDigits, digitsForLight(shown)) : usualDigits);
    return `${number(shown, 0, most)} ${symbol}`.trim();
  };

  return {
    unit,
    decimalMark,
    show,
    fixed: (value, digits) => number(value, digits, digits),
    change: (quantity, value) => (value > 0 ? '+' : '') + show(quantity, value),
    toField: (quantity, value) =>
      String(Number(inUnit(quantity, value).toFixed(unit(quantity).fieldDigits ?? 4))).replace(
        '.',
        decimalMark,
      ),
    fromField: (quantity, text) =>
      parseQuantity(text, QUANTITIES[quantity].typed, unit(quantity), numberLocale),
    when(style, time) {
      // A wall time is shown as if it were UTC: Hermes and the system disagree on the offsets of past years.
      const isWall = !time.endsWith('Z');
      const options = { ...DATE_STYLES[style], timeZone: isWall ? 'UTC' : undefined };
      return (dateFormats[style + isWall] ??= new Intl.DateTimeFormat(locale, options)).format(
        toDate(isWall ? `${time}Z` : time),
      );
    },
  };
}
