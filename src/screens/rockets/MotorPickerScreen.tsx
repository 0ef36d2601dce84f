import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { MotorPicker } from '@/src/containers/simulation/MotorPicker';
import type { ScreenProps } from '../routes';
import { useMassRoutes } from './useMassRoutes';

export function MotorPickerScreen({ navigation, route }: ScreenProps<'MotorPicker'>): ReactElement {
  const massRoutes = useMassRoutes(route.params.rocketId);
  return (
    <Screen title="Choose a motor" onBack={navigation.goBack}>
      <MotorPicker
        {...route.params}
        onChosen={navigation.goBack}
        {...massRoutes}
        onAddCustom={(designation) => navigation.navigate('MotorForm', { designation })}
      />
    </Screen>
  );
}
