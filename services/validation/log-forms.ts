// The build log's forms.
import { boolean, mixed, object, string, type NumberSchema, type ObjectSchema } from 'yup';
import { withLoading } from '../build-log/flights';
import { MAX_NOTE_CHARS } from '../limits';
import { STAGES, type FlownMotor, type LogEntry, type LoggedFlight } from '../records';
import type { Format } from '../units';
import { optionalMeasure, text } from './fields';
import { liftoffMassSchema } from './flight-inputs';

/** An altimeter's reading, or a target. */
export const apogeeSchema = (format: Format): NumberSchema<number | null> =>
  optionalMeasure(format, 'altitude', { max: 200_000 });

export const flownMassSchema = (
  format: Format,
  flight: LoggedFlight,
  motor: FlownMotor,
): NumberSchema<number | null> =>
  liftoffMassSchema(format, motor)
    .test('given', 'Enter a number.', (massG) => massG !== null)
    .test('flies', `${motor.title} would not fly this mass.`, (massG) => {
      if (massG === null || !(massG > motor.totalMassG)) return true;
      const { predictedApogeeM } = withLoading(flight, { motor, liftoffMassG: massG });
      return predictedApogeeM > 0 && predictedApogeeM < Infinity;
    });

export interface EntryValues extends Pick<LogEntry, 'stage' | 'at'> {
  text: string;
  motor: FlownMotor | null;
  delay: string | null;
  liftoffMassG: number | null;
  measuredApogeeM: number | null;
}

/** A photo, a flight and a note with photos are worth saving without any text. */
export const entrySchema = (
  format: Format,
  needsText: boolean,
  flight: LoggedFlight | null,
): ObjectSchema<EntryValues> =>
  object({
    text: needsText
      ? text(MAX_NOTE_CHARS).required('Write something, or add a photo.')
      : text(MAX_NOTE_CHARS),
    stage: string().oneOf(STAGES).defined().nullable(),
    at: string().required(),
    motor: mixed<FlownMotor>().defined().nullable(),
    delay: string().defined().nullable(),
    liftoffMassG: optionalMeasure(format, 'mass', { max: 0 }).when('motor', ([motor], none) =>
      flight ? flownMassSchema(format, flight, motor) : none,
    ),
    measuredApogeeM: apogeeSchema(format),
  });

export interface LabelValues extends Pick<LogEntry, 'at'> {
  stage: LogEntry['stage'] | 'keep';
  caption: string;
  setsDate: boolean;
}

export const labelSchema = (): ObjectSchema<LabelValues> =>
  object({
    stage: string()
      .oneOf([...STAGES, 'keep'] as const)
      .defined()
      .nullable(),
    caption: text(MAX_NOTE_CHARS),
    setsDate: boolean().required(),
    at: string().required(),
  });
