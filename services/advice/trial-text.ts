// A motor's row in the picker, in three lines: its name and margin, its flight, and what is said of it.
import { motorTitle } from '../motors/specs';
import { isSameSize } from '../motors/placement';
import type { Format } from '../units';
import { ejectionOf, hasNoEjectionCharge } from './delay';
import type { Severity } from './finding-row';
import { gravestFirst, rowOf, speaksAgainst, toneOf, wordForRow } from './finding-table';
import { loadedMotorTitle } from './motor-name';
import type { MotorTrial } from './ranking';
import type { Chip } from './verdict';
import { marginLabel, timingText } from './wording';

export interface Remark {
  text: string;
  level: Severity | 'recommended';
}

export interface TrialText {
  title: string;
  margin: string | null;
  tone: Chip['tone'];
  flight: string | null;
  remarks: Remark[];
}

function flightText({ loadout, flight }: MotorTrial, format: Format): string | null {
  if (flight?.outcome !== 'flies') return null;
  const ejection = ejectionOf(loadout, flight);
  const figures = `${format.show('altitude', flight.apogeeM)} high · top ${format.show('speed', flight.maxVelMs, 0)}`;
  return ejection.kind === 'timed' ? `${figures} · delay ${timingText(ejection.chosen, format)}` : figures;
}

function unsoldRemarks({ motor, unsoldDelay }: MotorTrial): Remark[] {
  const sold = hasNoEjectionCharge(motor) ? 'plugged' : motor.delays.map((delay) => `-${delay}`).join(', ');
  return unsoldDelay !== null && sold
    ? [{ text: `No -${unsoldDelay} is sold, only ${sold}`, level: 'caution' }]
    : [];
}

/** The gravest objection and how many more there are; or, with none, all that the flier must know to fly it. */
function remarksOn({ findings, isRecommended }: MotorTrial, format: Format): Remark[] {
  const ordered = gravestFirst(findings);
  // Of a motor that does not fit, nothing else matters.
  const misfits = ordered.filter(({ kind }) => kind === 'misfit');
  const objections = misfits.length > 0 ? misfits : ordered.filter(speaksAgainst);
  // The row's chip gives the margin already, so any other objection comes first.
  const offChip = objections.filter((finding) => !rowOf(finding).isOnChip);
  const [gravest, ...more] = offChip.length > 0 ? offChip : objections;
  const remarks = (gravest ? [gravest] : ordered).flatMap((finding): Remark | [] => {
    const text = wordForRow(finding, format);
    return text ? { text: more.length ? `${text} +${more.length}` : text, level: rowOf(finding).level } : [];
  });
  return isRecommended ? [{ text: 'Recommended', level: 'recommended' }, ...remarks] : remarks;
}

export function trialText(trial: MotorTrial, format: Format): TrialText {
  const { motor, loadout, flight, findings, canBeChosen } = trial;
  const name = loadedMotorTitle(loadout, flight) ?? motorTitle(motor);
  const isMountSize = isSameSize(loadout.rocket.mountDiameterMm ?? 0, motor.diameterMm);
  return {
    title: isMountSize ? name : `${name} · ${format.show('motorDiameter', motor.diameterMm)}`,
    margin: canBeChosen && loadout.stability ? marginLabel(loadout.stability, format) : null,
    tone: toneOf(loadout, findings),
    flight: flightText(trial, format),
    remarks: [...unsoldRemarks(trial), ...remarksOn(trial, format)],
  };
}
