import { toDate } from '../dates';
import type { Instant, UnitSystem, WallTime } from '../records';
import { decimalMarkOf, parseNumber, type ParsedNumber } from './parse-number';
import { QUANTITIES, type Quantity, type Unit } from './quantities';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  day: { weekday: 'short', day: 'numeric', month: 'long', year: 'numeric' },
  moment: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  clock: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Writes and reads values in one unit system and locale. Callers deal in stored units only. */
export interface Format {
  unit(quantity: Quantity): Unit;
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

const UNIT_SUFFIX = /^(.*[^\sa-z])\s*([a-z][a-z·-]*|["”″])\.?$/i;

export function createFormat(units: UnitSystem, locale: string): Format {
  // Building an Intl formatter costs far more than using one.
  const numberFormats: Record<string, Intl.NumberFormat> = {};
  const dateFormats: Record<string, Intl.DateTimeFormat> = {};

  const number = (value: number, least: number, most: number): string => {
    const formatter = (numberFormats[`${least}-${most}`] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: least,
      maximumFractionDigits: most,
    }));
    // Adding zero turns −0 into 0.
    return formatter.format(Number(value.toFixed(most)) + 0).replace('-', '−');
  };
  const unit: Format['unit'] = (quantity) => QUANTITIES[quantity][units];
  const show: Format['show'] = (quantity, value, digits) => {
    const { symbol, size, digits: usualDigits } = unit(quantity);
    return `${number(value / size, 0, digits ?? usualDigits)} ${symbol}`.trim();
  };

  return {
    unit,
    show,
    fixed: (value, digits) => number(value, digits, digits),
    change: (quantity, value) => (value > 0 ? '+' : '') + show(quantity, value),
    toField: (quantity, value) =>
      String(Number((value / unit(quantity).size).toFixed(4))).replace('.', decimalMarkOf(locale)),
    fromField(quantity, text) {
      const suffixed = text.length <= 60 ? UNIT_SUFFIX.exec(text.trim()) : null;
      const typedSize = Object.entries<number>(QUANTITIES[quantity].typed).find(
        ([symbol]) => symbol === suffixed?.[2].toLowerCase(),
      )?.[1];
      const parsed = parseNumber(suffixed && typedSize ? suffixed[1] : text, locale);
      return parsed.ok ? { ok: true, value: parsed.value * (typedSize ?? unit(quantity).size) } : parsed;
    },
    when: (style, time) =>
      (dateFormats[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style])).format(toDate(time)),
  };
}
