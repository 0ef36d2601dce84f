import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { optionsOf } from '@/components/fields/Choice';
import { Columns, Section } from '@/components/layout';
import { Text } from '@/components/Text';
import {
  dimensionOf,
  type BodyDimension,
  type FinDimension,
  type Focus,
  type TransitionDimension,
} from '@/services/airframe/dimensions';
import { MEANINGS } from '@/services/glossary';
import { NOSE_TYPES, type Airframe } from '@/services/records';
import { FIN_COUNTS, withPositionsMoved, type DesignForm } from '@/services/validation/rocket';
import { FormCheckbox, FormChoice, FormNumber, FormText } from '../forms/fields';
import { useFormat } from '../hooks';

type Dimension = BodyDimension | FinDimension | `transition.${TransitionDimension}`;

const focusOn = (name: Dimension): Focus =>
  ({
    part: /^(transition|fin)/.exec(name)?.[0].replace('fin', 'fins') ?? 'body',
    index: 0,
    dimension: name.split('.').at(-1),
  }) as Focus;

interface Props {
  stored: Airframe | undefined;
  onFocus: (focus: Focus | null) => void;
}

function DimensionField({ name, stored, onFocus }: Props & { name: Dimension }): ReactElement {
  const format = useFormat();
  // A position that has not been retyped shows where the new lengths carry it.
  const shown = useWatch({
    compute: (typed: DesignForm) => {
      if (name === 'finPosition') return withPositionsMoved(typed, stored, format).finPosition;
      return name === 'transition.position'
        ? withPositionsMoved(typed, stored, format).transition.position
        : undefined;
    },
  });
  return (
    <FormNumber
      name={name}
      shown={typeof shown === 'number' ? shown : undefined}
      quantity="length"
      label={dimensionOf(focusOn(name)).label}
      help={dimensionOf(focusOn(name)).help}
      placeholder={name === 'finPosition' ? 'Flush with the tail' : undefined}
      onFocus={() => onFocus(focusOn(name))}
    />
  );
}

export function DesignFields(props: Props): ReactElement {
  const { getValues, setValue } = useFormContext<DesignForm>();
  const hasTransition = useWatch<DesignForm, 'hasTransition'>({ name: 'hasTransition' });
  const field = (name: Dimension): ReactElement => <DimensionField name={name} {...props} />;
  const prefillForeDiameter = (): void => {
    if (getValues('transition.foreD') === '') setValue('transition.foreD', getValues('bodyDiameter'));
  };
  return (
    <>
      {!props.stored && <Text variant="note">{`${MEANINGS.cg} ${MEANINGS.cp}`}</Text>}
      <FormText name="name" label="Name" onFocus={() => props.onFocus(null)} />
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
          help="Where the tube widens or narrows, as at a boat tail."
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
}
