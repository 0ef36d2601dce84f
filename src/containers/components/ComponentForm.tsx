import { useState, type ReactElement } from 'react';
import { confirmation, type Fork } from '@/components/Dialog';
import { looksLikeWholeRocket, type Build } from '@/services/masses/build';
import {
  addComponent,
  alreadyWeighed,
  editComponent,
  PREVIEW,
  removeComponent,
  weighWhole,
  type BuildEdit,
} from '@/services/masses/edits';
import type { Component } from '@/services/records';
import { componentSchema, type ComponentForm as Values } from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { FormCheckbox, FormNumber, FormText } from '../forms/fields';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';
import { landmarks, StillBalances } from './BalanceFields';
import { PartChoice } from './PartChoice';

function editOf(
  { stillBalances, isAlreadyWeighed, ...values }: Values,
  component: Component | undefined,
): BuildEdit {
  const edit = component ? editComponent(component, values, stillBalances) : addComponent(values);
  return isAlreadyWeighed ? alreadyWeighed(edit) : edit;
}

function LiveDrawing({
  form,
  build,
  component,
}: {
  form: CheckedForm<Values>;
  build: Build;
  component: Component | undefined;
}): ReactElement {
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form, { name: 'Unnamed' });
  return (
    <Preview
      airframe={build.rocket}
      loadout={values && loadoutOf(editOf(values, component)(build, PREVIEW))}
      masses={build.components.filter((each) => each !== component)}
      highlightMm={(values ?? component)?.cgPositionMm}
    />
  );
}

interface Props {
  rocketId: string;
  componentId?: string;
  onDone: () => void;
}

export function ComponentForm({ rocketId, componentId, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  // As it was on opening, so that the preview does not count a saved part twice while the screen slides away.
  const [build] = useState(useBuild(rocketId));
  const component = build.components.find(({ id }) => id === componentId);
  const { name = '', massG = '', cgPositionMm = '', partId = null } = component ?? {};
  const form = useCheckedForm(componentSchema(format, build, component), {
    name,
    massG,
    cgPositionMm,
    partId,
    stillBalances: false,
    isAlreadyWeighed: false,
  });
  const isWeighedWhole = build.rocket.wholeWeighIns.length > 0;
  const apply = (edit: BuildEdit) => (): void => dispatch(editBuild(rocketId, edit));

  const saving = (values: Values): Outcome => {
    const asPart = apply(editOf(values, component));
    if (component || values.isAlreadyWeighed || !looksLikeWholeRocket(build, values)) return asPart;
    return {
      title: 'Is this the whole rocket?',
      message:
        'A whole-rocket weigh-in replaces the mass entered so far. As one more component it would be added to it.',
      answers: [
        {
          label: 'It is the whole rocket',
          onChoose: apply(weighWhole({ massG: values.massG, cgPositionMm: values.cgPositionMm })),
        },
        { label: 'It is one more part', onChoose: asPart },
      ],
    };
  };

  const deleting = ({ id }: Component): Fork => {
    const words = { title: `Delete ${name}?`, message: 'Its weigh-ins go with it, from the build log too.' };
    if (!isWeighedWhole)
      return confirmation({ ...words, confirmLabel: 'Delete' }, apply(removeComponent(id)));
    return {
      ...words,
      answers: [
        {
          label: 'Delete',
          detail: 'It is off the rocket, which gets lighter',
          kind: 'danger',
          onChoose: apply(removeComponent(id)),
        },
        {
          label: 'Only remove it from the list',
          detail: 'The rocket’s mass stays',
          onChoose: apply(alreadyWeighed(removeComponent(id))),
        },
      ],
    };
  };

  return (
    <>
      <LiveDrawing form={form} build={build} component={component} />
      <Form form={form} saving={saving} deleting={component && deleting(component)} onDone={onDone}>
        <FormText name="name" label="Name" />
        <FormNumber
          name="massG"
          quantity="mass"
          label="Mass"
          help="Without the motor, which is added when you choose it."
        />
        <FormNumber
          name="cgPositionMm"
          quantity="length"
          label="CG position"
          help={`Where the part balances (its center of gravity), from the rocket’s nose tip. ${landmarks(build.rocket, format)}`}
        />
        {component && <StillBalances build={build} component={component} beforeG={null} />}
        {isWeighedWhole && (
          <FormCheckbox
            name="isAlreadyWeighed"
            label="The whole-rocket weigh-in already includes this"
            help="Then only the list changes, not the rocket’s mass or CG."
          />
        )}
        <PartChoice />
      </Form>
    </>
  );
}
