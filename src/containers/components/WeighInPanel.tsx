import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/buttons';
import { NumberField } from '@/components/fields/NumberField';
import { Fill, Row, Sheet, Stack } from '@/components/layout';
import { Text } from '@/components/Text';
import type { Component } from '@/services/records';
import { checkNumber, mass } from '@/services/validation/fields';
import { selectWeighIns } from '@/stores/rockets/selectors';
import { weighIn } from '@/stores/rockets/thunks';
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
  const format = useFormat();
  const [typed, setTyped] = useState<{ text: string; problem?: string }>({ text: '' });
  useLeaveGuard(typed.text !== '');

  const record = (): void => {
    const checked = checkNumber(mass(format), typed.text);
    if ('problem' in checked) return setTyped({ ...typed, ...checked });
    dispatch(weighIn(component, checked.value));
    setTyped({ text: '' });
    Keyboard.dismiss();
  };

  return (
    <Sheet>
      <NumberField
        quantity="mass"
        format={format}
        label="Measured mass"
        help="Weigh it without the motor."
        autoFocus
        value={typed.text}
        error={typed.problem}
        onChange={(text) => setTyped({ text })}
        onSubmitEditing={record}
      />
      <Button kind="primary" label="Record weigh-in" onPress={record} />
      <History component={component} />
    </Sheet>
  );
}
