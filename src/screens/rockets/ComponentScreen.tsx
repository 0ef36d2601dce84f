import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { ComponentForm } from '@/src/containers/components/ComponentForm';
import type { ScreenProps } from '../routes';

export function ComponentScreen({ navigation, route }: ScreenProps<'Component'>): ReactElement {
  return (
    <Screen title={route.params.componentId ? 'Edit component' : 'New component'} onBack={navigation.goBack}>
      <ComponentForm
        {...route.params}
        onCorrect={(weighInId) => navigation.replace('WeighIn', { ...route.params, weighInId })}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
