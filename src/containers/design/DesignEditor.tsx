import { useState, type ReactElement } from 'react';
import type { Focus } from '@/services/airframe/dimensions';
import { massesOf, PREVIEW, type Build } from '@/services/masses/build';
import { readingsDiffer, readingsOf, type Reading } from '@/services/masses/reshape';
import { newRocket } from '@/services/new-rocket';
import { designSchema, soundReadings } from '@/services/validation/design';
import { designForm, redesignOf, type DesignValues } from '@/services/validation/design-form';
import { sketchOf } from '@/services/validation/design-sketch';
import { selectBuild, selectLoadout } from '@/stores/rockets/selectors';
import { createRocket, editBuild } from '@/stores/rockets/thunks';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useTyped, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useAppSelector, useFormat, useValueOnOpening } from '../hooks';
import { Preview, useLoadoutOf, useMarginWords } from '../rockets/Preview';
import { DesignFields } from './DesignFields';

interface DrawingProps {
  form: CheckedForm<DesignValues>;
  build: Build | undefined;
  motorLengthMm: number | undefined;
  focus: Focus | null;
}

function LiveDrawing({ form, build, motorLengthMm, focus }: DrawingProps): ReactElement {
  const format = useFormat();
  const loadoutOf = useLoadoutOf(build?.rocket.id);
  const typed = useTyped(form);
  const values = useValidValues(form, { name: 'Unnamed' });
  const builtAs = (valid: DesignValues): Build =>
    build
      ? soundReadings(valid, build, format, motorLengthMm)[0].apply(build, PREVIEW)
      : { rocket: newRocket(redesignOf(valid).design), history: [] };
  const loadout = values && loadoutOf(builtAs(values));
  return (
    <Preview airframe={loadout?.rocket ?? sketchOf(typed, build, format)} loadout={loadout} focus={focus} />
  );
}

function labelOf({ cause, tube, since }: Reading): string {
  if (since) return since === 'start' ? 'It was mistyped from the start' : 'The last change was mistyped';
  if (cause === 'mistyped') return 'A number was mistyped';
  // One line each, or on a small phone the tubes would push the correction out of sight.
  return tube ? `Tube: ${tube.ahead.toLowerCase()} to ${tube.behind.toLowerCase()}` : 'The rocket changed';
}

function messageOf(readings: Reading[]): string {
  const sentences = [
    readings.some(({ tube }) => tube)
      ? 'If it did, pick the tube, and the parts and masses move with it.'
      : 'If it did, its parts and masses move with it.',
    'If a number was mistyped, they stay where you measured them.',
    readings.some(({ since }) => since === 'last-change') && 'What a mistyped change had moved is put right.',
    readings.every(({ cause }) => cause === 'changed') &&
      'That needs new positions for the parts that would no longer fit: cancel, and type them.',
  ];
  return sentences.filter(Boolean).join(' ');
}

interface Props {
  /** Left out for a new rocket. */
  rocketId?: string;
  onSaved: (rocketId: string) => void;
}

export function DesignEditor({ rocketId = '', onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const marginWords = useMarginWords(rocketId);
  const motorLengthMm = useAppSelector((state) => selectLoadout(state, rocketId)?.placed?.motor.lengthMm);
  // As it was on opening, since the form's untouched positions belong to that shape.
  const build = useValueOnOpening((state) => selectBuild(state, rocketId));
  const form = useCheckedForm(designSchema(format, build), designForm(build?.rocket));
  const [focus, setFocus] = useState<Focus | null>(null);

  const saving = (values: DesignValues): Outcome => {
    if (!build) return () => onSaved(dispatch(createRocket(redesignOf(values).design)));
    const sound = soundReadings(values, build, format, motorLengthMm);
    const answers = sound.map((reading) => ({
      label: labelOf(reading),
      detail: marginWords(reading.apply(build, PREVIEW)),
      onChoose() {
        dispatch(editBuild(rocketId, reading.apply));
        onSaved(rocketId);
      },
    }));
    // Masses never move unasked, even where only one answer gives a rocket.
    const atStake = massesOf(build).dry
      ? readingsOf(build, redesignOf(values, build.rocket), motorLengthMm)
      : sound;
    if (!readingsDiffer(build, atStake)) return answers[0].onChoose;
    return { title: 'Did the rocket change?', message: messageOf(sound), answers };
  };

  return (
    <>
      <LiveDrawing form={form} build={build} motorLengthMm={motorLengthMm} focus={focus} />
      <Form form={form} saving={saving}>
        <DesignFields build={build} onFocus={setFocus} />
      </Form>
    </>
  );
}
