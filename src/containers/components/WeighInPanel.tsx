import type { ReactElement } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '@/components/buttons';
import { Fill, Row, Sheet, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Component } from '@/services/records';
import { weighInSchema } from '@/services/validation/records';
import { selectWeighIns } from '@/stores/rockets/selectors';
import { weighIn } from '@/stores/rockets/thunks';
import { FormNumber } from '../forms/fields';
import { useCheckedForm } from '../forms/Form';
import { useLeaveGuard } from '../forms/useLeaveGuard';
import { useAppDispatch, useAppSelector, useFormat } from '../hooks';

function History({ component }: { component: Component }): ReactElement | null {
  const format = useFormat();
  const all = useAppSelector((state) => selectWeighIns(state, component.rocketId));
  const weighIns = all.filter(({ componentId }) => componentId === component.id);
  if (weighIns.length === 0) return null;
  return (
    <Stack gap="xs" testID="weigh-in-history">
      <Text variant="label">History</Text>
      {[...weighIns].reverse().map(({ id, at, massG, previousMassG }) => (
        <Row key={id}>
          <Fill>
            <Text color="faint">{format.when('date', at)}</Text>
          </Fill>
          <Text>{`${format.show('mass', massG)} (${format.change('mass', massG - previousMassG)})`}</Text>
        </Row>
      ))}
      <Text variant="note">{`First entered as ${format.show('mass', weighIns[0].previousMassG)}.`}</Text>
    </Stack>
  );
}

export function WeighInPanel({ component }: { component: Component }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useCheckedForm<{ massG: number }>(weighInSchema, { massG: '' }, 'onSubmit');
  useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const record = form.handleSubmit(({ massG }) => {
    dispatch(weighIn(component, massG));
    form.reset();
    Keyboard.dismiss();
  });
  return (
    <FormProvider {...form}>
      <Sheet>
        <FormNumber
          name="massG"
          quantity="mass"
          label="Measured mass"
          help="Weigh it without the motor."
          autoFocus
          onSubmitEditing={() => void record()}
        />
        <Button kind="primary" label="Record weigh-in" onPress={() => void record()} />
        <History component={component} />
      </Sheet>
    </FormProvider>
  );
}
