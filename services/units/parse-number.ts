export type ParsedNumber = { ok: true; value: number } | { ok: false; reason: string };

const refuse = (reason: string): ParsedNumber => ({ ok: false, reason });

const decimalMarks = new Map<string, string>();

export function decimalMarkOf(locale: string): string {
  const mark = decimalMarks.get(locale) ?? ((1.5).toLocaleString(locale).includes(',') ? ',' : '.');
  decimalMarks.set(locale, mark);
  return mark;
}

/** Brings ½, full-width and Arabic digits, dashes and odd spaces to plain ASCII. */
const toAscii = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, ' $&')
    .replace(/[¼-¾⅐-⅞\uff01-\uff5e]/g, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[\u2212\u2010-\u2014]/g, '-')
    .replace(/\s*[/\u2044]\s*/g, '/')
    .replace(/\s+/g, ' ')
    .trim();

const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const THOUSAND_OR_DECIMAL = /^[1-9]\d{0,2}([.,])\d{3}$/;

function parseUnsigned(text: string, locale: string): ParsedNumber {
  const fraction = FRACTION.exec(text);
  if (fraction) {
    const [, whole = '0', numerator, denominator] = fraction;
    if (Number(denominator) === 0) return refuse('A fraction cannot divide by zero.');
    return { ok: true, value: Number(whole) + Number(numerator) / Number(denominator) };
  }

  const doubtfulMark = THOUSAND_OR_DECIMAL.exec(text)?.[1];
  const isDecimal = doubtfulMark === undefined || doubtfulMark === decimalMarkOf(locale);
  if (isDecimal && PLAIN.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  // Where the comma is the decimal mark, people still copy "1.637" from American kit sheets.
  if (doubtfulMark === '.') {
    return refuse(`“${text}” is ambiguous: type ${text.replace('.', '')} or ${text.replace('.', ',')}.`);
  }

  const grouped = GROUPED.exec(text);
  if (grouped) return { ok: true, value: Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? ''}`) };
  if (/^[\d.,]+$/.test(text) && /\d/.test(text)) return refuse('Use only one decimal separator.');
  return refuse('That is not a number. Use digits, as in 12.5 or 1 3/8.');
}

/** Reads a number as people type it: either decimal mark, thousands separators, or a fraction. */
export function parseNumber(text: string, locale: string): ParsedNumber {
  if (text.trim() === '') return refuse('Enter a number.');
  if (text.trim().length > 40) return refuse('That is too long for a number.');
  const ascii = toAscii(text);
  const parsed = parseUnsigned(ascii.replace(/^[+-] ?/, ''), locale);
  return parsed.ok && ascii.startsWith('-') ? { ok: true, value: 0 - parsed.value } : parsed;
}
