import type { ReactElement } from 'react';
import { Screen } from '@/components/Screen';
import { StepForm } from '@/src/containers/checklists/StepForm';
import type { ScreenProps } from '../routes';

export function StepScreen({ navigation, route }: ScreenProps<'Step'>): ReactElement {
  return (
    <Screen title={route.params.stepId ? 'Edit step' : 'New step'} onBack={navigation.goBack}>
      <StepForm {...route.params} onDone={navigation.goBack} />
    </Screen>
  );
}
