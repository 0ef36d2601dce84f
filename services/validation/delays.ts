export type ParsedDelays = { ok: true; delays: string[] } | { ok: false; reason: string };

// The unit of "3 s" or "5sec". A lone S is the short delay of "S, M, L".
const SECONDS = /(\d)\s*(?:SECONDS?|SECS?|S)\b\.?/g;
// Between the items of "3; 5", "3/5", "3-5", "3 5" and "3, 5". A comma with no space after it is looked at later.
const BETWEEN = /,?[\s;/\u2010-\u2014-]+|,$/;
// "4,5"
const PERHAPS_DECIMAL = /^\d+,\d$/;
// "7", "4.5" or "P"
const DELAY = /^(\d{1,2}(\.\d)?|[PSML])$/;

/** Reads a motor's delays as people list them. */
export function parseDelays(text: string, decimalMark: string): ParsedDelays {
  const items = text
    .toUpperCase()
    .replace(SECONDS, '$1')
    .replace(/PLUGGED/g, 'P')
    .split(BETWEEN)
    .filter(Boolean);
  const hasSemicolon = text.includes(';');
  if (decimalMark === ',' && !hasSemicolon && items.length === 1 && PERHAPS_DECIMAL.test(items[0])) {
    const [typed] = items;
    return {
      ok: false,
      reason: `“${typed}” is ambiguous: type ${typed.replace(',', '.')} for one delay, or ${typed.replace(',', '; ')} for two.`,
    };
  }
  const commaIsDecimal = hasSemicolon || decimalMark === ',';
  const delays = items.flatMap((item) =>
    commaIsDecimal && PERHAPS_DECIMAL.test(item) ? item.replace(',', '.') : item.split(',').filter(Boolean),
  );
  if (!delays.every((delay) => DELAY.test(delay)))
    return { ok: false, reason: 'List seconds, or P for plugged, as in 3, 5, 7.' };
  return {
    ok: true,
    delays: [...new Set(delays.map((delay) => (/\d/.test(delay) ? String(Number(delay)) : delay)))],
  };
}
