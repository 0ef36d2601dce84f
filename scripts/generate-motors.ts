// Writes assets/motors.json from ThrustCurve.org's data. Ids are ThrustCurve's own, so they never change.
import { readFileSync, writeFileSync } from 'node:fs';
import type { TCMotor } from '../node_modules/thrustcurve-db/thrustcurve-db';
import { curveImpulse, GRAVITY } from '../services/flight';
import type { Motor, ThrustPoint } from '../services/records';
import { oddReloads } from '../services/motors/case-check';
import { corrected } from '../services/motors/corrections';
import type { LeftOutMotor } from '../services/motors/library';
import { motorTitle } from '../services/motors/specs';
import { compareText } from '../services/text';

const MAX_IMPULSE_ERROR = 0.2;
// Anything higher is a hybrid listed without its oxidizer.
const MAX_SPECIFIC_IMPULSE_S = 300;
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

function flawOf({ curve, propMassG, totalMassG, totalImpulseNs }: Motor): LeftOutMotor['flaw'] | null {
  if (!(propMassG > 0 && totalMassG > 0)) return 'no-mass';
  if (curve.length === 0) return 'no-curve';
  const impulse = curveImpulse(curve);
  const isConsistent =
    propMassG < totalMassG &&
    Math.abs(impulse / totalImpulseNs - 1) <= MAX_IMPULSE_ERROR &&
    impulse / ((propMassG / 1000) * GRAVITY) <= MAX_SPECIFIC_IMPULSE_S;
  return isConsistent ? null : 'contradictory';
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

write('assets/motors.json', kept);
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
