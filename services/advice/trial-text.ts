// A motor's row in the picker, in words.
import { motorTitle } from '../motors/specs';
import type { Format } from '../units';
import { ejectionOf, hasNoEjectionCharge } from './delay';
import type { Severity } from './finding-row';
import { loadedMotorTitle } from './motor-name';
import type { MotorTrial } from './ranking';
import { verdictOf, type Verdict } from './verdict';
import { delayText, railExitText } from './wording';

export interface TrialText {
  title: string;
  margin: string;
  tone: Verdict['tone'];
  /** The flight, the delay and the notes. */
  lines: string[];
  cautions: string;
  grave: string;
}

function unsoldText({ motor, unsoldDelay }: MotorTrial): string[] {
  if (unsoldDelay === null) return [];
  const name = `${motor.commonName}-${unsoldDelay}`;
  if (hasNoEjectionCharge(motor)) return [`${name} is not sold: it comes only plugged.`];
  return [
    motor.delays.length
      ? `${name} is not sold: its delays are ${motor.delays.join(', ')}.`
      : `${name} is not listed.`,
  ];
}

export function trialText(trial: MotorTrial, format: Format): TrialText {
  const { motor, loadout, flight, canBeChosen } = trial;
  const { label, tone, findings } = verdictOf(loadout, flight, format);
  // Of a motor that the airframe cannot hold, nothing else matters.
  const shown = findings.filter(({ kind }) => canBeChosen || kind === 'misfit');
  const said = (severity: Severity): string[] =>
    shown.flatMap(({ level, onRow }) => (level === severity && onRow) || []);

  const lines: string[] = [];
  if (flight?.outcome === 'flies')
    lines.push(
      `${format.show('altitude', flight.apogeeM)} high · top speed ${format.show('speed', flight.maxVelMs, 0)}`,
      `${railExitText(flight.railExitMs, format)} off the rail`,
    );
  const delay = flight && delayText(ejectionOf(loadout, flight), format);
  // Where the delay's own words are the objection, they are said once.
  if (delay && !shown.some(({ brief }) => brief === delay)) lines.push(delay);
  return {
    title: `${loadedMotorTitle(loadout, flight) ?? motorTitle(motor)} · ${format.show('motorDiameter', motor.diameterMm)}`,
    margin: label,
    tone,
    lines: [...lines, ...said('note')],
    cautions: [...unsoldText(trial), ...said('caution')].join(' '),
    grave: said('grave').join(' '),
  };
}
