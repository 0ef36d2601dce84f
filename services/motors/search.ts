import { weakMapMemoize } from 'reselect';
import type { ImpulseClass, Motor } from '../records';
import { fold } from '../text';
import { isSameSize } from './placement';

export interface MotorFilter {
  query?: string;
  impulseClass?: ImpulseClass | null;
  diameterMm?: number | null;
  source?: Motor['source'] | null;
}

type Named = Pick<Motor, 'manufacturer' | 'designation' | 'commonName' | 'diameterMm' | 'caseName'>;

const MAKER_NICKNAMES: Partial<Record<string, string>> = { AeroTech: 'at', Cesaroni: 'cti', Quest: 'qjet' };

// "765j330-16a" and "hp-h195nt" are also "j330-16a" and "h195nt".
const BEFORE_THE_CLASS = /^(\d+(?=[a-o]\d)|hp-)/;

/** Each turns one way of typing a name into the usual one. They apply in this order. */
const SPELLINGS: [RegExp, string][] = [
  // "273h225-14a at 9 s", as the app names it, is "273h225-9".
  [/-\d\d?a? at (\d\d?)(?: ?s)?\b/g, '-$1'],
  [/-\d\d?a?, plugged/g, '-p'],
  // "aero tech" is "aerotech", and "q-jet" is "qjet".
  [/\b(aero|hyper|road|q)[ -](?=te|run|jet)/g, '$1'],
  // "estes-c6" and "cti-j330" are a maker and a motor.
  [/\b([a-z]{3,}|at)-(?=(\d\/\d|\d*)[a-o]\d)/g, '$1 '],
  // "pro 38" is "pro38", and "rms 29/40" is "rms29/40".
  [/\b(pro|rms)[ -](?=\d)/g, '$1'],
  // "c 6" is "c6", but "c 18 mm" is a class and a diameter.
  [/(^|\s)([a-o])[ -](?=\d+(?!\d* ?mm))/g, '$1$2'],
  // "38 mm" is "38mm", and "1/2 a3" is "1/2a3".
  [/(\d) (mm|a(?=\d|\b))/g, '$1$2'],
  // "h128 w" is "h128w". In "g80 at" the letters are the maker, and in "l1350 p" the delay.
  // "pro38 h" is a case and a class.
  [/((?:^|[^a-z])[a-o]\d+) (?!(?:at|p|pp|rv)\b)([a-z]{1,2})\b/g, '$1$2'],
  // "c6 5" and "c6 – 5" are "c6-5".
  [/(\d[a-z]*)(?: ?[\u2010-\u2014-] ?| )(\d\d?(?!mm)[a-z]{0,2}|p)\b/g, '$1-$2'],
];

// The code, propellant, delay and propellant again of "h128w-14a", "g80-7t" or "765j330-16a".
const MOTOR_CODE = /^(?:\d+(?=[a-o]))?((?:\d\/\d)?[a-o][\d.]+)([a-z]*)(?:-(\d+|p)?(\w*))?$/;

// The name and delay of those that do not follow that pattern: "f42t/l-6", "g70-ct-8" or "hp-h135w-14a".
const NAME_AND_DELAY = /^(.{4,}[a-z])-(?:(\d\d?|p)|\d\d?a)$/;

interface SearchTerms {
  /** The common name, the designation, and the designation from its class letter on. */
  names: string[];
  words: string[];
}

const compact = (text: string): string => text.replace(/[\s_-]/g, '');

const termsOf = weakMapMemoize((motor: Named): SearchTerms => {
  const designation = fold(motor.designation);
  // "RMS-29/40-120" is also known as the 29/40-120.
  const caseName = fold(motor.caseName ?? '').replace(/^rms-(.*)/, 'rms$1 $1');
  const words = fold(
    `${motor.manufacturer} ${MAKER_NICKNAMES[motor.manufacturer] ?? ''} ${motor.diameterMm}mm`,
  );
  return {
    names: [fold(motor.commonName), designation, designation.replace(BEFORE_THE_CLASS, '')].map(compact),
    words: `${words} ${designation} ${caseName}`.split(/[\s_]+/),
  };
});

interface QueryWord {
  whole: string;
  /** The bare code, when the word is one with a delay or propellant after it: "c6" of "c6-5". */
  code?: string;
  /** The code with its propellant, wherever that stood: "g80t" of "g80-7t". */
  withPropellant?: string;
  delay?: string;
}

function wordsOf(query: string): QueryWord[] {
  // No motor's name is longer, and a pasted page must not stall the search.
  const spelled = SPELLINGS.reduce(
    (text, [pattern, as]) => text.replace(pattern, as),
    fold(query.slice(0, 200)),
  );
  return spelled
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => {
      const [, code, before, delay, after] = MOTOR_CODE.exec(word) ?? [];
      const irregular = code ? null : NAME_AND_DELAY.exec(word);
      if (irregular) return { whole: compact(irregular[1]), delay: irregular[2] };
      // Without its dash, "c6-5" would read as a C65. In "38-640" the dash is only a dash.
      const whole = /\d-\d/.test(word) && !/^\d+-/.test(word) ? word : compact(word);
      if (!code || (!before && after === undefined)) return { whole };
      return {
        whole,
        code,
        delay: after === 'a' ? undefined : delay,
        withPropellant: before || after ? code + (before || after) : undefined,
      };
    });
}

/** The delay that a search names, as motors list it: "7" of "C6-7". A "-14A" is to be adjusted, and names none. */
export const delayIn = (query: string): string | null =>
  wordsOf(query)
    .find(({ delay }) => delay)
    ?.delay?.toUpperCase()
    .replace(/^0(?=\d)/, '') ?? null;

/** "G80-7T" is the name "G80T" and the delay "7". */
export function splitDelay(query: string): { name: string; delay: string | null } {
  const delay = delayIn(query);
  const afterThrust = new RegExp(`(\\d[a-z]*)[ \\u2010-\\u2014-]+0?${delay}(?=[a-z]*(\\s|$))`, 'i');
  return { name: delay === null ? query : query.replace(afterThrust, '$1'), delay };
}

/** 3 for the exact name, 2 for its code, 1 for the start of a name, 0 for no match. */
function score({ names, words }: SearchTerms, { whole, code, withPropellant }: QueryWord): number {
  if (names.includes(compact(whole)) && (!code || names[0] === code)) return 3;
  if (withPropellant && names.some((name) => name.startsWith(withPropellant))) return 3;
  if (names[0] === code) return 2;
  // A lone letter means a class, not every maker or prefix with that initial.
  if (whole.length === 1) return Number(names[0].startsWith(whole));
  return Number([names, words].some((terms) => terms.some((term) => term.startsWith(whole))));
}

/** Finds motors as fliers type them. Exact names come first; otherwise the order is kept. */
export function searchNames<T extends Named>(motors: readonly T[], query: string): T[] {
  const words = wordsOf(query);
  const byScore: T[][] = [[], [], [], []];
  for (const motor of motors) {
    const scores = words.map((word) => score(termsOf(motor), word));
    if (!scores.includes(0)) byScore[Math.max(1, ...scores)].push(motor);
  }
  return byScore.reverse().flat();
}

export const isInProduction = ({ availability }: Motor): boolean => availability === 'regular';

/** Those that pass come first, and otherwise the order is kept. */
export const preferring = (motors: readonly Motor[], passes: (motor: Motor) => boolean): Motor[] => [
  ...motors.filter(passes),
  ...motors.filter((motor) => !passes(motor)),
];

/** Of the motors that a name finds, those in production come first. */
export function searchMotors(
  motors: readonly Motor[],
  { query, impulseClass, diameterMm, source }: MotorFilter,
): Motor[] {
  const filtered = motors.filter(
    (motor) =>
      (!impulseClass || motor.impulseClass === impulseClass) &&
      (!diameterMm || isSameSize(diameterMm, motor.diameterMm)) &&
      (!source || motor.source === source),
  );
  return query ? preferring(searchNames(filtered, query), isInProduction) : filtered;
}
