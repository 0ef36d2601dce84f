import { NOSE_WEIGHT } from '../masses/edits';
import type { Masses } from '../masses/replay';
import { countOf } from '../text';
import type { Format } from '../units';

/** Where the CG comes from, as a phrase: "measured on Mar 14, 2026". Null while there is no CG. */
export function cgSourceText({ dry, whole, changes, components }: Masses, format: Format): string | null {
  if (!dry) return null;
  if (!whole) {
    // Advised weight is one tap away, and may never have been fitted.
    const weight = components.find(({ name }) => name === NOSE_WEIGHT);
    const among = weight ? `, among them ${format.show('mass', weight.massG)} of nose weight` : '';
    return `estimated from ${countOf(components.length, 'part')}${among}`;
  }
  const date = format.when('date', whole.line.at);
  if (whole.line.isCopied) return `estimated from its original’s weigh-in of ${date}`;
  return changes.length > 0 || whole.isForOldShape
    ? `estimated from the weigh-in of ${date} and later changes`
    : `measured on ${date}`;
}
