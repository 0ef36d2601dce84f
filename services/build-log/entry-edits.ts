// Between an entry, its form's values, and the edits that a draft keeps.
import { atClock, clockOf, dayOf, onDay } from '../dates';
import type { EntryEdits, LogEntry, LoggedFlight } from '../records';
import { withLoading } from './flights';

/** As the form holds them, or as it hands them over once they are checked. */
export type EntryFields = Pick<LogEntry, 'stage' | 'at'> & Required<Omit<EntryEdits, 'day' | 'clock'>>;

/** Null for any entry but a flight. */
export const FLIGHT_FIELDS = ['motor', 'delay', 'liftoffMassG', 'measuredApogeeM'] as const;

export function fieldsOf(entry: LogEntry, { day, clock, ...edited }: EntryEdits = {}): EntryFields {
  const at = day ? onDay(entry.at, day) : entry.at;
  const flight = entry.kind === 'note' ? entry.flight : null;
  return {
    text: entry.text ?? '',
    stage: entry.stage,
    at: clock ? atClock(at, clock) : at,
    motor: flight?.motor ?? null,
    delay: flight?.delay ?? null,
    liftoffMassG: flight?.liftoffMassG ?? null,
    measuredApogeeM: flight?.measuredApogeeM ?? null,
    ...edited,
  };
}

const asEdits = ({ at, ...others }: EntryFields): EntryEdits => ({
  ...others,
  day: dayOf(at),
  clock: clockOf(at),
});

/** The fields that differ from the entry's. */
export function editsTo(entry: LogEntry, fields: EntryFields): EntryEdits {
  const saved: Record<string, unknown> = asEdits(fieldsOf(entry));
  const isEdited = ([name, value]: [string, unknown]): boolean =>
    // The form holds a copy of the motor.
    name === 'motor' ? fields.motor?.id !== fieldsOf(entry).motor?.id : value !== saved[name];
  return Object.fromEntries(Object.entries(asEdits(fields)).filter(isEdited));
}

/** A figure that cannot be read stays as it was. */
export function flightWith(
  flight: LoggedFlight,
  { motor, delay, liftoffMassG, measuredApogeeM }: Pick<EntryFields, (typeof FLIGHT_FIELDS)[number]>,
): LoggedFlight {
  const loading = {
    motor: motor ?? flight.motor,
    liftoffMassG: typeof liftoffMassG === 'number' ? liftoffMassG : flight.liftoffMassG,
  };
  return {
    ...withLoading(flight, loading),
    delay,
    measuredApogeeM: typeof measuredApogeeM === 'string' ? flight.measuredApogeeM : measuredApogeeM,
  };
}

export function withEdits(entry: LogEntry, edits: EntryEdits): LogEntry {
  const fields = fieldsOf(entry, edits);
  const edited = { ...entry, stage: fields.stage, at: fields.at, text: fields.text.trim() || null };
  return edited.kind === 'note' && edited.flight
    ? { ...edited, flight: flightWith(edited.flight, fields) }
    : edited;
}
