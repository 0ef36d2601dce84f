import { integrateFlight, type FlightSummary } from '../flight';
import { flightInputOf } from '../flight-input';
import type { Loadout } from '../loadout';
import type { StabilityState } from '../stability';
import type { Format } from '../units';
import { raisesAlarm, toneOf, wordFindings, type WordedFinding } from './finding-table';
import { findingsOf } from './findings';
import { marginBasis, marginLabel } from './wording';

export function flightOf(loadout: Loadout): FlightSummary | null {
  const input = flightInputOf(loadout);
  return input && integrateFlight(input);
}

/** What a margin's chip says. */
export interface Chip {
  label: string;
  basis: string | null;
  /** None where there is no margin, or a stable one is in doubt. */
  tone: StabilityState | undefined;
  /** The gravest finding that the label does not say already, and how many more there are. */
  alarm: string | null;
}

export interface Verdict extends Chip {
  findings: WordedFinding[];
}

export function verdictOf(loadout: Loadout, flight: FlightSummary | null, format: Format): Verdict {
  const { stability } = loadout;
  const findings = wordFindings(findingsOf(loadout, flight), format);
  const [gravest, ...others] = findings.filter(raisesAlarm);
  return {
    label: stability ? marginLabel(stability, format) : 'No mass yet',
    basis: stability && marginBasis(loadout),
    tone: toneOf(loadout, findings),
    alarm: gravest ? gravest.brief + (others.length ? ` +${others.length}` : '') : null,
    findings,
  };
}

/** For screen readers. */
export const spokenVerdict = ({ label, basis, alarm }: Chip): string =>
  [label.replace(' cal ', ' calibers, ').toLowerCase(), basis, alarm && `– ${alarm}`]
    .filter(Boolean)
    .join(' ');
