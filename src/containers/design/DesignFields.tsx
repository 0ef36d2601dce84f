import { useDeferredValue, type ReactElement } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';
import { Button } from '@/components/buttons';
import { Columns, Section } from '@/components/layout';
import { Text } from '@/components/Text';
import { finSetName, transitionName } from '@/services/airframe';
import { NOSE_NAMES } from '@/services/airframe/dimensions';
import { MEANINGS, NOT_MODELLED } from '@/services/glossary';
import { MAX_FIN_SETS, MAX_TRANSITIONS } from '@/services/limits';
import { NOSE_TYPES, type Rocket } from '@/services/records';
import { blankFinSet, blankTransition, type DesignForm } from '@/services/validation/design-form';
import { FormChoice, FormText } from '../forms/fields';
import { useFormat } from '../hooks';
import { DimensionField, type OnFocus } from './DimensionField';
import { FinSetFields } from './FinSetFields';
import { TransitionFields } from './TransitionFields';
import { UnitsChoice } from './UnitsChoice';

const NOSES = NOSE_TYPES.map((value) => ({ value, label: NOSE_NAMES[value] }));

interface Props {
  isNew: boolean;
  onFocus: OnFocus;
}

function PlacedParts({ isNew, onFocus }: Props): ReactElement {
  const { getValues } = useFormContext<DesignForm>();
  const transitions = useFieldArray<DesignForm, 'transitions'>({ name: 'transitions' });
  const finSets = useFieldArray<DesignForm, 'finSets'>({ name: 'finSets' });
  const [transitionCount, setCount] = [transitions.fields.length, finSets.fields.length];
  // A phone's first screen ends above the fins, so they can follow a moment later.
  const mountedSets = useDeferredValue(MAX_FIN_SETS, 0);
  const keepKeyboardDown = { shouldFocus: false };
  return (
    <>
      {transitions.fields.map(({ id }, index) => (
        <TransitionFields
          key={id}
          name={transitionName(index, transitionCount)}
          index={index}
          onFocus={onFocus}
          onRemove={transitions.remove}
        />
      ))}
      {transitionCount < MAX_TRANSITIONS && (
        <Button
          kind="plain"
          icon="add"
          label="Add a transition or boat tail"
          onPress={() => transitions.append(blankTransition(getValues()), keepKeyboardDown)}
        />
      )}
      {finSets.fields.slice(0, mountedSets).map(({ id }, index) => (
        <FinSetFields
          key={id}
          name={finSetName(index, setCount)}
          isUnplaced={isNew && setCount === 1}
          index={index}
          onFocus={onFocus}
          onRemove={setCount > 1 ? finSets.remove : undefined}
        />
      ))}
      {setCount < MAX_FIN_SETS && (
        <Button
          kind="plain"
          icon="add"
          label="Add a fin set"
          onPress={() => finSets.append(blankFinSet(getValues('finSets.0.finCount')), keepKeyboardDown)}
        />
      )}
    </>
  );
}

/** `stored` is left out for a new rocket. */
export function DesignFields({ stored, onFocus }: { stored?: Rocket; onFocus: OnFocus }): ReactElement {
  const format = useFormat();
  const isNew = !stored;
  const motorHelp =
    stored?.selectedMotorId && stored.motorPosition !== null
      ? `The motor stays at ${format.show('length', stored.motorPosition)}, as typed under Stability.`
      : undefined;
  return (
    <>
      {isNew && <Text variant="note">{`${MEANINGS.cg} ${MEANINGS.cp}`}</Text>}
      <FormText name="name" label="Name" onFocus={() => onFocus(null)} />
      {isNew && <UnitsChoice />}
      <Section title="Nose">
        <FormChoice name="noseType" label="Nose type" options={NOSES} />
        <DimensionField part="body" dimension="noseLength" onFocus={onFocus} />
      </Section>
      <Section title="Body">
        <Columns>
          <DimensionField part="body" dimension="bodyDiameter" onFocus={onFocus} />
          <DimensionField part="body" dimension="bodyLength" moreHelp={motorHelp} onFocus={onFocus} />
        </Columns>
      </Section>
      {/* What they work out from the form is kept until the next key, so another unit mounts them anew. */}
      <PlacedParts key={format.unit('length').symbol} isNew={isNew} onFocus={onFocus} />
      <Text variant="note">{NOT_MODELLED}</Text>
    </>
  );
}
