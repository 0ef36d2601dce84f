import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { MotorPicker } from '@/src/containers/simulation/MotorPicker';
import type { ScreenProps } from '../routes';

export function MotorPickerScreen({ navigation, route }: ScreenProps<'MotorPicker'>): ReactElement {
  return (
    <Screen title="Choose a motor" onBack={navigation.goBack}>
      <MotorPicker
        {...route.params}
        onChosen={navigation.goBack}
        onWeighWhole={() => navigation.navigate('WeighIn', route.params)}
        onAddCustom={(designation) => navigation.navigate('MotorForm', { designation })}
      />
    </Screen>
  );
}
