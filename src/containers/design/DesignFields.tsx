import { useDeferredValue, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/components/buttons';
import { Columns, Section } from '@/components/layout';
import { Text } from '@/components/Text';
import { finSetName, placedPartsOf, transitionName } from '@/services/airframe';
import { NOSE_NAMES } from '@/services/airframe/dimensions';
import { MEANINGS, NOT_MODELLED } from '@/services/glossary';
import { MAX_FIN_SETS, MAX_TRANSITIONS } from '@/services/limits';
import type { Build } from '@/services/masses/build';
import { NOSE_TYPES } from '@/services/records';
import { blankFinSet, blankTransition, type DesignForm } from '@/services/validation/design-form';
import { likelyDesign } from '@/services/validation/design-sketch';
import { FormChoice, FormText } from '../forms/fields';
import { useFormat } from '../hooks';
import { DimensionField, type OnFocus } from './DimensionField';
import { FinSetFields } from './FinSetFields';
import { TransitionFields } from './TransitionFields';

const NOSES = NOSE_TYPES.map((value) => ({ value, label: NOSE_NAMES[value] }));

interface Props {
  build: Build | undefined;
  onFocus: OnFocus;
}

/** Where the new lengths carry the stored positions: the transitions', then the fin sets'. */
function useShownPositions(build: Build | undefined): (number | undefined)[] {
  const format = useFormat();
  return useWatch({
    compute: (typed: DesignForm) => {
      const parts = build ? placedPartsOf(likelyDesign(typed, build, format)) : [];
      const held = [
        ...typed.transitions.map((each) => each.position),
        ...typed.finSets.map((set) => set.finPosition),
      ];
      return parts.map(({ fromMm }, at) => (typeof held[at] === 'number' ? fromMm : undefined));
    },
  });
}

function PlacedParts({ build, onFocus }: Props): ReactElement {
  const { getValues } = useFormContext<DesignForm>();
  const transitions = useFieldArray<DesignForm, 'transitions'>({ name: 'transitions' });
  const finSets = useFieldArray<DesignForm, 'finSets'>({ name: 'finSets' });
  const shown = useShownPositions(build);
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
          shownPosition={shown[index]}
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
          index={index}
          shownPosition={shown[transitionCount + index]}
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

export function DesignFields({ build, onFocus }: Props): ReactElement {
  return (
    <>
      {!build && <Text variant="note">{`${MEANINGS.cg} ${MEANINGS.cp}`}</Text>}
      <FormText name="name" label="Name" onFocus={() => onFocus(null)} />
      <Section title="Nose">
        <FormChoice name="noseType" label="Nose type" options={NOSES} />
        <DimensionField part="body" dimension="noseLength" onFocus={onFocus} />
      </Section>
      <Section title="Body">
        <Columns>
          <DimensionField part="body" dimension="bodyDiameter" onFocus={onFocus} />
          <DimensionField part="body" dimension="bodyLength" onFocus={onFocus} />
        </Columns>
      </Section>
      <PlacedParts build={build} onFocus={onFocus} />
      <Text variant="note">{NOT_MODELLED}</Text>
    </>
  );
}
