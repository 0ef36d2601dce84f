// Format 2 kept a checksum of the rocket in each run, where format 3 keeps the facts.
import { str as crc32 } from 'crc-32';
import { ranWithOf } from '@/services/ran-with';
import type { Records } from '@/services/records';
import { selectLoadout } from '../../../rockets/selectors';
import { withFields, type Old } from '../old-records';
import { toFormatFour } from '../to-format-four';
import { releasedMotor } from '../released-motors';

// From here to `checksumOf` is release 1.1's arithmetic. It must not follow the live code,
// and the order of its keys counts.

function combined(masses: Old[]): Old | null {
  const massG = masses.reduce((sum, mass) => sum + mass.massG, 0);
  const moment = masses.reduce((sum, mass) => sum + mass.massG * mass.cgPositionMm, 0);
  return massG > 0 ? { massG, cgPositionMm: moment / massG } : null;
}

function dryMassOf(rocket: Old, components: Old[]): Old | null {
  const whole = rocket.wholeWeighIns.at(-1);
  if (!whole) return combined(components);
  const replaced = whole.parts.map((part: Old) => ({ ...part, massG: -part.massG }));
  const dry = combined([whole, ...components, ...replaced]);
  return dry && dry.massG > 1e-6 && dry.cgPositionMm >= 0 ? dry : null;
}

// prettier-ignore
const SHAPE_FIELDS = [
  'noseType', 'noseLength', 'bodyDiameter', 'bodyLength', 'finCount', 'finRoot', 'finTip', 'finSpan', 'finSweep', 'finPosition', 'transition',
];

/** The bundled figures that have been corrected since. */
const AS_RELEASED: Old = {
  '5f4294d2000231000000000c': { totalMassG: 7 }, // Estes A10
  '5f4294d2000231000000000a': { totalMassG: 12 }, // Quest A6
  '5f4294d20002310000000299': { totalMassG: 163 }, // Cesaroni 164H90-12A
  '5f4294d2000231000000023c': { lengthMm: 117 }, // Loki H90-LR
  '5f4294d2000231000000023f': { lengthMm: 117 }, // Loki H160-LB
  '5f4294d20002310000000219': { totalMassG: 193 }, // Cesaroni 273H225-14A
  '5f4294d200023100000003c3': { lengthMm: 69 }, // Cesaroni 518I165-17A
  '5f4294d200023100000002e8': { lengthMm: 260 }, // Cesaroni 658J357-17A
  '5f4294d20002310000000260': { lengthMm: 404 }, // Cesaroni 2014K1200-16A
  '5f4294d200023100000001af': { totalMassG: 4500 }, // AMW GG-75-6000
};

function motorOf(old: Old, id: string): Old | undefined {
  const bundled = releasedMotor(id);
  return old.motors[id] ?? (bundled && { ...bundled, ...AS_RELEASED[id] });
}

function checksumOf(old: Old, rocket: Old): number {
  const motor = motorOf(old, rocket.selectedMotorId);
  const dry = dryMassOf(rocket, old.components[rocket.id] ?? []);
  const placed = motor && {
    massG: motor.totalMassG,
    cgPositionMm: rocket.motorPosition ?? rocket.noseLength + rocket.bodyLength - motor.lengthMm / 2,
  };
  const dryG = dry?.massG ?? 0;
  const weighedG = dryG + (rocket.liftoffExtraG ?? 0);
  const liftedG = weighedG > 0 ? weighedG : dryG;
  const facts = [
    Object.fromEntries(SHAPE_FIELDS.map((field) => [field, rocket[field]])),
    dry && placed ? combined([dry, placed]) : dry,
    placed && liftedG > 0 ? liftedG + placed.massG : null,
    motor?.id,
    motor?.curve,
    motor?.delays,
    rocket.delay,
    rocket.electronicEjection,
  ];
  return crc32(JSON.stringify(facts, (_, each) => (typeof each === 'number' ? each.toFixed(2) : each)));
}

/** A run whose checksum is that of its rocket takes the rocket's facts. Any other has none, and counts as changed. */
export function runsOf(old: Old, migrated: Old): Old {
  // The facts are worked out by today's code, which reads only today's format.
  const records = toFormatFour({ ...migrated, runs: {} }) as Records;
  return withFields(old.runs, ({ rocketId, ranWith }) => {
    if (!ranWith) return {};
    const rocket = old.rockets[rocketId];
    const matches = rocket && checksumOf(old, rocket) === ranWith.fingerprint;
    const loadout = matches && selectLoadout({ records }, rocketId);
    return { ranWith: { motor: ranWith.motor, facts: loadout ? ranWithOf(loadout).facts : null } };
  });
}
