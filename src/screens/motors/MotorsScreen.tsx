import type { ReactElement } from 'react';
import { Button } from '@/components/buttons';
import { Screen } from '@/components/Screen';
import { MotorLibrary } from '@/src/containers/motors/MotorLibrary';
import type { ScreenProps } from '../routes';

export function MotorsScreen({ navigation }: ScreenProps<'Motors'>): ReactElement {
  const addCustom = (designation?: string): void => navigation.navigate('MotorForm', { designation });
  return (
    <Screen
      title="Motors"
      action={<Button kind="plain" icon="add" label="Add custom motor" onPress={() => addCustom()} />}
    >
      <MotorLibrary onOpen={(motorId) => navigation.navigate('Motor', { motorId })} onAddCustom={addCustom} />
    </Screen>
  );
}
