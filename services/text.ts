import { weakMapMemoize } from 'reselect';

export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Lower case without accents or curly quotes, for searching. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019\u2032]/g, "'")
    .replace(/[\u201c\u201d\u201e]|''/g, '"')
    .replace(/\u2044/g, '/')
    .toLowerCase();

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

// Only the fractions of a ruler, so that a 29/180 motor case stays two numbers.
const FRACTION = /(?:(\d+)[ -])?(\d+)\/(2|3|4|8|16|32|64)(?!\d)/g;
const THOUSANDS = /\b[1-9]\d{0,2}(,\d{3})+(?!\d)/g;
const DECIMAL = /\d+(?:[.,]\d+)?|\B\.\d+/g;

/** Each number is written out to one width, so that BT-5 comes before BT-20, and 1.25 and 1 3/8 before 1.5. */
const sortKeyOf = weakMapMemoize(({ name }: { name: string }) =>
  // Folding alone would turn 1½ into 11/2.
  fold(name.replace(/(\d)([¼-¾⅓-⅞])/g, '$1 $2'))
    .replace(FRACTION, (_, whole = 0, above, below) => String(Number(whole) + above / below))
    .replace(THOUSANDS, (digits) => digits.replace(/,/g, ''))
    .replace(DECIMAL, (digits) => Number(digits.replace(',', '.')).toFixed(6).padStart(19, '0')),
);

export const byName = (a: { name: string }, b: { name: string }): number =>
  compareText(sortKeyOf(a), sortKeyOf(b));

export const wordsIn = (query: string): string[] => fold(query).split(/\s+/).filter(Boolean);

export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** The first `length` characters, without splitting an emoji. */
export const truncate = (text: string, length: number): string => [...text].slice(0, length).join('');

export const shorten = (text: string, length: number): string =>
  [...text].length > length ? `${truncate(text, length - 1)}…` : text;

/** A copy of "HP copy" or "HP copy 2" is another "HP copy". */
export const copyName = (name: string, maxChars: number): string =>
  `${truncate(name.replace(/( copy( \d+)?)+$/, ''), maxChars - 5).trim()} copy`;
