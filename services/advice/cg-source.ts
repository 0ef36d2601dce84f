import type { Masses } from '../masses/replay';
import type { Format } from '../units';

/** Where the CG comes from, as a phrase: "measured on Mar 14, 2026". Null while there is no CG. */
export function cgSourceText({ dry, whole, changes, components }: Masses, format: Format): string | null {
  if (!dry) return null;
  if (!whole) return `estimated from ${components.length} ${components.length === 1 ? 'part' : 'parts'}`;
  const date = format.when('date', whole.line.at);
  if (whole.line.isCopied) return `estimated from its original’s weigh-in of ${date}`;
  return changes.length > 0 || whole.isForOldShape
    ? `estimated from the weigh-in of ${date} and later changes`
    : `measured on ${date}`;
}
