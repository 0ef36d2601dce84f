// A motor's row in the picker, in three lines: its name and margin, its flight, and what is said of it.
import { motorTitle } from '../motors/specs';
import { isSameSize } from '../motors/placement';
import type { Format } from '../units';
import { adjustableFromS, ejectionOf, hasNoEjectionCharge, opensSafely, type Ejection } from './delay';
import type { Severity } from './finding-row';
import { gravestFirst, rowOf, speaksAgainst, toneOf, wordForRow } from './finding-table';
import { loadedMotorTitle } from './motor-name';
import type { MotorTrial } from './ranking';
import type { Chip } from './verdict';
import { delayText, marginLabel } from './wording';

export interface Remark {
  text: string;
  level: Severity;
}

export interface TrialText {
  title: string;
  /** " or -4", where the motor is recommended with other delays too. */
  otherDelays: string;
  margin: string | null;
  tone: Chip['tone'];
  flight: string | null;
  remarks: Remark[];
}

/** A box lists a B6-2 and a B6-4, and a flier with either in hand should find it. */
function otherDelaysText(
  { motor, loadout: { rocket }, isRecommended, delay }: MotorTrial,
  { sold }: Ejection,
): string {
  if (!isRecommended || rocket.delay !== null || rocket.electronicEjection || adjustableFromS(motor) !== null)
    return '';
  const others = sold.filter((each) => each.delay !== delay && each.delayS > 0 && opensSafely(each));
  return others.map((each) => ` or -${each.delay}`).join('');
}

function unsoldRemarks({ motor, unsoldDelay }: MotorTrial): Remark[] {
  const sold = hasNoEjectionCharge(motor) ? 'plugged' : motor.delays.map((delay) => `-${delay}`).join(', ');
  return unsoldDelay !== null && sold
    ? [{ text: `No -${unsoldDelay} is sold, only ${sold}`, level: 'caution' }]
    : [];
}

/** The gravest objection and how many more there are; or, with none, all that the flier must know to fly it. */
function remarksOn({ findings }: MotorTrial, format: Format): Remark[] {
  const ordered = gravestFirst(findings);
  // Of a motor that does not fit, nothing else matters.
  const misfits = ordered.filter(({ kind }) => kind === 'misfit');
  const objections = misfits.length > 0 ? misfits : ordered.filter(speaksAgainst);
  // The row's chip gives the margin already, so any other objection comes first.
  const offChip = objections.filter((finding) => !rowOf(finding).isOnChip);
  const [gravest, ...more] = offChip.length > 0 ? offChip : objections;
  return (gravest ? [gravest] : ordered).flatMap((finding): Remark | [] => {
    const text = wordForRow(finding, format);
    return text ? { text: more.length ? `${text} +${more.length}` : text, level: rowOf(finding).level } : [];
  });
}

export function trialText(trial: MotorTrial, format: Format): TrialText {
  const { motor, loadout, flight, findings, canBeChosen } = trial;
  const name = loadedMotorTitle(loadout, flight) ?? motorTitle(motor);
  const isMountSize = isSameSize(loadout.rocket.mountDiameterMm ?? 0, motor.diameterMm);
  const ejection = ejectionOf(loadout, flight);
  const remarks = [...unsoldRemarks(trial), ...remarksOn(trial, format)];
  if (remarks.length === 0 && ejection.kind === 'timed')
    remarks.push({ text: delayText(ejection, format), level: 'note' });
  return {
    title: isMountSize ? name : `${name} · ${format.show('motorDiameter', motor.diameterMm)}`,
    otherDelays: otherDelaysText(trial, ejection),
    margin: canBeChosen && loadout.stability ? marginLabel(loadout.stability, format) : null,
    tone: toneOf(loadout, findings),
    flight:
      flight?.outcome === 'flies'
        ? `${format.show('altitude', flight.apogeeM)} high, top ${format.show('speed', flight.maxVelMs, 0)}`
        : null,
    remarks,
  };
}
