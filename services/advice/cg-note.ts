import type { Loadout } from '../loadout';
import type { Format } from '../units';
import { cgSourceText } from './cg-source';

/** Where the margin's CG comes from. It is not the point that was measured if the motor was not on the scale. */
export function cgNote({ masses, placed }: Loadout, format: Format): string {
  const note = `CG ${cgSourceText(masses, format)}`;
  const weighed = masses.whole?.motor;
  if (!masses.whole || (weighed?.massG === placed?.massG && weighed?.cgPositionMm === placed?.cgPositionMm))
    return note;
  return `${note}, ${placed ? 'plus' : 'less'} the motor`;
}
