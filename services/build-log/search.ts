// What a search of the log looks at: an item's words, its stage and its date.
import { weakMapMemoize } from 'reselect';
import { STAGES, type Stage } from '../records';
import { fold } from '../text';
import type { Format } from '../units';
import { motorNameOf } from './flights';
import type { LogItem } from './log';

/** One or two letters would match a stage or a month by accident. */
const isStartOf = (word: string, name: string): boolean => word.length >= 3 && name.startsWith(word);

const textOf = weakMapMemoize((item: LogItem): string => {
  if (item.kind === 'weigh-in') return fold(`weigh-ins ${item.text} ${item.change ?? ''}`);
  const flight = item.kind === 'note' && item.flight ? ` flights ${motorNameOf(item.flight)}` : '';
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
    monthNamesIn(format).flatMap(([month, name]) => (isStartOf(word, name) ? month : []));
  const hasMonth = words.some((word) => monthsOf(word).length > 0);

  const tests = words.map((word) => {
    const months = monthsOf(word);
    // A number is a day only beside a month, as in "nov 14".
    const day = hasMonth ? /^(\d\d?)[.,]?$/.exec(word)?.[1].padStart(2, '0') : undefined;
    const isYear = /^\d{4}$/.test(word);
    const stages: (Stage | null)[] = STAGES.filter((stage) =>
      stage.split(' ').some((name) => isStartOf(word, name)),
    );
    return (item: LogItem): boolean =>
      stages.includes(item.stage) ||
      (months.length > 0 && months.includes(item.at.slice(5, 7))) ||
      (day !== undefined && item.at.slice(8, 10) === day) ||
      (isYear && item.at.startsWith(word)) ||
      textOf(item).includes(word);
  });
  return (group) => tests.every((test) => group.some(test));
}
