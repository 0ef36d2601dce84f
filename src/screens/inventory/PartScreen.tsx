import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { PartForm } from '@/src/containers/inventory/PartForm';
import type { ScreenProps } from '../routes';

export function PartScreen({ navigation, route }: ScreenProps<'Part'>): ReactElement {
  return (
    <Screen title={route.params.partId ? 'Edit part' : 'New part'} onBack={navigation.goBack}>
      <PartForm {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}
