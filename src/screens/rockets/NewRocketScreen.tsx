import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { DesignEditor } from '@/src/containers/design/DesignEditor';
import type { ScreenProps } from '../routes';

export function NewRocketScreen({ navigation }: ScreenProps<'NewRocket'>): ReactElement {
  return (
    <Screen title="New rocket" onBack={navigation.goBack}>
      <DesignEditor onSaved={(rocketId) => navigation.replace('Rocket', { rocketId })} />
    </Screen>
  );
}
