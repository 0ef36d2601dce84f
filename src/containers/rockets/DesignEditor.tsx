import { memo, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { DesignDiagram } from '@/components/drawing/diagrams';
import { optionsOf } from '@/components/fields/Choice';
import { Columns, Section } from '@/components/layout';
import { Bar } from '@/components/Screen';
import { DIMENSION_NAMES, type Dimension } from '@/services/diagram/design-drawing';
import { NOSE_TYPES } from '@/services/records';
import { sketchOf } from '@/services/validation/design-sketch';
import {
  designForm,
  designOf,
  designSchema,
  FIN_COUNTS,
  type DesignForm,
  type DesignValues,
} from '@/services/validation/rocket';
import { selectRocket } from '@/stores/rockets/selectors';
import { changeRocket, createRocket } from '@/stores/rockets/thunks';
import { FormCheckbox, FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form, useCheckedForm, type CheckedForm } from '../forms/Form';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

const HELP: Record<Dimension, string> = {
  noseLength: 'From the tip to the tube, without the shoulder.',
  bodyDiameter: 'Outside of the tube.',
  bodyLength: 'Nose’s base to tail.',
  'transition.foreD': 'Of the tube ahead.',
  'transition.aftD': 'Of the tube behind.',
  'transition.length': 'Part of the body length.',
  'transition.position': 'Nose tip to its front.',
  finRoot: 'The edge on the tube.',
  finTip: 'The outer edge; 0 if pointed.',
  finSpan: 'From tube to tip.',
  finSweep: 'How far back the tip starts; negative if forward.',
  finPosition: 'From the nose tip to the front of the root. Leave empty if the root ends at the tail.',
};

function LiveDrawing({
  form,
  focus,
}: {
  form: CheckedForm<DesignValues>;
  focus: Dimension | null;
}): ReactElement {
  const values = useWatch({ control: form.control }) as DesignForm;
  return <DesignDiagram airframe={sketchOf(values, useFormat())} focus={focus} />;
}

const DesignFields = memo(function DesignFields({
  onFocus,
}: {
  onFocus: (dimension: Dimension | null) => void;
}): ReactElement {
  const { getValues, setValue } = useFormContext<DesignForm>();
  const hasTransition = useWatch<DesignForm, 'hasTransition'>({ name: 'hasTransition' });
  const field = (name: Dimension): ReactElement => (
    <FormNumber
      name={name}
      quantity="length"
      label={DIMENSION_NAMES[name]}
      help={HELP[name]}
      signed={name === 'finSweep'}
      placeholder={name === 'finPosition' ? 'Flush with the tail' : undefined}
      onFocus={() => onFocus(name)}
    />
  );
  const prefillForeDiameter = (): void => {
    if (getValues('transition.foreD') === '') setValue('transition.foreD', getValues('bodyDiameter'));
  };
  return (
    <>
      <FormText name="name" label="Name" onFocus={() => onFocus(null)} />
      <Section title="Nose">
        <FormChoice name="noseType" label="Nose type" options={optionsOf(NOSE_TYPES)} />
        {field('noseLength')}
      </Section>
      <Section title="Body">
        <Columns>
          {field('bodyDiameter')}
          {field('bodyLength')}
        </Columns>
        <FormCheckbox
          name="hasTransition"
          label="Has a transition"
          help="A shoulder, reducer or boat tail."
          onToggle={prefillForeDiameter}
        />
        {hasTransition && (
          <Columns>
            {field('transition.foreD')}
            {field('transition.aftD')}
            {field('transition.length')}
            {field('transition.position')}
          </Columns>
        )}
      </Section>
      <Section title="Fins">
        <FormChoice name="finCount" label="Fin count" options={optionsOf(FIN_COUNTS)} />
        <Columns>
          {field('finRoot')}
          {field('finTip')}
          {field('finSpan')}
          {field('finSweep')}
        </Columns>
        {field('finPosition')}
      </Section>
    </>
  );
});

interface Props {
  /** Left out for a new rocket. */
  rocketId?: string;
  onSaved: (rocketId: string) => void;
}

export function DesignEditor({ rocketId, onSaved }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const rocket = useAppSelector((state) => (rocketId ? selectRocket(state, rocketId) : undefined));
  const form = useCheckedForm<DesignValues>(designSchema, designForm(rocket));
  const [focus, setFocus] = useState<Dimension | null>(null);

  const save = (values: DesignValues): void => {
    const design = designOf(values, rocket);
    if (rocket) dispatch(changeRocket(rocket.id, design));
    onSaved(rocket?.id ?? dispatch(createRocket(design)));
  };

  return (
    <>
      <Bar edge="top">
        <LiveDrawing form={form} focus={focus} />
      </Bar>
      <Form form={form} onSave={save}>
        <DesignFields onFocus={setFocus} />
      </Form>
    </>
  );
}
