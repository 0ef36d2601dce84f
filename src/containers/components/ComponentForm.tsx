import { useState, type ReactElement } from 'react';
import { confirmation, type Fork } from '@/components/Dialog';
import { looksLikeWholeRocket, massesOf, PREVIEW, type BuildEdit } from '@/services/masses/build';
import { addComponent, editComponent, removeComponent, weighWhole } from '@/services/masses/edits';
import { overallLength } from '@/services/airframe';
import {
  componentSchema,
  measurementOf,
  questionAbout,
  type ComponentFormValues as Values,
  type Weighed,
} from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { FormNumber, FormText } from '../forms/fields';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf, useMarginChange } from '../rockets/Preview';
import { landmarks, StillBalances } from './BalanceFields';
import { PartChoice } from './PartChoice';
import { useMassAnswers, type MassQuestion } from './useMassAnswers';

function editOf(values: Values, weighed: Weighed, isChange = true): BuildEdit {
  const { name, partId, massG, cgPositionMm } = values;
  const { component } = weighed;
  if (!component) return addComponent({ name, partId, massG, cgPositionMm }, isChange);
  const retyped = { ...values, cgPositionMm: cgPositionMm === component.cgPositionMm ? null : cgPositionMm };
  return editComponent(component, { name, partId, ...measurementOf(retyped, weighed) }, isChange);
}

function questionOf(values: Values, weighed: Weighed): MassQuestion | null {
  const { build, component } = weighed;
  if (!component) return massesOf(build).whole && 'added';
  const isUntouched = values.massG === component.massG && values.cgPositionMm === component.cgPositionMm;
  return isUntouched ? null : questionAbout(values, weighed);
}

function LiveDrawing({ form, weighed }: { form: CheckedForm<Values>; weighed: Weighed }): ReactElement {
  const { build, component } = weighed;
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form, { name: 'Unnamed' });
  return (
    <Preview
      airframe={build.rocket}
      loadout={values && loadoutOf(editOf(values, weighed)(build, PREVIEW))}
      lead={values && questionOf(values, weighed) ? 'If it changed:' : undefined}
      masses={massesOf(build).components.filter((each) => each !== component)}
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
  const { components, whole } = massesOf(build);
  const component = components.find(({ id }) => id === componentId);
  const weighed = { build, component, beforeG: component?.massG ?? null };
  const { name = '', massG = '', cgPositionMm = '', partId = null } = component ?? {};
  const form = useCheckedForm(componentSchema(format, weighed), {
    name,
    massG,
    cgPositionMm,
    partId,
    isRelative: false,
    stillBalances: false,
  });
  const save = (edit: BuildEdit): void => dispatch(editBuild(rocketId, edit));
  const { answerOf, askWhether } = useMassAnswers(build, save);
  const marginChange = useMarginChange(build);

  const saving = (values: Values): Outcome => {
    const question = questionOf(values, weighed);
    const asPart = question && askWhether(question, (isChange) => editOf(values, weighed, isChange));
    if (
      component ||
      values.cgPositionMm > overallLength(build.rocket) ||
      !looksLikeWholeRocket(build, values)
    )
      return asPart || (() => save(editOf(values, weighed)));
    return {
      title: 'Is this the whole rocket?',
      message:
        'A whole-rocket weigh-in replaces the mass entered so far. As one more component it would be added to it.',
      answers: [
        answerOf(
          'It is the whole rocket',
          weighWhole({ massG: values.massG, cgPositionMm: values.cgPositionMm }),
        ),
        ...(asPart ? asPart.answers : [answerOf('It is one more part', editOf(values, weighed))]),
      ],
    };
  };

  const deleting = (id: string): Fork => {
    if (whole) return askWhether('removed', (isChange) => removeComponent(id, isChange));
    const message = `Its weigh-ins go with it, from the build log too.${marginChange(removeComponent(id))}`;
    return confirmation({ title: `Delete ${name}?`, message, confirmLabel: 'Delete' }, () =>
      save(removeComponent(id)),
    );
  };

  return (
    <>
      <LiveDrawing form={form} weighed={weighed} />
      <Form form={form} saving={saving} deleting={component && deleting(component.id)} onDone={onDone}>
        <FormText name="name" label="Name" />
        <FormNumber
          name="massG"
          quantity="mass"
          label="Mass"
          help={`Without the motor, which is added when you choose it.${component ? ' To add to it, start with +.' : ''}`}
        />
        <FormNumber
          name="cgPositionMm"
          quantity="length"
          label="CG position"
          help={`Where the part balances (its center of gravity), from the rocket’s nose tip. ${landmarks(build.rocket, format)}`}
        />
        <StillBalances weighed={weighed} />
        <PartChoice />
      </Form>
    </>
  );
}
