import type { ImpulseClass, Motor } from '../records';
import { fold } from '../text';

export interface MotorFilter {
  query?: string;
  impulseClass?: ImpulseClass | null;
  diameterMm?: number | null;
  source?: Motor['source'] | null;
}

const MAKER_NICKNAMES: Partial<Record<string, string>> = { AeroTech: 'at', Cesaroni: 'cti', Quest: 'qjet' };

interface SearchTerms {
  /** The common name, the designation, and the designation from its class letter on. */
  names: string[];
  words: string[];
}

const compact = (text: string): string => text.replace(/[\s_-]/g, '');
const termsByMotor = new WeakMap<Motor, SearchTerms>();

function termsOf(motor: Motor): SearchTerms {
  let terms = termsByMotor.get(motor);
  if (!terms) {
    const designation = fold(motor.designation);
    const words = fold(
      `${motor.manufacturer} ${MAKER_NICKNAMES[motor.manufacturer] ?? ''} ${motor.diameterMm}mm`,
    );
    terms = {
      names: [fold(motor.commonName), designation, designation.replace(/^(\d+(?=[a-o]\d)|hp-)/, '')].map(
        compact,
      ),
      words: `${words} ${designation}`.split(/[\s_]+/),
    };
    termsByMotor.set(motor, terms);
  }
  return terms;
}

interface QueryWord {
  whole: string;
  /** The bare code, when the word is one with a delay or propellant after it: `c6` of `c6-5`. */
  code: string | undefined;
}

function wordsOf(query: string): QueryWord[] {
  return fold(query)
    .replace(/(^|\s)([a-o])[ -](?=\d+(?!\d* ?mm))/g, '$1$2')
    .replace(/(\d) (mm|a(?=\d|\b))/g, '$1$2')
    .replace(/(\d[a-z]*)(?: ?[\u2010-\u2014-] ?| )(\d\d?[a-z]?|p)\b/g, '$1-$2')
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => ({
      // Without its dash, c6-5 would read as a C65.
      whole: /\d-\d/.test(word) && !/^\d+-/.test(word) ? word : compact(word),
      code: /^(?:\d+(?=[a-o]))?((?:\d\/\d)?[a-o][\d.]+)(?:[a-z]*-\w*|t)$/.exec(word)?.[1],
    }));
}

/** 3 for the very name, 2 for its code, 1 for a name that starts so, 0 for no match. */
function score({ names, words }: SearchTerms, { whole, code }: QueryWord): number {
  if (names.includes(compact(whole)) && (!code || names[0] === code)) return 3;
  if (names[0] === code) return 2;
  if (names.some((name) => name.startsWith(whole))) return 1;
  // A lone letter means a class, not every maker with that initial.
  return whole.length > 1 && words.some((word) => word.startsWith(whole)) ? 1 : 0;
}

/** Finds motors as fliers type them. Exact names come first; otherwise the order is kept. */
export function searchMotors(motors: readonly Motor[], filter: MotorFilter): Motor[] {
  const { query = '', impulseClass, diameterMm, source } = filter;
  // No motor's name is longer, and a pasted page must not stall the search.
  const words = wordsOf(query.slice(0, 200));
  const byScore: Motor[][] = [[], [], [], []];
  for (const motor of motors) {
    if (impulseClass && motor.impulseClass !== impulseClass) continue;
    if (diameterMm && motor.diameterMm !== diameterMm) continue;
    if (source && motor.source !== source) continue;
    const scores = words.map((word) => score(termsOf(motor), word));
    if (!scores.includes(0)) byScore[Math.max(1, ...scores)].push(motor);
  }
  return byScore.reverse().flat();
}
