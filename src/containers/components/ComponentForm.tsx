import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { overallLength } from '@/services/stability';
import { componentSchema } from '@/services/validation/simple-forms';
import { componentDeleted } from '@/stores/events';
import { selectParts } from '@/stores/inventory/selectors';
import { selectComponents } from '@/stores/rockets/selectors';
import { saveComponent, type ComponentValues } from '@/stores/rockets/thunks';
import { FormChoice, FormNumber, FormText } from '../forms/fields';
import { Form, useCheckedForm } from '../forms/Form';
import { useAppDispatch, useAppSelector, useFormat, useLoadout } from '../hooks';

interface Props {
  rocketId: string;
  componentId?: string;
  onDone: () => void;
}

export function ComponentForm({ rocketId, componentId, onDone }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const format = useFormat();
  const { rocket } = useLoadout(rocketId);
  const parts = useAppSelector(selectParts);
  const component = useAppSelector((state) =>
    selectComponents(state, rocketId).find(({ id }) => id === componentId),
  );
  const { name = '', massG = '', cgPositionMm = '', partId = null } = component ?? {};
  const form = useCheckedForm<ComponentValues>(componentSchema, { name, massG, cgPositionMm, partId });
  const at = (mm: number): string => format.show('length', mm);

  return (
    <Form
      form={form}
      onSave={(values) => dispatch(saveComponent(rocketId, values, componentId))}
      deletion={
        component && {
          question: {
            title: `Delete ${component.name}?`,
            message: 'Its weigh-ins go with it, from the build log too.',
            confirmLabel: 'Delete',
          },
          onDelete: () => dispatch(componentDeleted({ rocketId, componentId: component.id })),
        }
      }
      onDone={onDone}
    >
      <Notice
        tone="info"
        text="Weigh and balance without the motor. The motor that you choose is added by itself."
      />
      <FormText name="name" label="Name" />
      <FormNumber name="massG" quantity="mass" label="Mass" />
      <FormNumber
        name="cgPositionMm"
        quantity="length"
        label="CG position"
        help={`Where it balances, from the rocket’s nose tip. The nose ends at ${at(rocket.noseLength)}, the fins start at ${at(rocket.finPosition)} and the tail is at ${at(overallLength(rocket))}.`}
      />
      {parts.length > 0 && (
        <FormChoice
          name="partId"
          label="Inventory part"
          options={[
            { value: null, label: 'None' },
            ...parts.map((part) => ({ value: part.id, label: part.name })),
          ]}
        />
      )}
    </Form>
  );
}
