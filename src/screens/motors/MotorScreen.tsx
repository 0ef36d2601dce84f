import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { MotorDetail } from '@/src/containers/motors/MotorDetail';
import type { ScreenProps } from '../routes';

export function MotorScreen({ navigation, route }: ScreenProps<'Motor'>): ReactElement {
  return (
    <Screen title="Motor" onBack={navigation.goBack}>
      <MotorDetail
        {...route.params}
        onEdit={() => navigation.navigate('MotorForm', route.params)}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
