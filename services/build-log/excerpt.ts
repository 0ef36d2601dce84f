import { fold } from '../text';

export interface Stretch {
  text: string;
  isMatch: boolean;
}

type Range = [from: number, to: number];

const WHOLE_UP_TO = 300;
const CONTEXT = 70;

/** Folded, with the place in the original of each folded character, and of the end. */
function foldWithPlaces(text: string): { folded: string; places: number[] } {
  let folded = '';
  const places: number[] = [];
  // A run of plain characters folds one for one. Two apostrophes are an inch mark.
  for (const { 0: run, 1: plain, index } of text.matchAll(/([\0-&(-\x7f]+)|''|[^]/gu)) {
    const part = fold(run);
    for (let at = 0; at < part.length; at++) places.push(index + (plain ? at : 0));
    folded += part;
  }
  return { folded, places: [...places, text.length] };
}

function merged(ranges: Range[]): Range[] {
  const disjoint: Range[] = [];
  for (const [from, to] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const last = disjoint.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else disjoint.push([from, to]);
  }
  return disjoint;
}

/** A text with the searched words marked. A long one is cut down to where each word first stands. */
export function excerptOf(text: string, words: readonly string[]): Stretch[] {
  const { folded, places } = foldWithPlaces(text);
  // One character can fold into several, as "½" does.
  const endOf = (at: number): number => (places[at + 1] > places[at] ? places[at + 1] : endOf(at + 1));
  const byWord = words.map((word) => {
    const ranges: Range[] = [];
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length))
      ranges.push([places[at], endOf(at + word.length - 1)]);
    return ranges;
  });
  const matches = merged(byWord.flat());

  // On a space where there is one near, and never through an emoji.
  const cutNear = (at: number): number => {
    if (at <= 0 || at >= text.length) return Math.max(0, Math.min(text.length, at));
    const space = text.slice(at, at + 15).search(/\s/);
    return space >= 0 ? at + space : at + Number(/[\udc00-\udfff]/.test(text[at]));
  };
  const firsts = byWord.flatMap((ranges) => ranges.slice(0, 1));
  const windows: Range[] =
    text.length <= WHOLE_UP_TO
      ? [[0, text.length]]
      : merged(
          (firsts.length ? firsts : [[0, CONTEXT]]).map(([from, to]) => [
            cutNear(from - CONTEXT),
            cutNear(to + CONTEXT),
          ]),
        );

  const stretches: Stretch[] = [];
  const plain = (words: string): void => void (words && stretches.push({ text: words, isMatch: false }));
  for (const [start, end] of windows) {
    let at = start;
    if (start > 0) plain('…');
    for (const [from, to] of matches.filter(([from, to]) => from >= start && to <= end)) {
      plain(text.slice(at, from));
      stretches.push({ text: text.slice(from, to), isMatch: true });
      at = to;
    }
    plain(text.slice(at, end));
  }
  if (windows[windows.length - 1][1] < text.length) plain(' …');
  return stretches;
}
