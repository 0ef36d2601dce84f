import { useState, type ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { confirmation } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { massesOf, PREVIEW, type BuildEdit } from '@/services/masses/build';
import {
  addComponent,
  correctLine,
  editComponent,
  inTurn,
  removeComponent,
  wasOnScale,
  weighWhole,
} from '@/services/masses/edits';
import {
  componentSchema,
  looksLikeWholeRocket,
  measurementOf,
  type ComponentValues as Values,
  type Weighed,
} from '@/services/validation/masses';
import { editBuild } from '@/stores/rockets/thunks';
import { FormNumber, FormText } from '../forms/fields';
import { Form, type Outcome } from '../forms/Form';
import { useCheckedForm, useValidValues, type CheckedForm } from '../forms/useCheckedForm';
import { useAppDispatch, useBuild, useFormat } from '../hooks';
import { Preview, useLoadoutOf } from '../rockets/Preview';
import { landmarks, StillBalances, WasOnScale } from './BalanceFields';
import { shownLines } from './history-rows';
import { PartChoice } from './PartChoice';

function editOf(values: Values, weighed: Weighed): BuildEdit {
  const { name, partId, massG, cgPositionMm } = values;
  const { component } = weighed;
  if (!component) return addComponent({ name, partId, massG, cgPositionMm }, values.wasOnScale);
  const retyped = { ...values, cgPositionMm: cgPositionMm === component.cgPositionMm ? null : cgPositionMm };
  return inTurn(
    correctLine(component.id, { name, partId }),
    editComponent(component, measurementOf(retyped, weighed)),
  );
}

function LiveDrawing({ form, weighed }: { form: CheckedForm<Values>; weighed: Weighed }): ReactElement {
  const { build, component } = weighed;
  const loadoutOf = useLoadoutOf(build.rocket.id);
  const values = useValidValues(form, { name: 'Unnamed' });
  return (
    <Preview
      airframe={build.rocket}
      loadout={values && loadoutOf(editOf(values, weighed)(build, PREVIEW))}
      waiting="Type its mass and position."
      masses={massesOf(build).components.filter((each) => each !== component)}
      highlightMm={(values ?? component)?.cgPositionMm}
    />
  );
}

interface Props {
  rocketId: string;
  componentId?: string;
  onCorrect: (lineId: string) => void;
  onDone: () => void;
}

export function ComponentForm({ rocketId, componentId, onCorrect, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  // As it was on opening, so that the preview does not count a saved part twice while the screen slides away.
  const [build] = useState(useBuild(rocketId));
  const { components, whole } = massesOf(build);
  const component = components.find(({ id }) => id === componentId);
  const weighed = { build, component };
  const isInWhole = component !== undefined && whole !== null && wasOnScale(build, component.id);
  const { name = '', massG = '', cgPositionMm = '', partId = null } = component ?? {};
  const form = useCheckedForm(componentSchema(format, weighed), {
    name,
    massG,
    cgPositionMm,
    partId,
    isRelative: false,
    stillBalances: false,
    wasOnScale: false,
  });
  const save = (edit: BuildEdit) => (): void => dispatch(editBuild(rocketId, edit));

  const saving = (values: Values): Outcome => {
    const asPart = save(editOf(values, weighed));
    if (component || !looksLikeWholeRocket(build, values)) return asPart;
    return {
      title: 'Is this the whole rocket?',
      message:
        'A whole-rocket weigh-in replaces the mass entered so far. As one more component it would be added to it.',
      answers: [
        { label: 'It is the whole rocket', onChoose: save(weighWhole(values)) },
        { label: 'It is one more part', onChoose: asPart },
      ],
    };
  };
  const deletion = {
    title: `Delete ${name}?`,
    message: `${isInWhole ? 'Its mass comes off the rocket. ' : ''}Its weigh-ins go with it, from the build log too.`,
    confirmLabel: 'Delete',
  };

  return (
    <>
      <LiveDrawing form={form} weighed={weighed} />
      <Form
        form={form}
        saving={saving}
        deleting={component && confirmation(deletion, save(removeComponent(component.id)))}
        onDone={onDone}
      >
        {isInWhole && (
          <Notice
            tone="info"
            text="It has been weighed with the whole rocket, so a new figure here changes the rocket."
          >
            <Button
              label="Only correct its last entry"
              onPress={() => onCorrect(shownLines(build, componentId).at(-1)!.id)}
            />
          </Notice>
        )}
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
        {component ? <StillBalances weighed={weighed} /> : <WasOnScale build={build} />}
        <PartChoice />
      </Form>
    </>
  );
}
