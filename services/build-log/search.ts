// What a search of the log looks at: an item's words, its stage and its date.
import { weakMapMemoize } from 'reselect';
import { STAGES, type Stage } from '../records';
import { fold } from '../text';
import type { Format } from '../units';
import { dateAtStartOf, isOnDate, isStartOf, type SoughtDate } from './date-search';
import { motorNameOf } from './flights';
import type { LogItem } from './log';

const textOf = weakMapMemoize((item: LogItem): string => {
  if (item.kind === 'weigh-in') return fold(`weigh-ins ${item.text} ${item.change ?? ''}`);
  const flight = item.kind === 'note' && item.flight ? ` flights ${motorNameOf(item.flight)}` : '';
  return fold((item.text ?? '') + flight);
});

type Test = (item: LogItem) => boolean;

function testFor(phrase: string, date?: SoughtDate): Test {
  const stages: (Stage | null)[] = STAGES.filter((stage) =>
    stage.split(' ').some((name) => isStartOf(phrase, name)),
  );
  // A date may stand in the text too, and "3/4" may be a size. But "mar 1" is not in "Mar 12".
  const isIn = (text: string): boolean =>
    date?.day
      ? text
          .split(phrase)
          .slice(1)
          .some((after) => !/^\d/.test(after))
      : text.includes(phrase);
  return (item) =>
    stages.includes(item.stage) || (date !== undefined && isOnDate(item.at, date)) || isIn(textOf(item));
}

/** Gives the test of whether each word, and each whole date, is found in one or another of some items. */
export function searchFor(words: readonly string[], format: Format): (group: readonly LogItem[]) => boolean {
  const tests: Test[] = [];
  for (let at = 0; at < words.length;) {
    const { date, length = 1 } = dateAtStartOf(words.slice(at, at + 3), format) ?? {};
    tests.push(testFor(words.slice(at, at + length).join(' '), date));
    at += length;
  }
  return (group) => tests.every((test) => group.some(test));
}
