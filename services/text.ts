export const capitalize = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count} ${count === 1 ? one : many}`;

/** Lower case without accents, for searching. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\u2044/g, '/')
    .toLowerCase();

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export const byName = (a: { name: string }, b: { name: string }): number =>
  compareText(fold(a.name), fold(b.name));

export const escapeMarkup = (text: string): string =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** The first `length` characters, without splitting an emoji. */
export const truncate = (text: string, length: number): string => [...text].slice(0, length).join('');

export const shorten = (text: string, length: number): string =>
  [...text].length > length ? `${truncate(text, length - 1)}…` : text;
