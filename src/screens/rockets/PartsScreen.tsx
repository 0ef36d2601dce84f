import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { PartsForm } from '@/src/containers/components/PartsForm';
import type { ScreenProps } from '../routes';

export function PartsScreen({ navigation, route }: ScreenProps<'Parts'>): ReactElement {
  return (
    <Screen title="All parts" onBack={navigation.goBack}>
      <PartsForm rocketId={route.params.rocketId} onDone={navigation.goBack} />
    </Screen>
  );
}
