import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { MotorForm } from '@/src/containers/motors/MotorForm';
import type { ScreenProps } from '../routes';

export function MotorFormScreen({ navigation, route }: ScreenProps<'MotorForm'>): ReactElement {
  return (
    <Screen title="Custom motor" onBack={navigation.goBack}>
      <MotorForm {...route.params} onSaved={(motorId) => navigation.popTo('Motor', { motorId })} />
    </Screen>
  );
}
