// What a search of the log looks at: an item's words, its stage and its date.
import { weakMapMemoize } from 'reselect';
import { fold } from '../text';
import type { Format } from '../units';
import type { LogItem } from './timeline';

// Fewer letters than this would match a stage or a month by accident.
const SHORTEST_NAME = 3;

const textOf = weakMapMemoize((item: LogItem): string => {
  if (item.kind === 'weigh-in') return fold(`weigh-ins ${item.text} ${item.change ?? ''}`);
  const flight = item.kind === 'note' && item.flight ? ` flights ${item.flight.motorName}` : '';
  return fold((item.text ?? '') + flight);
});

const monthNamesIn = weakMapMemoize((format: Format): [month: string, name: string][] =>
  Array.from({ length: 12 }, (_, at) => {
    const month = String(at + 1).padStart(2, '0');
    return [month, fold(format.when('month', `2001-${month}-15T12:00`))];
  }),
);

/** Gives the test of whether every word is found in one or another of some items that are shown together. */
export function searchFor(words: readonly string[], format: Format): (group: readonly LogItem[]) => boolean {
  const monthsOf = (word: string): string[] =>
    word.length < SHORTEST_NAME
      ? []
      : monthNamesIn(format).flatMap(([month, name]) => (name.startsWith(word) ? month : []));
  const namesMonth = words.some((word) => monthsOf(word).length > 0);

  const tests = words.map((word) => {
    const months = monthsOf(word);
    // A number is a day only beside a month, as in "nov 14".
    const day = namesMonth ? /^(\d\d?)[.,]?$/.exec(word)?.[1].padStart(2, '0') : undefined;
    const isYear = /^\d{4}$/.test(word);
    return (item: LogItem): boolean =>
      textOf(item).includes(word) ||
      (word.length >= SHORTEST_NAME && ` ${item.stage ?? ''}`.includes(` ${word}`)) ||
      (months.length > 0 && months.includes(item.at.slice(5, 7))) ||
      (day !== undefined && item.at.slice(8, 10) === day) ||
      (isYear && item.at.startsWith(word));
  });
  return (group) => tests.every((test) => group.some(test));
}
