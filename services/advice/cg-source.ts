import type { Masses } from '../masses/replay';
import type { Format } from '../units';

/** Where the CG comes from, as a phrase: "measured on Mar 14, 2026". Null while there is no CG. */
export function cgSourceText({ dry, whole, components }: Masses, format: Format): string | null {
  if (!dry) return null;
  if (whole) return `measured on ${format.when('date', whole.at)}`;
  return `estimated from ${components.length} ${components.length === 1 ? 'part' : 'parts'}`;
}
