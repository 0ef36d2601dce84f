// Motor mounts as kits have them.
import type { ImpulseClass, Rocket } from '../records';
import type { Format } from '../units';
import { isSameSize, LONG_CASE_MM, SHORT_CASE_MM } from './placement';

/** What choosing a mount stores. The flier can then change its length and its class. */
export type Mount = Pick<Rocket, 'mountLengthMm' | 'largestClass'> & { mountDiameterMm: number };

type MountSize = Pick<Rocket, 'mountDiameterMm' | 'mountLengthMm'>;

/** The one diameter that kits have in two lengths. */
const TWO_LENGTHS_MM = 24;
const USUAL_DIAMETERS_MM = [13, 18, 24, 29, 38, 54, 75, 98];

export const isUsualMount = ({ mountDiameterMm }: Mount): boolean =>
  USUAL_DIAMETERS_MM.some((usualMm) => isSameSize(usualMm, mountDiameterMm));

const isLongMount = ({ mountDiameterMm, mountLengthMm }: MountSize): boolean =>
  isSameSize(TWO_LENGTHS_MM, mountDiameterMm ?? 0) && Math.round(mountLengthMm ?? 0) >= LONG_CASE_MM;

/** "18 mm" or "Long 24 mm". Empty until the mount is known. */
export const mountName = (mount: MountSize, format: Format): string =>
  mount.mountDiameterMm === null
    ? ''
    : `${isLongMount(mount) ? 'Long ' : ''}${format.show('motorDiameter', mount.mountDiameterMm)}`;

/** The largest class that kits with this mount are built for. Null is any. */
export function classOfMount(mount: MountSize): ImpulseClass | null {
  const diameterMm = Math.round(mount.mountDiameterMm ?? Infinity);
  if (diameterMm <= 13) return 'A';
  if (diameterMm <= 18) return 'C';
  if (diameterMm <= TWO_LENGTHS_MM) return isLongMount(mount) ? 'E' : 'D';
  return null;
}

/** The mounts of this diameter, the usual one first. */
export const mountsOf = (mountDiameterMm: number): Mount[] =>
  (isSameSize(TWO_LENGTHS_MM, mountDiameterMm) ? [SHORT_CASE_MM, LONG_CASE_MM] : [null]).map(
    (mountLengthMm) => ({
      mountDiameterMm,
      mountLengthMm,
      largestClass: classOfMount({ mountDiameterMm, mountLengthMm }),
    }),
  );
