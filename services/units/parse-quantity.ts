import { parseNumber, type ParsedNumber } from './parse-number';
import type { Scale } from './quantities';

// "41.6 mm", "2 in.", `1 3/8"`, "3'"
const WITH_UNIT = /^(.*[^\sa-z])\s*([a-z][a-z·-]*|["'])\.?$/;
// "1 lb 4 oz", "1 ft 4 in", `5'-6"`
const TWO_UNITS =
  /^([^a-z']+(?:lbs?|pounds?|ft|feet|foot|'))\.?[\s,-]*([\d.¼-¾⅐-⅞].*(?:oz|ounces?|in|inch|inches|")\.?)$/;

/** Reads a number with or without its unit, into the stored unit. `typed` lists the units of its kind. */
export function parseQuantity(
  text: string,
  typed: Record<string, Scale>,
  usual: Scale,
  locale: string,
): ParsedNumber {
  const one = (part: string): ParsedNumber => {
    const [, digits, symbol] = WITH_UNIT.exec(part) ?? [];
    const isKnown = Object.keys(typed).includes(symbol);
    const { size, zero = 0 } = isKnown ? typed[symbol] : usual;
    const parsed = parseNumber(isKnown ? digits : part, locale);
    return parsed.ok ? { ok: true, value: parsed.value * size + zero } : parsed;
  };
  if (text.length > 60) return parseNumber(text, locale);

  const plain = text
    .toLowerCase()
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[°º](?=\s*[cf]?\s*$)/, 'c' in typed ? '' : '$&')
    .trim();
  const [, larger, smaller] = TWO_UNITS.exec(plain) ?? [];
  if (!larger) return one(plain);
  const [first, second] = [one(larger), one(smaller)];
  if (!first.ok || !second.ok) return first.ok ? second : first;
  return { ok: true, value: first.value + (/^[-−]/.test(plain) ? -second.value : second.value) };
}
