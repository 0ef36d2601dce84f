// ThrustCurve.org's summary of a motor is sometimes wrong or blank. The right figures here are from the
// same motors' simulator files on that site, except the 518I165's length, which is that of its case.
import type { Motor } from '../records';

type Figures = Partial<Pick<Motor, 'totalMassG' | 'propMassG' | 'lengthMm'>>;

/** By the motor's title. `listed` is what the summary says, where it says anything. */
const CORRECTIONS: Record<string, { right: Figures; listed?: Figures } | undefined> = {
  'Cesaroni 273H225-14A': { right: { totalMassG: 293 }, listed: { totalMassG: 193 } },
  'Cesaroni 164H90-12A': { right: { totalMassG: 190 }, listed: { totalMassG: 163 } },
  'AMW GG-75-6000': { right: { totalMassG: 5851 }, listed: { totalMassG: 4500 } },
  'Quest A6': { right: { totalMassG: 15.3 }, listed: { totalMassG: 12 } },
  'Estes A10': { right: { totalMassG: 8.5 }, listed: { totalMassG: 7 } },
  'Estes 1/2A6': { right: { totalMassG: 13.8 } },
  'Cesaroni 320H565-14A': { right: { totalMassG: 362 } },
  'Klima B2': { right: { totalMassG: 18.7, propMassG: 8.7 } },
  'AeroTech H283ST': { right: { totalMassG: 247, propMassG: 97 } },
  'Loki I110-LW': { right: { totalMassG: 589, propMassG: 289 } },
  'AeroTech I175WS': { right: { propMassG: 168 } },
  'Cesaroni 25E75-17A': { right: { propMassG: 16 }, listed: { propMassG: 104 } },
  'Loki H90-LR': { right: { lengthMm: 178 }, listed: { lengthMm: 117 } },
  'Loki H160-LB': { right: { lengthMm: 178 }, listed: { lengthMm: 117 } },
  'Cesaroni 2014K1200-16A': { right: { lengthMm: 488 }, listed: { lengthMm: 404 } },
  'Cesaroni 658J357-17A': { right: { lengthMm: 367 }, listed: { lengthMm: 260 } },
  'Cesaroni 518I165-17A': { right: { lengthMm: 143 }, listed: { lengthMm: 69 } },
};

/** Replaces only a figure that is still the wrong one. For a copy, `title` is the original's. */
export function corrected<Copy extends Figures>(motor: Copy, title: string): Copy {
  const { right = {}, listed = {} } = CORRECTIONS[title] ?? {};
  const stillWrong = (Object.keys(right) as (keyof Figures)[]).filter((name) => motor[name] === listed[name]);
  return { ...motor, ...Object.fromEntries(stillWrong.map((name) => [name, right[name]])) };
}
