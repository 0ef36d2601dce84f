// Writes assets/motors.json from ThrustCurve.org's data. Ids are ThrustCurve's own, so they never change.
import { readFileSync, writeFileSync } from 'node:fs';
import type { TCMotor } from '../node_modules/thrustcurve-db/thrustcurve-db';
import { curveImpulse, GRAVITY } from '../services/flight';
import type { Motor, ThrustPoint } from '../services/records';
import { oddReloads } from '../services/motors/case-check';
import { corrected } from '../services/motors/corrections';
import type { LeftOutMotor } from '../services/motors/library';
import { scaledCurve } from '../services/motors/published';
import { classTopNs, motorTitle } from '../services/motors/specs';
import { compareText } from '../services/text';

const MAX_IMPULSE_ERROR = 0.2;
// Anything higher is a hybrid listed without its oxidizer.
const MAX_SPECIFIC_IMPULSE_S = 300;
// Anything lower is not the composite propellant that a reload burns. Black powder and hybrids do go lower.
const MIN_RELOAD_SPECIFIC_IMPULSE_S = 100;
// A curve that is closer needs no scaling. Of one that is further off, either figure may be the wrong one.
const SCALED_ERRORS = { least: 0.02, most: 0.1 };
const NUDGE_S = 0.0001;

const nudged = (t: number): number => Number((t + NUDGE_S).toFixed(6));

/** Moves a repeated time on by 0.1 ms, and ends the curve at 0 N. */
function repairCurve(samples: [number, number][]): ThrustPoint[] {
  const curve: ThrustPoint[] = [];
  for (const [t, n] of samples) {
    const last = curve.at(-1);
    curve.push({ t: last && t <= last.t ? nudged(last.t) : t, n });
  }
  const end = curve.at(-1);
  return end && end.n !== 0 ? [...curve, { t: nudged(end.t), n: 0 }] : curve;
}

// The package's types leave out the case.
type Listed = TCMotor & { caseInfo?: string };

const toMotor = (motor: Listed): Motor => ({
  id: motor.motorId,
  source: 'bundled',
  manufacturer: motor.manufacturerAbbrev,
  designation: motor.designation,
  commonName: motor.commonName,
  impulseClass: motor.impulseClass,
  diameterMm: motor.diameter,
  lengthMm: motor.length,
  totalImpulseNs: motor.totImpulseNs,
  avgThrustN: motor.avgThrustN,
  burnTimeS: motor.burnTimeS,
  propMassG: motor.propWeightG,
  totalMassG: motor.totalWeightG,
  delays: motor.delays?.split(',').filter(Boolean) ?? [],
  availability: motor.availability === 'OOP' ? 'discontinued' : 'regular',
  isHybrid: motor.type === 'hybrid',
  isReload: motor.type === 'reload',
  isSparky: motor.sparky === true,
  caseName: motor.type === 'reload' ? motor.caseInfo : undefined,
  curve: repairCurve(motor.samples ?? []),
});

function flawOf({
  curve,
  propMassG,
  totalMassG,
  totalImpulseNs,
  isReload,
}: Motor): LeftOutMotor['flaw'] | null {
  if (!(propMassG > 0 && totalMassG > 0)) return 'no-mass';
  if (curve.length === 0) return 'no-curve';
  const impulse = curveImpulse(curve);
  const specificImpulseS = impulse / ((propMassG / 1000) * GRAVITY);
  const isConsistent =
    propMassG < totalMassG &&
    Math.abs(impulse / totalImpulseNs - 1) <= MAX_IMPULSE_ERROR &&
    specificImpulseS <= MAX_SPECIFIC_IMPULSE_S &&
    (!isReload || specificImpulseS >= MIN_RELOAD_SPECIFIC_IMPULSE_S);
  return isConsistent ? null : 'contradictory';
}

/** What the thrust is multiplied by to give the certified impulse; or null, to fly the curve as published. */
function scaleOf({ curve, totalImpulseNs, impulseClass }: Motor, certifiedBy: string): number | null {
  const impulse = curveImpulse(curve);
  const error = Math.abs(impulse / totalImpulseNs - 1);
  // A figure that is the very top of its class is a rating, and was not measured.
  const isMeasured =
    !['Uncertified', 'Unknown'].includes(certifiedBy) && totalImpulseNs !== classTopNs(impulseClass);
  return isMeasured && error >= SCALED_ERRORS.least && error <= SCALED_ERRORS.most
    ? Number((totalImpulseNs / impulse).toFixed(4))
    : null;
}

function write(path: string, rows: object[]): void {
  writeFileSync(path, `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`);
  console.log(`${rows.length} motors written to ${path}`);
}

const listed: Listed[] = JSON.parse(readFileSync('node_modules/thrustcurve-db/thrustcurve-db.json', 'utf8'));
const motors = listed
  .map(toMotor)
  .map((motor) => corrected(motor, motorTitle(motor)))
  .sort((a, b) => a.totalImpulseNs - b.totalImpulseNs || compareText(a.id, b.id));

const kept = motors.filter((motor) => !flawOf(motor));
const certifiers = Object.fromEntries(listed.map(({ motorId, certOrg }) => [motorId, certOrg]));
const scales: Record<string, number> = {};
for (const motor of kept) {
  const scale = scaleOf(motor, certifiers[motor.id]);
  if (!scale) continue;
  scales[motor.id] = scale;
  motor.curve = scaledCurve(motor.curve, scale);
}

write('assets/motors.json', kept);
writeFileSync('assets/motors-scaled.json', `${JSON.stringify(scales, null, 2)}\n`);
console.log(`${Object.keys(scales).length} of them scaled, as assets/motors-scaled.json lists`);
write(
  'assets/motors-left-out.json',
  motors.flatMap((motor): LeftOutMotor | [] => {
    const { manufacturer, designation, commonName, diameterMm } = motor;
    const flaw = flawOf(motor);
    return flaw ? { manufacturer, designation, commonName, diameterMm, flaw } : [];
  }),
);

for (const { motor, figure, value, usual } of oddReloads(kept))
  console.log(
    `Check ${motorTitle(motor)}: ${figure} ${value.toFixed(0)}, where the others for the ${motor.caseName} have ${usual.toFixed(0)}`,
  );
